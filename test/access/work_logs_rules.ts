import { saveWorkLog } from "../support/test_work_logs";
import { PRIVATE_MARKER, type AccessFixture } from "./access_fixture";
import {
  allowOwnData,
  allowParticipants,
  type AccessRules
} from "./access_rule";

async function createAuthorRequest({ owner, colleague }: AccessFixture) {
  const fields = { done: PRIVATE_MARKER, recipientIds: [colleague.id] };
  return { params: { id: await saveWorkLog(owner, fields) } };
}

async function createRecipientRequest(fixture: AccessFixture) {
  const { params } = await createAuthorRequest(fixture);
  return {
    caller: fixture.colleague,
    params,
    loadRecords: () => fixture.owner.call("getWorkLog", { params })
  };
}

export const workLogsRules: AccessRules = {
  listWorkLogs: allowOwnData(async fixture => ({
    ...(await createRecipientRequest(fixture)),
    query: { scope: "received" }
  })),
  getWorkLogOverview: allowOwnData(createAuthorRequest),
  markAllWorkLogsRead: allowOwnData(createRecipientRequest),
  markWorkLogRead: allowOwnData(createRecipientRequest),
  getWorkLog: allowParticipants(createRecipientRequest),
  saveWorkLog: allowParticipants(async fixture => ({
    ...(await createAuthorRequest(fixture)),
    body: {
      period: "week",
      date: "2027-03-01",
      done: "Edited",
      recipientIds: [fixture.head.id]
    },
    refusalCode: "id_conflict"
  })),
  deleteWorkLog: allowParticipants(createAuthorRequest)
};
