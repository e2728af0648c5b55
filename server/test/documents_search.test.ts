import assert from "node:assert/strict";
import { test } from "node:test";
import {
  generateDocx,
  generateXlsx
} from "@chancery/dev/sample/documents/office";
import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { uploadTestFile } from "@chancery/test/support/test_files";
import { waitUntil } from "@chancery/test/support/wait_until";
import iconv from "iconv-lite";
import { runInTransaction } from "../src/db/database";
import { buildTextStatusSql } from "../src/repository/documents/documents";
import {
  buildCandidateDocumentsSql,
  buildPhraseCheckSql
} from "../src/repository/documents/search";
import { queueDocumentConversion } from "../src/service/documents/conversion";
import {
  buildDocumentQuery,
  findDocumentExcerpts,
  resolveTextStatus
} from "../src/service/documents/search";
import { parseQueryTerms } from "../src/service/search/tokenizer";

const server = await startSuiteServer({
  variables: { LIBREOFFICE_PATH: "off" }
});

async function queueFile(name: string, bytes: Buffer) {
  const file = await uploadTestFile(server.admin, name, bytes);
  await runInTransaction(server.context.database, transaction =>
    queueDocumentConversion(server.context, transaction, file)
  );
  return file;
}

async function getTextStatus(file) {
  const { status } = await server.context.database.one(
    `SELECT ${buildTextStatusSql("$(sha256)")} AS status`,
    file
  );
  return resolveTextStatus(file.name, status);
}

async function indexFile(name: string, bytes: Buffer) {
  const file = await queueFile(name, bytes);
  await waitUntil(async () => (await getTextStatus(file)) !== "pending");
  return file;
}

async function isFound({ sha256 }, text: string) {
  const query = buildDocumentQuery(parseQueryTerms(text));
  const rows = await server.context.database.any(
    `SELECT sha256 FROM (${buildCandidateDocumentsSql(query)}) candidates
     WHERE ${buildPhraseCheckSql(query, "candidates.sha256")}`
  );
  return rows.some(row => row.sha256 === sha256);
}

for (const [name, bytes, query] of [
  ["english.pdf", await generatePdf(["Budgets reviewed"]), "budget review"],
  ["chinese.pdf", await generatePdf(["请于周五前提交预\n算报告"]), "预算"],
  ["page-break.pdf", await generatePdf(["校舍维", "修工程"]), "校舍维修"],
  ["notice.docx", generateDocx(["Notice", "The IT café"]), "it cafe"],
  ["table.xlsx", await generateXlsx([["教育局", 1250]]), "教育 1250"],
  [
    "gbk.csv",
    iconv.encode("单位,项目\n教育局,这是学校的维修预算\n".repeat(9), "gbk"),
    "维修预算"
  ],
  ["utf16.txt", iconv.encode("会议纪要", "utf16le", { addBOM: true }), "纪要"],
  ["nul.txt", Buffer.from("The minutes of the\0 meeting"), "meeting"]
]) {
  test(`"${query}" finds ${name}`, async () => {
    assert.equal(await isFound(await indexFile(name, bytes), query), true);
  });
}

test("every word must occur, on any page", async () => {
  const file = await indexFile(
    "a.pdf",
    await generatePdf(["Harbour", "Filler", "Dredging"])
  );
  assert.equal(await isFound(file, "dredging harbour"), true);
  assert.equal(await isFound(file, "dredging airport"), false);
});

test("scattered character pairs do not match a phrase", async () => {
  const file = await indexFile("a.docx", generateDocx(["张小明，李小伟"]));
  assert.equal(await isFound(file, "张小伟"), false);
});

test("a query of punctuation finds nothing", async () => {
  const file = await indexFile("a.docx", generateDocx(["Text"]));
  assert.equal(await isFound(file, "' $() \\ & !"), false);
});

test("an excerpt comes from the page that has all the words", async () => {
  const pdf = await generatePdf(["Budget", "Filler", "Budget review", "Annex"]);
  const { sha256 } = await indexFile("a.pdf", pdf);
  const excerpts = await findDocumentExcerpts(
    server.context.database,
    [sha256],
    parseQueryTerms("review budget")
  );
  const { pageNumber, snippet } = excerpts.get(sha256);
  assert.equal(pageNumber, 3);
  assert.deepEqual(
    snippet.ranges.map(range => snippet.text.slice(...range)),
    ["Budget", "review"]
  );
});

test("a file that is not searchable says why", async () => {
  const scan = await indexFile("scan.pdf", await generatePdf([""]));
  const archive = await indexFile("a.zip", Buffer.from("Archive"));
  assert.equal(await getTextStatus(scan), "no_text");
  assert.equal(await getTextStatus(archive), "unsupported");
});

test("indexing that a shutdown interrupts finishes after the restart", async context => {
  const { converter } = server.context;
  const { mock } = context.mock.method(
    converter.conversionPool,
    "runWithWorker"
  );
  converter.close();
  const file = await queueFile("a.pdf", await generatePdf(["Restarted"]));
  await waitUntil(() => mock.callCount() > 0);
  assert.equal(await getTextStatus(file), "pending");
  await server.restart();
  // A job that is claimed during the shutdown is retried only after its timeout.
  await waitUntil(() => isFound(file, "restarted"), 120_000);
});
