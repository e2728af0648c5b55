import { z } from "zod";
import { idParamsSchema } from "../core";
import { getFileKind, getMimeType, type FileKind } from "./file-types";

export const DEFAULT_PAGE_WIDTH_PIXELS = 1240;
export const MAX_PAGE_WIDTH_PIXELS = 2480;
const MIN_PAGE_WIDTH_PIXELS = 320;

export const THUMBNAIL_SIZES = ["small", "large"] as const;
export type ThumbnailSize = (typeof THUMBNAIL_SIZES)[number];
/** The longer edge of each thumbnail size. */
export const THUMBNAIL_EDGE_PIXELS = { small: 360, large: 960 };

const OFFICE_KINDS: FileKind[] = ["document", "spreadsheet", "presentation"];
const PREVIEWABLE_KINDS: FileKind[] = ["pdf", "text", "image", ...OFFICE_KINDS];

export function isPlainText(fileName: string): boolean {
  return getMimeType(fileName).startsWith("text/");
}

export function isOfficeDocument(fileName: string): boolean {
  return OFFICE_KINDS.includes(getFileKind(fileName)) && !isPlainText(fileName);
}

export function isPreviewable(fileName: string): boolean {
  return PREVIEWABLE_KINDS.includes(getFileKind(fileName));
}

/** Why a file has no pages. Preview routes return 409 with the code `preview_<reason>`. */
const PREVIEW_FAILURES = [
  "locked",
  "damaged",
  "empty",
  "too_large",
  "needs_libreoffice",
  "unsupported"
] as const;
export type PreviewFailure = (typeof PREVIEW_FAILURES)[number];

/** Whether a file's content is searchable, or why not. `no_text` is a scan or a picture. */
export const textStatusSchema = z.enum([
  "pending",
  "indexed",
  "partly_indexed",
  "no_text",
  ...PREVIEW_FAILURES
]);
export type TextStatus = z.infer<typeof textStatusSchema>;

/** Only the ratio of the two is meaningful. */
const pageSizeSchema = z.object({ width: z.number(), height: z.number() });
export type PageSize = z.infer<typeof pageSizeSchema>;

export const documentPreviewSchema = z.object({
  pages: z.array(pageSizeSchema),
  /** The pages show an office document's text without its layout. */
  isSimplified: z.boolean(),
  /** If false, the pages carry a watermark. */
  canDownload: z.boolean()
});
export type DocumentPreview = z.infer<typeof documentPreviewSchema>;

export const documentPageParamsSchema = idParamsSchema.extend({
  pageNumber: z.coerce.number<number>().int().min(1)
});

export const documentPageQuerySchema = z.object({
  width: z.coerce
    .number<number>()
    .int()
    .min(MIN_PAGE_WIDTH_PIXELS)
    .max(MAX_PAGE_WIDTH_PIXELS)
    .default(DEFAULT_PAGE_WIDTH_PIXELS)
});

export const thumbnailQuerySchema = z.object({
  size: z.enum(THUMBNAIL_SIZES).default("small")
});
