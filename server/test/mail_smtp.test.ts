import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { createSmtpMailer } from "@chancery/server/mailer";
import { BYTES_PER_MEGABYTE } from "@chancery/shared";
import { startSmtpServer } from "@chancery/test/support/smtp_server";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { disableUser } from "@chancery/test/support/test_admin";
import { uploadTestFile } from "@chancery/test/support/test_files";
import {
  createMailUsers,
  listFolder,
  listIds,
  sendTestMail
} from "@chancery/test/support/test_mail";
import { waitUntil } from "@chancery/test/support/wait_until";

let smtp = await startSmtpServer();
const server = await startSuiteServer({
  mailer: createSmtpMailer(smtp.url),
  variables: { MAIL_FROM: "Chancery <chancery@example.org>" }
});
after(() => smtp.close());

function listCopies({ id }) {
  return smtp.mails.filter(copy => copy.messageId === `<${id}@example.org>`);
}

function listJobs({ id }) {
  return server.context.database.any(
    "SELECT state, retry_count, data FROM pgboss.job WHERE data ->> 'mailId' = $(id)",
    { id }
  );
}

async function waitForCopies(mail) {
  await waitUntil(async () =>
    (await listJobs(mail)).every(job => job.state === "completed")
  );
  return listCopies(mail);
}

function waitForFailedAttempt(mail) {
  return waitUntil(async () =>
    (await listJobs(mail)).some(job => job.state === "retry")
  );
}

async function sendFiles(bytesByName) {
  const [ann, bo] = await createMailUsers(server, 2);
  const attachments = [];
  for (const [name, bytes] of Object.entries(bytesByName)) {
    attachments.push({ fileId: (await uploadTestFile(ann, name, bytes)).id });
  }
  const fields = { subject: "关于预算的通知", body: "请查收。", attachments };
  const [copy] = await waitForCopies(await sendTestMail(ann, [bo], fields));
  return copy;
}

/** Runs `action` while the SMTP server is stopped. */
async function runDuringOutage(action) {
  await smtp.close();
  try {
    return await action();
  } finally {
    smtp = await startSmtpServer(smtp.port);
  }
}

test("the copy comes from MAIL_FROM, with the author's name and Reply-To", async () => {
  const author = await server.createUser({ name: "张伟" });
  const [copy] = await waitForCopies(
    await sendTestMail(author, [server.admin])
  );
  assert.equal(copy.envelopeSender, "chancery@example.org");
  assert.deepEqual(copy.from, {
    name: "张伟",
    address: "chancery@example.org"
  });
  assert.deepEqual(copy.replyTo, [{ name: "张伟", address: author.email }]);
});

test("a person in both To and Cc gets one copy", async () => {
  const [ann, bo, cy] = await createMailUsers(server);
  const mail = await sendTestMail(ann, [bo], { ccIds: [bo.id, cy.id] });
  const [copy] = await waitForCopies(mail);
  assert.deepEqual(
    copy.envelopeRecipients.toSorted(),
    [bo.email, cy.email].toSorted()
  );
  assert.deepEqual(copy.cc, [{ name: cy.name, address: cy.email }]);
});

test("a Chinese subject, body and file name arrive intact", async () => {
  const bytes = Buffer.from("第一行\n第二行\r\n");
  const copy = await sendFiles({ "二〇二七年预算报告（终稿）.txt": bytes });
  assert.equal(copy.subject, "关于预算的通知");
  assert.equal(copy.text.trim(), "请查收。");
  assert.equal(copy.attachments[0].filename, "二〇二七年预算报告（终稿）.txt");
  assert.deepEqual(Buffer.from(copy.attachments[0].content), bytes);
});

test("a reply names its ancestors in the threading headers", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const first = await sendTestMail(ann, [bo]);
  const second = await sendTestMail(bo, [ann], { replyToId: first.id });
  const third = await sendTestMail(ann, [bo], { replyToId: second.id });
  const [copy] = await waitForCopies(third);
  assert.equal(copy.inReplyTo, `<${second.id}@example.org>`);
  assert.equal(
    copy.references,
    `<${first.id}@example.org> <${second.id}@example.org>`
  );
});

