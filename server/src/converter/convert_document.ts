import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { PageSize } from "@chancery/shared";
import chardet from "chardet";
import iconv from "iconv-lite";
import { writeChunkFiles } from "./chunk_files";
import { detectFormat } from "./detect_format";
import { DocumentError } from "./document_error";
import { listImagePages } from "./images";
import { exportPdf, type LibreOfficeInput } from "./libreoffice";
import { MAX_PAGE_COUNT, MAX_TEXT_FILE_BYTES } from "./limits";
import { extractOfficeText } from "./office_text";
import { PdfDocument } from "./pdf_document";
import { paginateText, PLAIN_PAGE_SIZE } from "./plain_pages";
import type { Conversion, ConvertInput } from "./tasks";
import {
  buildTextIndex,
  sanitizeText,
  findUnshownText,
  joinChineseLines
} from "./text_chunks";

const PRINTABLE_WIDTH_POINTS = 480;
const MAX_SHEET_EDGE_POINTS = 2400;
const BINARY_SAMPLE_LENGTH = 8192;
const MAX_CONTROL_CHARACTER_SHARE = 0.05;
const OLE_SECTOR_BYTES = 512;
const ENCRYPTED_PACKAGE_STREAM = Buffer.from("EncryptedPackage", "utf16le");

interface Content extends Pick<Conversion, "layout" | "pages" | "derivedPath"> {
  pageTexts: string[];
  unshownText?: string;
}

function readPdf(bytes: Buffer): Content {
  const pdf = new PdfDocument(bytes);
  try {
    const pageCount = pdf.getPageCount();
    if (pageCount === 0) throw new DocumentError("empty");
    if (pageCount > MAX_PAGE_COUNT) throw new DocumentError("too_large");
    const indexes = [...Array(pageCount).keys()];
    return {
      layout: "pdf",
      pages: indexes.map(index => pdf.getPageSize(index)),
      pageTexts: indexes.map(index =>
        joinChineseLines(sanitizeText(pdf.getPageText(index)))
      )
    };
  } finally {
    pdf.close();
  }
}

function isBinaryData(text: string): boolean {
  const sample = text.slice(0, BINARY_SAMPLE_LENGTH);
  const controlCharacters = sample.match(/(?!\s)\p{Cc}/gu) ?? [];
  return controlCharacters.length > sample.length * MAX_CONTROL_CHARACTER_SHARE;
}

function decodeText(bytes: Buffer): string {
  if (bytes.length > MAX_TEXT_FILE_BYTES) throw new DocumentError("too_large");
  const encoding = chardet.detect(bytes) ?? "";
  if (!iconv.encodingExists(encoding)) throw new DocumentError("unsupported");
  const text = iconv.decode(bytes, encoding);
  if (isBinaryData(text)) throw new DocumentError("damaged");
  return sanitizeText(text);
}

async function writePlainPages(
  text: string,
  layout: "text" | "office_text",
  { outputDirectory }: ConvertInput
): Promise<Content> {
  if (text.trim() === "") throw new DocumentError("empty");
  const pages = paginateText(text.trimEnd().replaceAll("\t", "    "));
  const derivedPath = join(outputDirectory, "pages.json");
  await writeFile(derivedPath, JSON.stringify(pages));
  return {
    layout,
    derivedPath,
    pages: pages.map(() => PLAIN_PAGE_SIZE),
    pageTexts: pages.map(lines => lines.join(""))
  };
}

/**
 * A page for each sheet keeps wide tables whole, but cuts text that overflows the last column.
 * So the default page size is better for sheets that fit its width, and for those too large to read.
 */
function shouldUseDefaultPageSize(pages: PageSize[]): boolean {
  return (
    pages.every(({ width }) => width <= PRINTABLE_WIDTH_POINTS) ||
    pages.some(
      ({ width, height }) => Math.max(width, height) > MAX_SHEET_EDGE_POINTS
    )
  );
}

async function readWithLibreOffice(
  input: LibreOfficeInput,
  singlePageSheets = true
): Promise<Content | null> {
  const derivedPath = await exportPdf(input, { singlePageSheets });
  if (!derivedPath) return null;
  const content = readPdf(await readFile(derivedPath));
  if (singlePageSheets && shouldUseDefaultPageSize(content.pages)) {
    return readWithLibreOffice(input, false);
  }
  return { ...content, layout: "office", derivedPath };
}

/** Falls back to plain pages if LibreOffice is absent or cannot convert the file. */
async function readOfficeArchive(
  bytes: Buffer,
  input: ConvertInput
): Promise<Content> {
  const text = sanitizeText(extractOfficeText(bytes));
  const { libreOfficePath } = input;
  if (!libreOfficePath) {
    // A document without text may still hold pictures.
    if (text === "") throw new DocumentError("needs_libreoffice");
    return writePlainPages(text, "office_text", input);
  }
  try {
    const content = await readWithLibreOffice({ ...input, libreOfficePath });
    if (content) {
      return {
        ...content,
        unshownText: findUnshownText(text, content.pageTexts)
      };
    }
  } catch (error) {
    if (!(error instanceof DocumentError) || text === "") throw error;
  }
  return writePlainPages(text, "office_text", input);
}

async function readLegacyDocument(
  input: ConvertInput,
  failureReason: "locked" | "damaged"
): Promise<Content> {
  const { libreOfficePath } = input;
  if (!libreOfficePath) throw new DocumentError("needs_libreoffice");
  const content = await readWithLibreOffice({ ...input, libreOfficePath });
  if (!content) throw new DocumentError(failureReason);
  return content;
}

async function readOleDocument(
  bytes: Buffer,
  input: ConvertInput
): Promise<Content> {
  if (bytes.includes(ENCRYPTED_PACKAGE_STREAM)) {
    throw new DocumentError("locked");
  }
  // LibreOffice does not say why it cannot open a file. A complete one most likely has a password.
  if (bytes.length % OLE_SECTOR_BYTES === 0) {
    return readLegacyDocument(input, "locked");
  }

  const content = await readLegacyDocument(input, "damaged");
  // It opens a truncated workbook as an empty one.
  if (content.pageTexts.join("").trim() === "") {
    throw new DocumentError("damaged");
  }
  return content;
}

async function readContent(input: ConvertInput): Promise<Content> {
  const bytes = await readFile(input.sourcePath);
  switch (detectFormat(bytes)) {
    case "pdf":
      return readPdf(bytes);
    case "image":
      return {
        layout: "image",
        pages: await listImagePages(bytes),
        pageTexts: []
      };
    case "text":
      return writePlainPages(decodeText(bytes), "text", input);
    case "zip":
      return readOfficeArchive(bytes, input);
    case "rtf":
      return readLegacyDocument(input, "damaged");
    case "ole":
      return readOleDocument(bytes, input);
  }
}

export async function convertDocument(
  input: ConvertInput
): Promise<Conversion> {
  const { pageTexts, unshownText = "", ...preview } = await readContent(input);
  const { chunks, textStatus } = buildTextIndex([
    ...pageTexts.map((text, index) => ({ pageNumber: index + 1, text })),
    { pageNumber: null, text: unshownText }
  ]);
  const chunkPaths = await writeChunkFiles(input.outputDirectory, chunks);
  return { ...preview, textStatus, chunkPaths };
}
