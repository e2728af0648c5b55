import type { PageSize, PreviewFailure, TextStatus } from "@chancery/shared";
import type {
  StaffFileInput,
  StaffFileOutcome
} from "../spreadsheets/read_staff_file";
import type { SpreadsheetSheet } from "../spreadsheets/write_xlsx";

/** `office` is LibreOffice's PDF. `office_text` is an office document's text on plain pages. */
export type DocumentLayout =
  "pdf" | "image" | "text" | "office" | "office_text";

export interface TextChunk {
  chunkIndex: number;
  /** Null for text that no page shows. */
  pageNumber: number | null;
  text: string;
  searchVector: string;
}

export interface ConvertInput {
  sourcePath: string;
  outputDirectory: string;
  libreOfficePath: string | null;
}

export interface Conversion {
  layout: DocumentLayout;
  pages: PageSize[];
  /** The file that pages are drawn from, unless that is the original. */
  derivedPath?: string;
  textStatus: Exclude<TextStatus, PreviewFailure | "pending">;
  /** In text order; see `readChunkFile`. */
  chunkPaths: string[];
}

export interface OpenDocumentInput {
  documentKey: string;
  layout: DocumentLayout;
  path: string;
}

export interface RenderPageInput {
  documentKey: string;
  pageIndex: number;
  /** In pixels. */
  size: PageSize;
  watermarkText: string | null;
}

export interface ThumbnailInput {
  sourcePath: string;
  edgePixels: number;
}

/** What the server can ask a worker process to do. */
export interface WorkerTasks {
  convertDocument(input: ConvertInput): Promise<Conversion>;
  openDocument(input: OpenDocumentInput): Promise<void>;
  /** A JPEG, or null if the document is not open in this worker. */
  renderPage(input: RenderPageInput): Promise<Buffer | null>;
  /** A WebP. */
  renderThumbnail(input: ThumbnailInput): Promise<Buffer>;
  measureAudioDurationMs(path: string): Promise<number>;
  readStaffFile(input: StaffFileInput): Promise<StaffFileOutcome>;
  writeXlsx(sheets: SpreadsheetSheet[]): Promise<Buffer>;
}

export interface TaskRequest {
  name: keyof WorkerTasks;
  input: unknown;
}

export type TaskResponse =
  | { type: "result"; result: unknown }
  | { type: "document_error"; reason: PreviewFailure }
  | { type: "unexpected_error"; error: unknown };
