import { setTimeout as delay } from "node:timers/promises";
import {
  ApiError,
  createNotFoundError,
  isPlainText,
  isPreviewable,
  type DocumentPreview,
  type PageSize
} from "@chancery/shared";
import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { createBufferResponse, type BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import {
  MAX_RENDERED_HEIGHT_PIXELS,
  MAX_RENDERED_PIXELS
} from "../../converter/limits";
import type { DocumentLayout, RenderPageInput } from "../../converter/tasks";
import type { ConvertedDocument } from "../../repository/documents/documents";
import type { StoredFile } from "../files/blobs";
import { ensureConversion, PAGE_VARIANTS } from "./conversion";
import { createPreviewError, rethrowAsPreviewError } from "./preview_errors";
import { runWithLocalCopy } from "./worker_files";

// Shorter than the app's request timeout.
const PREVIEW_WAIT_TIMEOUT_MS = 20_000;

export interface PageRequest {
  pageNumber: number;
  /** In pixels. A very tall page comes back narrower. */
  width: number;
}

export interface Watermark {
  viewer: Pick<Actor, "name" | "workId">;
  /** The IANA zone in which the time is written. */
  timeZone: string;
}

async function requirePages(
  context: ServerContext,
  { sha256, name }: StoredFile
): Promise<ConvertedDocument> {
  if (!isPreviewable(name)) throw createPreviewError("unsupported");
  context.converter.renderPool.startWorkers();
  const document = await ensureConversion(context, sha256);
  if (!document) throw new ApiError(404, "not_found", "The file was deleted");
  if (document.layout === null) throw createPreviewError(document.textStatus);
  // Content without a known signature is read as text, which is right only for a text file.
  if (document.layout === "text" && !isPlainText(name)) {
    throw createPreviewError("damaged");
  }
  return document;
}

/** Returns 503 `preview_pending` if the conversion takes long; it continues, and the app asks again. */
export async function getDocumentPreview(
  context: ServerContext,
  file: StoredFile,
  { canDownload }: Pick<DocumentPreview, "canDownload">
): Promise<DocumentPreview> {
  const document = await Promise.race([
    requirePages(context, file),
    delay(PREVIEW_WAIT_TIMEOUT_MS, null, { ref: false })
  ]);
  if (!document) {
    throw new ApiError(503, "preview_pending", "The conversion is in progress");
  }
  return {
    pages: document.pages,
    isSimplified: document.layout === "office_text",
    canDownload
  };
}

function scalePage({ width, height }: PageSize, targetWidth: number): PageSize {
  const scale = Math.min(
    targetWidth / width,
    MAX_RENDERED_HEIGHT_PIXELS / height,
    Math.sqrt(MAX_RENDERED_PIXELS / (width * height))
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale))
  };
}

/** Includes the work ID, because names repeat and the font lacks some rare characters. */
function formatWatermark({ viewer, timeZone }: Watermark, now: Date): string {
  const time = format(now, "yyyy-MM-dd HH:mm O", { in: tz(timeZone) });
  return `${viewer.name} ${viewer.workId}\n${time}`;
}

function renderInWorker(
  context: ServerContext,
  sha256: string,
  layout: DocumentLayout,
  page: Omit<RenderPageInput, "documentKey">
): Promise<Buffer> {
  const documentKey = `${sha256}/${layout}`;
  const input = { ...page, documentKey };
  return context.converter.renderPool.runWithWorker(async worker => {
    let image = await worker.runTask("renderPage", input);
    if (image) return image;

    await runWithLocalCopy(
      context,
      { sha256, variant: PAGE_VARIANTS[layout] },
      path => worker.runTask("openDocument", { documentKey, layout, path })
    );
    image = await worker.runTask("renderPage", input);
    if (!image) throw new Error("The worker did not keep the document open");
    return image;
  });
}

/** One page as JPEG, after waiting for the conversion. The caller has checked access. */
export async function renderDocumentPage(
  context: ServerContext,
  file: StoredFile,
  { pageNumber, width }: PageRequest,
  watermark: Watermark | null
): Promise<BinaryResponse> {
  const { pages, layout } = await requirePages(context, file);
  const pageIndex = pageNumber - 1;
  const pageSize = pages[pageIndex];
  if (!pageSize) throw createNotFoundError("Page", String(pageNumber));

  const image = await renderInWorker(context, file.sha256, layout, {
    pageIndex,
    size: scalePage(pageSize, width),
    watermarkText: watermark && formatWatermark(watermark, context.clock.now())
  }).catch(rethrowAsPreviewError);
  return createBufferResponse(image, "image/jpeg");
}
