import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import {
  generateDocx,
  generateZip
} from "@chancery/dev/sample/documents/office";
import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import { generatePicture } from "@chancery/dev/sample/documents/picture";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { uploadTestFile } from "@chancery/test/support/test_files";
import { waitUntil } from "@chancery/test/support/wait_until";
import { PDFDocument, PDFHexString } from "pdf-lib";
import sharp from "sharp";
import { MAX_UNPACKED_BYTES } from "../src/converter/limits";
import { runInTransaction } from "../src/db/database";
import { renderDocumentPage } from "../src/service/documents/previews";
import {
  attachFiles,
  deleteAttachments
} from "../src/service/files/attachment_owners";

const server = await startSuiteServer({
  variables: { LIBREOFFICE_PATH: "off" }
});
const { context } = server;
const ann = await server.createUser();
const pdf = await generatePdf(["Budget review", "预算报告", ""]);
const lockedPdf = await generateLockedPdf();
const picture = await generatePicture();

function getPage({ id }, pageNumber: number, width?: number) {
  return ann.call("getAttachmentPage", {
    params: { id, pageNumber },
    query: { width }
  });
}

async function getWatermarkedPage(file, pageNumber: number, viewer = ann) {
  const watermark = { viewer, timeZone: "Asia/Shanghai" };
  const page = await renderDocumentPage(
    context,
    file,
    { pageNumber, width: 800 },
    watermark
  );
  return buffer(await page.openStream());
}

async function isUniform(image: Buffer) {
  const { channels } = await sharp(image).stats();
  return channels.every(({ min, max }) => max - min < 8);
}

