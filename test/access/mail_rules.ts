import { randomUUID } from "node:crypto";
import { sendTestMail } from "../support/test_mail";
import { PRIVATE_MARKER, type AccessFixture } from "./access_fixture";
import {
  allowOwnData,
  allowParticipants,
  type AccessRules
} from "./access_rule";

const PRIVATE_TEXT = { subject: PRIVATE_MARKER, body: PRIVATE_MARKER };

/** From the colleague to the owner. */
export function sendPrivateMail({ owner, colleague }: AccessFixture) {
  return sendTestMail(colleague, [owner], PRIVATE_TEXT);
}

async function createMailRequest(fixture: AccessFixture) {
  const params = { id: (await sendPrivateMail(fixture)).id };
  return {
    params,
    loadRecords: () => fixture.owner.call("getMail", { params })
  };
}

async function createTrashRequest(fixture: AccessFixture) {
  const { params, loadRecords } = await createMailRequest(fixture);
  await fixture.owner.call("updateMail", { params, body: { folder: "trash" } });
  return { body: { ids: [params.id] }, loadRecords };
}

async function createDraftRequest({ owner, colleague }: AccessFixture) {
  const version = { writerId: randomUUID(), baseRevision: 0, revision: 1 };
  const request = {
    params: { id: randomUUID() },
    body: { ...PRIVATE_TEXT, toIds: [colleague.id], version }
  };
  await owner.call("saveMailDraft", request);
  return { ...request, refusalCode: "id_conflict" as const };
}

export const mailRules: AccessRules = {
  sendMail: allowParticipants(async fixture => ({
    body: {
      ...PRIVATE_TEXT,
      id: randomUUID(),
      toIds: [fixture.colleague.id],
      replyToId: (await sendPrivateMail(fixture)).id
    }
  })),
  saveMailDraft: allowParticipants(createDraftRequest),
  discardMailDraft: allowParticipants(createDraftRequest),
  listMail: allowOwnData(createMailRequest),
  listMailThreads: allowOwnData(createMailRequest),
  countUnreadMail: allowOwnData(createMailRequest),
  searchMail: allowOwnData(async fixture => {
    await sendPrivateMail(fixture);
    return { query: { q: PRIVATE_MARKER } };
  }),
  getMail: allowParticipants(createMailRequest),
  getMailThread: allowParticipants(createMailRequest),
  updateMail: allowParticipants(async fixture => ({
    ...(await createMailRequest(fixture)),
    body: { read: true }
  })),
  updateMails: allowOwnData(async fixture => {
    const { params, loadRecords } = await createMailRequest(fixture);
    return { body: { ids: [params.id], isTrashed: true }, loadRecords };
  }),
  deleteTrashedMails: allowOwnData(createTrashRequest),
  emptyMailTrash: allowOwnData(createTrashRequest)
};
