import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { uploadTestFile } from "@chancery/test/support/test_files";
import {
  createMailUsers,
  deleteMailPermanently,
  listIds,
  sendTestMail
} from "@chancery/test/support/test_mail";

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