async function generateLockedPdf() {
  const document = await PDFDocument.load(pdf);
  const passwordHash = PDFHexString.of("ab".repeat(32));
  document.context.trailerInfo.Encrypt = document.context.obj({
    Filter: "Standard",
    V: 1,
    R: 2,
    P: -4,
    O: passwordHash,
    U: passwordHash
  });
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

function generateOversizedDocx() {
  const bytes = generateDocx([randomBytes(1_000_000).toString("hex")]);
  const unpackedSizeOffset = bytes.lastIndexOf("PK\x01\x02") + 24;
  bytes.writeUInt32LE(MAX_UNPACKED_BYTES + 1, unpackedSizeOffset);
  return bytes;
}

test("a preview lists the size of each page", async () => {
  const { id } = await uploadTestFile(ann, "a.pdf", pdf);
  assert.deepEqual(await ann.call("getAttachmentPreview", { params: { id } }), {
    pages: Array(3).fill({ width: 596, height: 842 }),
    isSimplified: false,
    canDownload: true
  });
});

test("parallel page requests wait for the conversion and get the requested width", async () => {
  const file = await uploadTestFile(
    ann,
    "a.pdf",
    await generatePdf(["One", "Two", "Three", "Four"])
  );
  const pages = await Promise.all(
    [1, 2, 3, 4].map(pageNumber => getPage(file, pageNumber, 600))
  );
  for (const page of pages) {
    assert.equal((await sharp(page).metadata()).width, 600);
  }
});

test("Chinese is drawn when the PDF embeds no font", async () => {
  const file = await uploadTestFile(ann, "a.pdf", pdf);
  assert.equal(await isUniform(await getPage(file, 2)), false);
});

test("a page after the last returns 404", async () => {
  await assert.rejects(getPage(await uploadTestFile(ann, "a.pdf", pdf), 4), {
    status: 404
  });
});

test("previews, pages and thumbnails are hidden from other users", async () => {
  const { id } = await uploadTestFile(ann, "a.jpg", picture);
  for (const route of [
    "getAttachmentPreview",
    "getAttachmentPage",
    "getAttachmentThumbnail"
  ]) {
    await assert.rejects(
      server.admin.call(route, { params: { id, pageNumber: 1 } }),
      { status: 404 }
    );
  }
});

test("the watermark marks every quarter of a blank page", async () => {
  const file = await uploadTestFile(ann, "a.pdf", pdf);
  assert.equal(await isUniform(await getPage(file, 3)), true);
  const page = await getWatermarkedPage(file, 3);
  for (const left of [0, 400]) {
    for (const top of [0, 560]) {
      const quarter = sharp(page).extract({
        left,
        top,
        width: 400,
        height: 560
      });
      assert.equal(await isUniform(await quarter.toBuffer()), false);
    }
  }
});

test("the watermark changes with the name, the work ID and the time", async () => {
  const file = await uploadTestFile(ann, "a.pdf", pdf);
  server.clock.advanceTime(0);
  const page = await getWatermarkedPage(file, 3);
  const isSamePage = async viewer =>
    page.equals(await getWatermarkedPage(file, 3, viewer));
  assert.equal(await isSamePage(ann), true);
  assert.equal(await isSamePage({ ...ann, name: "<b>张 & 伟" }), false);
  assert.equal(await isSamePage({ ...ann, workId: "0042" }), false);
  server.clock.advanceTime(60_000);
  assert.equal(await isSamePage(ann), false);
});

test("the watermark shows on a black picture that is smaller than its tile", async () => {
  const blackPicture = sharp({
    create: { width: 400, height: 20, channels: 3, background: "black" }
  });
  const file = await uploadTestFile(
    ann,
    "a.png",
    await blackPicture.png().toBuffer()
  );
  assert.equal(await isUniform(await getWatermarkedPage(file, 1)), false);
});

test("without LibreOffice, an office document has simplified pages", async () => {
  const file = await uploadTestFile(
    ann,
    "a.docx",
    generateDocx(["通知 <b> & notice"])
  );
  const preview = await ann.call("getAttachmentPreview", { params: file });
  assert.equal(preview.isSimplified, true);
  assert.equal(await isUniform(await getPage(file, 1)), false);
});

for (const [name, bytes, reason] of [
  ["locked.pdf", lockedPdf, "locked"],
  [
    "locked.odt",
    generateZip({ "META-INF/manifest.xml": "<encryption-data/>" }),
    "locked"
  ],
  ["truncated.pdf", pdf.subarray(0, 200), "damaged"],
  ["truncated.docx", generateDocx(["Text"]).subarray(0, 200), "damaged"],
  ["truncated.jpg", picture.subarray(0, 2000), "damaged"],
  ["text.pdf", Buffer.from("This is not a PDF."), "damaged"],
  ["binary.txt", picture.subarray(100), "damaged"],
  ["empty.pdf", Buffer.alloc(0), "empty"],
  ["blank.txt", Buffer.from(" \n\n"), "empty"],
  ["oversized.docx", generateOversizedDocx(), "too_large"],
  ["legacy.rtf", Buffer.from("{\\rtf1 Text}"), "needs_libreoffice"],
  ["archive.zip", pdf, "unsupported"]
]) {
  test(`${name} returns 409 ${reason} and is stored whole`, async () => {
    const file = await uploadTestFile(ann, name, bytes);
    await assert.rejects(getPage(file, 1), {
      status: 409,
      code: `preview_${reason}`
    });
    assert.deepEqual(
      await ann.call("getAttachmentContent", { params: file }),
      bytes
    );
  });
}

test("a thumbnail is small, upright and without metadata", async () => {
  const photo = sharp(picture).withMetadata({ orientation: 6 });
  const { id } = await uploadTestFile(ann, "a.jpg", await photo.toBuffer());
  const request = { params: { id }, query: {} };
  const thumbnail = await ann.call("getAttachmentThumbnail", request);
  const { width, height, exif } = await sharp(thumbnail).metadata();
  assert.deepEqual([width, height, exif], [270, 360, undefined]);
  assert.deepEqual(
    await ann.call("getAttachmentThumbnail", request),
    thumbnail
  );
});

test("an SVG named as a picture is not drawn", async () => {
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
  );
  const { id } = await uploadTestFile(ann, "a.png", svg);
  await assert.rejects(
    ann.call("getAttachmentThumbnail", { params: { id }, query: {} }),
    { code: "preview_damaged" }
  );
});

test("deleting the last reference removes the text and the pages", async () => {
  const file = await uploadTestFile(ann, "a.txt", Buffer.from("Recalled text"));
  const owner = { type: "message", id: randomUUID() };
  const pagesKey = { sha256: file.sha256, variant: "plain-pages" };
  await getPage(file, 1);
  assert.ok(await context.blobStore.getSize(pagesKey));

  await runInTransaction(context.database, async transaction => {
    await attachFiles(transaction, ann, owner, [file.url], { field: "file" });
    await deleteAttachments(context, transaction, owner.type, [owner.id]);
  });
  await waitUntil(
    async () => (await context.blobStore.getSize(pagesKey)) === null
  );
  assert.deepEqual(
    await context.database.any(
      "SELECT text FROM document_chunks WHERE text LIKE '%Recalled%'"
    ),
    []
  );
});
