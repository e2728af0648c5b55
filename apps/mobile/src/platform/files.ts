import type { FileTransport, LocalFile } from "@chancery/client";

/** Storage keeps no MIME type, so `mime` is application/octet-stream. */
export interface StoredFile extends LocalFile {
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** The app's private files, keyed by `LocalFile.id`. Signing out deletes all of them. */
export interface PrivateFiles extends FileTransport {
  /** A URI for `<Image>`. It may change between launches, so do not store it. Rejects if the file is missing. */
  getFileUri(file: LocalFile): Promise<string>;
  listFiles(): Promise<StoredFile[]>;
}

export interface DocumentPickerOptions {
  allowMultiple?: boolean;
  /** "spreadsheet" offers CSV and xlsx. Defaults to "any". */
  kind?: "any" | "spreadsheet";
}

export interface DocumentPicker {
  /** Resolves with at least one file, already in private storage. The caller deletes those that it does not use. */
  pickDocuments(options?: DocumentPickerOptions): Promise<LocalFile[]>;
}

export const UNKNOWN_MIME = "application/octet-stream";
