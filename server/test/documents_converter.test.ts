import assert from "node:assert/strict";
import { test } from "node:test";
import {
  generateDocxFromXml,
  generateXlsx,
  generateZip
} from "@chancery/dev/sample/documents/office";
import fc from "fast-check";
import { findLibreOffice } from "../src/converter/document_converter";
import { drawText } from "../src/converter/fonts";
import { extractOfficeText } from "../src/converter/office_text";
import { paginateText } from "../src/converter/plain_pages";
import { buildTextIndex } from "../src/converter/text_chunks";
import { WorkerPool } from "../src/converter/worker_pool";

function createPool(testContext, taskTimeoutMs: number) {
  const pool = new WorkerPool({
    maxWorkerCount: 1,
    niceness: 0,
    taskTimeoutMs,
    idleTimeoutMs: 60_000
  });
  testContext.after(() => pool.close());
  return pool;
}

function renderUnopenedPage(worker) {
  return worker.runTask("renderPage", { documentKey: "unopened" });
}

test("docx text joins runs, and has headers and footnotes but no deleted text", () => {
  const docx = generateDocxFromXml(
    "<w:p><w:r><w:t>Bud</w:t></w:r><w:r><w:delText>old</w:delText></w:r><w:r><w:t>get</w:t></w:r></w:p>",
    {
      "word/header1.xml": "<w:p><w:t>Header</w:t></w:p>",
      "word/footnotes.xml": "<w:p><w:t>Footnote</w:t></w:p>"
    }
  );
  assert.equal(extractOfficeText(docx), "Header\n\nBudget\n\nFootnote");
});

test("an empty xlsx cell keeps its column", async () => {
  const xlsx = await generateXlsx([
    ["Unit", "Plan", "Spent"],
    ["Roads", null, 860.5]
  ]);
  assert.equal(
    extractOfficeText(xlsx),
    "Unit | Plan | Spent\nRoads |  | 860.5"
  );
});

function generateSheet(cellsXml: string) {
  return generateZip({ "xl/worksheets/sheet1.xml": `<row>${cellsXml}</row>` });
}

test("an xlsx number loses the binary rounding error that the file stores", () => {
  const xlsx = generateSheet(
    '<c><v>1234.5599999999999</v></c><c t="n"><v>7.0000000000000007E-2</v></c>'
  );
  assert.equal(extractOfficeText(xlsx), "1234.56 | 0.07");
});

test("xlsx text that consists of digits is not rounded", () => {
  const xlsx = generateSheet('<c t="str"><v>011010119900307123</v></c>');
  assert.equal(extractOfficeText(xlsx), "011010119900307123");
});

test("a repeated ods cell fills each of its columns", () => {
  const ods = generateZip({
    "content.xml": `<table:table-row>
      <table:table-cell table:number-columns-repeated="2"><text:p>5</text:p></table:table-cell>
      <table:table-cell table:number-columns-repeated="2"/>
      <table:table-cell><text:p>9</text:p></table:table-cell>
      <table:table-cell table:number-columns-repeated="16379"/>
    </table:table-row>`
  });
  assert.equal(extractOfficeText(ods), "5 | 5 |  |  | 9");
});

test("a repeated ods row is shown each time", () => {
  const ods = generateZip({
    "content.xml": `<table:table>
      <table:table-row table:number-rows-repeated="2"><table:table-cell><text:p>5</text:p></table:table-cell></table:table-row>
      <table:table-row table:number-rows-repeated="1048574"><table:table-cell table:number-columns-repeated="16384"/></table:table-row>
    </table:table>`
  });
  assert.equal(extractOfficeText(ods), "5\n5");
});

test("quotation marks in an English line are drawn without gaps", async () => {
  const drawLine = text => drawText(text, 13, "#000000").raw().toBuffer();
  assert.deepEqual(await drawLine("“They’re”"), await drawLine(`"They're"`));
});

test("slides are read in numeric order", () => {
  const pptx = generateZip({
    "ppt/slides/slide10.xml": "<a:t>Ten</a:t>",
    "ppt/slides/slide2.xml": "<a:t>Two</a:t>"
  });
  assert.equal(extractOfficeText(pptx), "Two\n\nTen");
});

test("pagination loses no text", () => {
  const unit = fc.constantFrom("a", "W", " ", "\n", "预", "。", "😀", "word ");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 3000, size: "max" }), text => {
      assert.equal(paginateText(text).flat().join(""), text);
    }),
    { seed: 1 }
  );
});

test("a phrase at any offset lies whole in one well-formed chunk", () => {
  fc.assert(
    fc.property(
      fc.constantFrom("文", "𠀀", "a"),
      fc.integer({ min: 1990, max: 2005 }),
      (padding, offset) => {
        const text = `${padding.repeat(offset)}预算报告${padding.repeat(300)}`;
        const { chunks } = buildTextIndex([{ pageNumber: 1, text }]);
        assert.ok(chunks.some(chunk => chunk.text.includes("预算报告")));
        assert.ok(chunks.every(chunk => chunk.text.isWellFormed()));
      }
    ),
    { seed: 1 }
  );
});

test("a task past its timeout fails as too large", async testContext => {
  await assert.rejects(
    createPool(testContext, 1).runWithWorker(renderUnopenedPage),
    { reason: "too_large" }
  );
});

test("the caller after a stopped worker gets a new one", async testContext => {
  const pool = createPool(testContext, 60_000);
  const [, page] = await Promise.all([
    pool.runWithWorker(async worker => worker.stop()),
    pool.runWithWorker(renderUnopenedPage)
  ]);
  assert.equal(page, null);
});

test("a LibreOffice path that does not exist is refused", () => {
  assert.throws(() => findLibreOffice("missing/soffice"), /LIBREOFFICE_PATH/);
});
