import assert from "node:assert/strict";
import { test } from "node:test";
import {
  generateDocxFromXml,
  generateXlsx,
  generateZip
} from "@chancery/dev/sample/documents/office";
import fc from "fast-check";
import { findLibreOffice } from "../src/converter/document_converter";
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
