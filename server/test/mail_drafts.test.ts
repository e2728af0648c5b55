import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { disableUser } from "@chancery/test/support/test_admin";
import { uploadTestFile } from "@chancery/test/support/test_files";
import {
  createMailUsers,
  listFolder,
  sendTestMail
} from "@chancery/test/support/test_mail";

const server = await startSuiteServer();

async function listBodies(user, folder) {
  return (await listFolder(user, folder)).map(mail => mail.body);
}

/** Revision 1 of a draft from Ann to Bo, saved by `phone` and then opened on `tablet`. */
async function createDraft() {
  const [ann, bo] = await createMailUsers(server, 2);
  const id = randomUUID();
  function createWriter(baseRevision) {
    const writerId = randomUUID();
    const getVersion = revision => ({ writerId, baseRevision, revision });
    return {
      saveDraft: (revision, body, attachments = []) =>
        ann.call("saveMailDraft", {
          params: { id },
          body: {
            toIds: [bo.id],
            body,
            attachments,
            version: getVersion(revision)
          }
        }),
      sendDraft: (revision, body) =>
        sendTestMail(ann, [bo], { id, body, version: getVersion(revision) })
    };
  }
  const phone = createWriter(0);
  await phone.saveDraft(1, "First");
  const discardDraft = (user = ann) =>
    user.call("discardMailDraft", { params: { id } });
  return { ann, bo, id, phone, tablet: createWriter(1), discardDraft };
}

test("a draft and its attachments are hidden from its recipients", async () => {
  const { ann, bo, id, phone } = await createDraft();
  const file = await uploadTestFile(ann);
  await phone.saveDraft(2, "Second", [{ fileId: file.id }]);
  assert.deepEqual(await listFolder(bo, "inbox"), []);
  assert.equal((await bo.sendRequest("GET", `/mail/${id}`)).status, 404);
  assert.equal((await bo.sendRequest("GET", file.url)).status, 404);
});

test("sending a draft moves it from Drafts to Sent", async () => {
  const { ann, phone } = await createDraft();
  await phone.sendDraft(2, "Final");
  assert.deepEqual(await listBodies(ann, "drafts"), []);
  assert.deepEqual(await listBodies(ann, "sent"), ["Final"]);
});

test("a late save neither overwrites nor un-sends a sent mail", async () => {
  const { ann, bo, phone, tablet } = await createDraft();
  await phone.sendDraft(3, "Final");
  for (const writer of [phone, tablet]) {
    await assert.rejects(writer.saveDraft(2, "Late"), {
      code: "mail_already_sent"
    });
  }
  assert.deepEqual(await listBodies(bo, "inbox"), ["Final"]);
  assert.deepEqual(await listBodies(ann, "drafts"), []);
});

test("saves that race a send leave only the sent mail", async () => {
  const { ann, phone } = await createDraft();
  await Promise.allSettled([
    phone.saveDraft(2, "Second"),
    phone.sendDraft(4, "Final"),
    phone.saveDraft(3, "Third")
  ]);
  assert.deepEqual(await listBodies(ann, "sent"), ["Final"]);
  assert.deepEqual(await listBodies(ann, "drafts"), []);
});

test("a late discard leaves a sent mail in place", async () => {
  const { ann, phone, discardDraft } = await createDraft();
  await phone.sendDraft(2, "Final");
  await discardDraft();
  assert.deepEqual(await listBodies(ann, "sent"), ["Final"]);
});

test("a second version of a sent draft is not reported as sent", async () => {
  const { phone, tablet } = await createDraft();
  await phone.sendDraft(2, "From the phone");
  await assert.rejects(tablet.sendDraft(2, "From the tablet"), {
    code: "mail_already_sent"
  });
});

test("a repeated send of one version succeeds", async () => {
  const { phone } = await createDraft();
  assert.deepEqual(
    await phone.sendDraft(2, "Final"),
    await phone.sendDraft(2, "Final")
  );
});

test("an older revision does not replace a newer one", async () => {
  const { ann, phone } = await createDraft();
  await phone.saveDraft(3, "Third");
  await phone.saveDraft(2, "Second");
  assert.deepEqual(await listBodies(ann, "drafts"), ["Third"]);
});

test("a save does not overwrite another device's edits", async () => {
  const { ann, phone, tablet } = await createDraft();
  await tablet.saveDraft(2, "From the tablet");
  await assert.rejects(phone.saveDraft(5, "From the phone"), {
    code: "mail_draft_conflict"
  });
  assert.deepEqual(await listBodies(ann, "drafts"), ["From the tablet"]);
});

test("a late save does not recreate a discarded draft", async () => {
  const { ann, phone, discardDraft } = await createDraft();
  await discardDraft();
  await assert.rejects(phone.saveDraft(2, "Late"), { status: 409 });
  assert.deepEqual(await listBodies(ann, "drafts"), []);
});

test("a refused send keeps the draft", async () => {
  const { ann, bo, phone } = await createDraft();
  await disableUser(server, bo);
  await assert.rejects(phone.sendDraft(2, "Final"), { code: "user_disabled" });
  assert.deepEqual(await listBodies(ann, "drafts"), ["First"]);
});

test("only its author can discard a draft", async () => {
  const { bo, discardDraft } = await createDraft();
  await assert.rejects(discardDraft(bo), { code: "id_conflict" });
});
