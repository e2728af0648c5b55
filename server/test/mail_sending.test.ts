import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { disableUser } from "@chancery/test/support/test_admin";
import { uploadTestFile } from "@chancery/test/support/test_files";
import {
  createMailUsers,
  deleteMailPermanently,
  listFolder,
  sendTestMail
} from "@chancery/test/support/test_mail";

const server = await startSuiteServer();

test("a person in both To and Cc gets the mail once", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  await sendTestMail(ann, [bo, bo], { ccIds: [bo.id] });
  const mails = await listFolder(bo, "inbox");
  assert.deepEqual(
    mails.map(mail => mail.recipientCount),
    [1]
  );
});

test("concurrent retries deliver once and get the same response", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const id = randomUUID();
  const [first, second] = await Promise.all([
    sendTestMail(ann, [bo], { id }),
    sendTestMail(ann, [bo], { id })
  ]);
  assert.deepEqual(first, second);
  assert.equal((await listFolder(bo, "inbox")).length, 1);
});

test("a retry does not deliver a mail again after everyone deleted it", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const { id } = await sendTestMail(ann, [bo]);
  await deleteMailPermanently(ann, id);
  await deleteMailPermanently(bo, id);
  await sendTestMail(ann, [bo], { id });
  assert.deepEqual(await listFolder(bo, "inbox"), []);
});

test("another person's mail id is a conflict", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const { id } = await sendTestMail(ann, [bo]);
  await assert.rejects(sendTestMail(bo, [ann], { id }), {
    code: "id_conflict"
  });
});

const INVALID_INPUTS = [
  ["no recipient", { toIds: [] }, { toIds: "mail_recipient_required" }],
  [
    "an outside address",
    { toIds: ["someone@example.com"] },
    { "toIds.0": "invalid_format:guid" }
  ],
  ["an unknown person", { ccIds: [randomUUID()] }, { ccIds: "unknown_user" }],
  ["a blank subject", { subject: "  " }, { subject: "required" }],
  [
    "a line break in the subject",
    { subject: "Hello\r\nBcc: someone@example.com" },
    { subject: "line_break_not_allowed" }
  ],
  [
    "an overlong body",
    { body: "x".repeat(100_001) },
    { body: "too_long:100000" }
  ],
  [
    "an unknown attachment",
    { attachments: [{ fileId: randomUUID() }] },
    { attachments: "attachment_unavailable" }
  ],
  ["the Drafts folder", { folder: "drafts" }, { folder: "invalid_option:sent" }]
];

for (const [description, input, fields] of INVALID_INPUTS) {
  test(`a mail with ${description} is refused at its field`, () =>
    assert.rejects(sendTestMail(server.admin, [server.admin], input), {
      details: { fields }
    }));
}

test("one disabled recipient prevents delivery to all", async () => {
  const [ann, bo, cy] = await createMailUsers(server);
  await disableUser(server, cy);
  await assert.rejects(sendTestMail(ann, [bo], { ccIds: [cy.id] }), {
    details: { fields: { ccIds: "user_disabled" } }
  });
  assert.deepEqual(await listFolder(bo, "inbox"), []);
});

test("an attachment may have 52,428,800 bytes and no more", async () => {
  const ann = await server.createUser();
  async function sendBytes(byteCount) {
    const { id } = await uploadTestFile(ann, "a.bin", Buffer.alloc(byteCount));
    return sendTestMail(ann, [ann], { attachments: [{ fileId: id }] });
  }
  assert.equal((await sendBytes(52_428_800)).attachments[0].size, 52_428_800);
  await assert.rejects(sendBytes(52_428_801), {
    status: 413,
    details: { fields: { attachments: "attachment_too_large" } }
  });
});

test("a forward gives its recipient a copy of the file, not the original", async () => {
  const [ann, bo, cy] = await createMailUsers(server);
  const file = await uploadTestFile(ann);
  const attachments = [{ fileId: file.id }];
  await sendTestMail(ann, [bo], { attachments });
  const forward = await sendTestMail(bo, [cy], { attachments });
  const params = { id: forward.attachments[0].fileId };
  assert.deepEqual(
    await cy.call("getAttachmentContent", { params }),
    file.bytes
  );
  assert.equal((await cy.sendRequest("GET", file.url)).status, 404);
});
