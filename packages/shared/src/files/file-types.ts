export const FILE_KINDS = [
  "pdf",
  "document",
  "spreadsheet",
  "presentation",
  "text",
  "image",
  "video",
  "audio",
  "archive",
  "other"
] as const;
export type FileKind = (typeof FILE_KINDS)[number];

const OOXML = "application/vnd.openxmlformats-officedocument";
const ODF = "application/vnd.oasis.opendocument";

const FILE_TYPES = new Map<string, [kind: FileKind, mime: string]>([
  ["pdf", ["pdf", "application/pdf"]],
  ["doc", ["document", "application/msword"]],
  ["docx", ["document", `${OOXML}.wordprocessingml.document`]],
  ["odt", ["document", `${ODF}.text`]],
  ["rtf", ["document", "application/rtf"]],
  ["xls", ["spreadsheet", "application/vnd.ms-excel"]],
  ["xlsx", ["spreadsheet", `${OOXML}.spreadsheetml.sheet`]],
  ["ods", ["spreadsheet", `${ODF}.spreadsheet`]],
  ["csv", ["spreadsheet", "text/csv"]],
  ["ppt", ["presentation", "application/vnd.ms-powerpoint"]],
  ["pptx", ["presentation", `${OOXML}.presentationml.presentation`]],
  ["odp", ["presentation", `${ODF}.presentation`]],
  ["txt", ["text", "text/plain"]],
  ["md", ["text", "text/markdown"]],
  ["jpg", ["image", "image/jpeg"]],
  ["jpeg", ["image", "image/jpeg"]],
  ["png", ["image", "image/png"]],
  ["gif", ["image", "image/gif"]],
  ["webp", ["image", "image/webp"]],
  ["tif", ["image", "image/tiff"]],
  ["tiff", ["image", "image/tiff"]],
  ["mp4", ["video", "video/mp4"]],
  ["m4v", ["video", "video/mp4"]],
  ["mov", ["video", "video/quicktime"]],
  ["3gp", ["video", "video/3gpp"]],
  ["webm", ["video", "video/webm"]],
  ["m4a", ["audio", "audio/mp4"]],
  ["aac", ["audio", "audio/aac"]],
  ["mp3", ["audio", "audio/mpeg"]],
  ["ogg", ["audio", "audio/ogg"]],
  ["wav", ["audio", "audio/wav"]],
  ["weba", ["audio", "audio/webm"]],
  ["zip", ["archive", "application/zip"]],
  ["rar", ["archive", "application/vnd.rar"]],
  ["7z", ["archive", "application/x-7z-compressed"]],
  ["ics", ["other", "text/calendar"]]
]);

/** Lower case and without the dot; empty if `fileName` has no extension. */
export function getFileExtension(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? "";
}

export function getFileKind(fileName: string): FileKind {
  return FILE_TYPES.get(getFileExtension(fileName))?.[0] ?? "other";
}

/** Types that can hold scripts, such as HTML and SVG, are deliberately reported as raw bytes. */
export function getMimeType(fileName: string): string {
  return (
    FILE_TYPES.get(getFileExtension(fileName))?.[1] ??
    "application/octet-stream"
  );
}
