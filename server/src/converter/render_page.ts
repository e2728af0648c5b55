import { readFile } from "node:fs/promises";
import { openImage, throwDamagedError } from "./images";
import { MAX_DOCUMENT_BYTES } from "./limits";
import type { PageSource } from "./page_source";
import { PdfDocument } from "./pdf_document";
import { openPlainPages } from "./plain_pages";
import type {
  DocumentLayout,
  OpenDocumentInput,
  RenderPageInput
} from "./tasks";
import { createWatermarkOverlay } from "./watermark";

const MAX_OPEN_DOCUMENT_COUNT = 8;
const IDLE_TIMEOUT_MS = 60_000;

interface OpenDocument {
  source: PageSource;
  byteCount: number;
  idleTimer: NodeJS.Timeout;
}

/** Oldest first. */
const openDocuments = new Map<string, OpenDocument>();

function closeDocument(documentKey: string): void {
  const document = openDocuments.get(documentKey);
  openDocuments.delete(documentKey);
  clearTimeout(document?.idleTimer);
  document?.source.close?.();
}

function hasCapacity(byteCount: number): boolean {
  const totalBytes = [...openDocuments.values()].reduce(
    (sum, document) => sum + document.byteCount,
    byteCount
  );
  return (
    openDocuments.size < MAX_OPEN_DOCUMENT_COUNT &&
    totalBytes <= MAX_DOCUMENT_BYTES
  );
}

function createPageSource(layout: DocumentLayout, bytes: Buffer): PageSource {
  if (layout === "image") return openImage(bytes);
  if (layout === "pdf" || layout === "office") return new PdfDocument(bytes);
  return openPlainPages(bytes);
}

export async function openDocument({
  documentKey,
  layout,
  path
}: OpenDocumentInput): Promise<void> {
  const bytes = await readFile(path);
  for (const key of openDocuments.keys()) {
    if (!hasCapacity(bytes.length)) closeDocument(key);
  }
  openDocuments.set(documentKey, {
    source: createPageSource(layout, bytes),
    byteCount: bytes.length,
    idleTimer: setTimeout(() => closeDocument(documentKey), IDLE_TIMEOUT_MS)
  });
}

export async function renderPage({
  documentKey,
  pageIndex,
  size,
  watermarkText
}: RenderPageInput): Promise<Buffer | null> {
  const document = openDocuments.get(documentKey);
  if (!document) return null;
  document.idleTimer.refresh();

  const page = await document.source.drawPage(pageIndex, size);
  if (watermarkText !== null) {
    page.composite([await createWatermarkOverlay(watermarkText, size)]);
  }
  return page.jpeg({ quality: 82 }).toBuffer().catch(throwDamagedError);
}
