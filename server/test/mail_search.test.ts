import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { uploadTestFile } from "@chancery/test/support/test_files";
import {
  createMailUsers,
  deleteMailPermanently,
  listIds,
  sendTestMail
} from "@chancery/test/support/test_mail";
import { MIGRATIONS_DIRECTORY } from "../src/paths";
import { SCANNED_MAIL_COUNT } from "../src/repository/mail/search";

const server = await startSuiteServer();

async function searchMail(user, q) {
  return (await user.call("searchMail", { query: { q } })).items;
}

function listHighlights({ text, ranges }) {
  return ranges.map(([start, end]) => text.slice(start, end));
}

async function createReceivedMail(fields) {
  const [ann, bo] = await createMailUsers(server, 2);
  return { ann, bo, mail: await sendTestMail(ann, [bo], fields) };
}

test("预算 finds 请于周五前提交预算报告", async () => {
  const { bo } = await createReceivedMail({ body: "请于周五前提交预算报告" });
  const [hit] = await searchMail(bo, "预算");
  assert.deepEqual(hit.snippet, {
    text: "请于周五前提交预算报告",
    ranges: [[7, 9]]
  });
});

test("every term is required, in the subject or the body", async () => {
  const { bo } = await createReceivedMail({
    subject: "Bridges",
    body: "Inspected today"
  });
  const [hit] = await searchMail(bo, "bridge inspection");
  assert.deepEqual(listHighlights(hit.subjectSnippet), ["Bridges"]);
  assert.deepEqual(listHighlights(hit.snippet), ["Inspected"]);
  assert.deepEqual(await searchMail(bo, "bridge tunnel"), []);
});

test("a phrase at the end of the longest body is found", async () => {
  const body = `${"预算执行情况报告。".repeat(11_110)}请提交年度预算报告。`;
  const { bo } = await createReceivedMail({ body });
  const [hit] = await searchMail(bo, "预算报告");
  assert.deepEqual(listHighlights(hit.snippet), ["预算报告"]);
});

test("the names of participants and attachments are searchable", async () => {
  const ann = await server.createUser();
  const bo = await server.createUser({ name: "Jonas Müller" });
  const { id: fileId } = await uploadTestFile(ann, "forecast.bin");
  await sendTestMail(ann, [bo], { attachments: [{ fileId }] });
  const [hit] = await searchMail(ann, "muller forecast");
  assert.deepEqual(listHighlights(hit.snippet), ["forecast", "Müller"]);
});

test("only people who hold a copy find a mail", async () => {
  const { ann, bo, mail } = await createReceivedMail({ body: "Tender" });
  await deleteMailPermanently(bo, mail.id);
  assert.deepEqual(listIds(await searchMail(ann, "tender")), [mail.id]);
  assert.deepEqual(await searchMail(bo, "tender"), []);
  assert.deepEqual(await searchMail(server.admin, "tender"), []);
});

test("query syntax is treated as text", async () => {
  const { bo } = await createReceivedMail({ body: "O'Brien $(limit) a\\b" });
  assert.equal((await searchMail(bo, "o'brien & $(limit):* a\\b")).length, 1);
  assert.deepEqual(await searchMail(bo, "!&|'"), []);
});

test("results are paged, newest first", async () => {
  const { ann, bo, mail } = await createReceivedMail({});
  const newerMail = await sendTestMail(bo, [ann]);
  const query = { q: "budget", limit: 1 };
  const first = await bo.call("searchMail", { query });
  const second = await bo.call("searchMail", {
    query: { ...query, cursor: first.nextCursor }
  });
  assert.deepEqual(listIds([...first.items, ...second.items]), [
    newerMail.id,
    mail.id
  ]);
});

/** Inserts mails without text, which are newer than any other, because sending so many is slow. */
function fillMailbox(user, mailCount) {
  return server.context.database.none(
    `WITH mail AS (
       INSERT INTO mails (id, from_id, state, sent_at)
       SELECT gen_random_uuid(), $(userId), 'sent', now() + interval '1 day' FROM generate_series(1, $(mailCount))
       RETURNING *
     )
     INSERT INTO mail_copies (mail_id, user_id, thread_id, is_author, original_folder, folder, is_read, listed_at)
     SELECT id, from_id, thread_id, true, 'sent', 'sent', true, sent_at FROM mail`,
    { userId: user.id, mailCount }
  );
}

async function createMailInLargeMailboxes(fields) {
  const { ann, bo, mail } = await createReceivedMail(fields);
  await Promise.all(
    [ann, bo].map(user => fillMailbox(user, SCANNED_MAIL_COUNT))
  );
  return { ann, bo, mail };
}

test("the author and the recipient find an old mail in a large mailbox", async () => {
  const { ann, bo, mail } = await createMailInLargeMailboxes({
    subject: "Bridges",
    body: "提交预算报告"
  });
  for (const user of [ann, bo]) {
    assert.deepEqual(listIds(await searchMail(user, "bridge 预算报告")), [
      mail.id
    ]);
  }
});

test("an old mail in a large mailbox needs every term", async () => {
  const { bo } = await createMailInLargeMailboxes({ subject: "Bridges" });
  assert.deepEqual(await searchMail(bo, "bridge tunnel"), []);
});

test("an old mail deleted from a large mailbox is not found", async () => {
  const { bo, mail } = await createMailInLargeMailboxes({ body: "Tender" });
  await deleteMailPermanently(bo, mail.id);
  assert.deepEqual(await searchMail(bo, "tender"), []);
});

test("the migration that adds the index covers existing mail", async () => {
  const { ann, bo, mail } = await createMailInLargeMailboxes({
    body: "Tender"
  });
  await server.context.database.none(
    `ALTER TABLE mail_search_chunks DROP participant_ids;
     DROP INDEX mail_copies_newest, drive_items_newest_files;
     ${await readFile(join(MIGRATIONS_DIRECTORY, "0015_search_indexes.sql"), "utf8")}`
  );
  for (const user of [ann, bo]) {
    assert.deepEqual(listIds(await searchMail(user, "tender")), [mail.id]);
  }
});