test("attachments of 10 MB in all are included", async () => {
  const bytes = Buffer.alloc(5 * BYTES_PER_MEGABYTE);
  const copy = await sendFiles({ "a.bin": bytes, "b.bin": bytes });
  assert.equal(copy.attachments.length, 2);
});

test("attachments over 10 MB in all are listed by name", async () => {
  const copy = await sendFiles({
    "图纸.bin": Buffer.alloc(10 * BYTES_PER_MEGABYTE),
    "note.bin": Buffer.alloc(1)
  });
  assert.deepEqual(copy.attachments, []);
  assert.match(copy.text, /- 图纸\.bin\n- note\.bin/);
});

test("attachments that the SMTP server refuses are listed by name", async () => {
  smtp.refusedFileNames.add("macro.bin");
  const copy = await sendFiles({ "macro.bin": Buffer.alloc(1) });
  assert.match(copy.text, /- macro\.bin/);
});

test("a line break in a stored name never becomes a header", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  await server.context.database.none(
    "UPDATE users SET name = $(name) WHERE id IN ($(ids:list))",
    {
      name: 'Eve" <eve@example.com>\r\nX-Injected: yes',
      ids: [ann.id, bo.id]
    }
  );
  const [copy] = await waitForCopies(await sendTestMail(ann, [bo]));
  assert.ok(copy.headers.every(({ key }) => key !== "x-injected"));
  assert.deepEqual(copy.envelopeRecipients, [bo.email]);
});

test("a large list goes out in batches, and a retry repeats nobody", async () => {
  const recipients = await createMailUsers(server, 52);
  smtp.refusalCodesByAddress.set(recipients[0].email, 451);
  const mail = await sendTestMail(server.admin, recipients);
  await waitForFailedAttempt(mail);
  smtp.refusalCodesByAddress.clear();

  const batches = (await waitForCopies(mail)).map(
    copy => copy.envelopeRecipients
  );
  assert.deepEqual(
    new Set(batches.map(batch => batch.length)),
    new Set([49, 2, 1])
  );
  assert.deepEqual(
    batches.flat().toSorted(),
    recipients.map(({ email }) => email).toSorted()
  );
});

test("a permanently refused address is not retried", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  smtp.refusalCodesByAddress.set(bo.email, 550);
  const mail = await sendTestMail(ann, [bo]);
  assert.deepEqual(await waitForCopies(mail), []);
  assert.equal((await listJobs(mail))[0].retryCount, 0);
});

test("a permanently refused address does not affect the others", async () => {
  const [ann, bo, cy] = await createMailUsers(server);
  smtp.refusalCodesByAddress.set(bo.email, 550);
  const copies = await waitForCopies(await sendTestMail(ann, [bo, cy]));
  assert.deepEqual(
    copies.map(copy => copy.envelopeRecipients),
    [[cy.email]]
  );
});

test("a repeated send queues one job, which holds only ids", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const id = randomUUID();
  await sendTestMail(ann, [bo], { id });
  await sendTestMail(ann, [bo], { id });
  assert.deepEqual(
    (await listJobs({ id })).map(job => job.data),
    [{ mailId: id, recipientIds: [bo.id] }]
  );
});

test("an outage delays the SMTP copy and nothing else", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const mail = await runDuringOutage(async () => {
    const sent = await sendTestMail(ann, [bo]);
    await waitForFailedAttempt(sent);
    assert.deepEqual(listIds(await listFolder(bo, "inbox")), [sent.id]);
    return sent;
  });
  assert.equal((await waitForCopies(mail)).length, 1);
});

test("a person disabled during an outage gets no copy", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const mail = await runDuringOutage(async () => {
    const sent = await sendTestMail(ann, [bo]);
    await waitForFailedAttempt(sent);
    await disableUser(server, bo);
    return sent;
  });
  assert.deepEqual(await waitForCopies(mail), []);
});
