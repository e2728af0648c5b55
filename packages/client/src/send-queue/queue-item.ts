import type { ErrorCode, ErrorDetails } from "@chancery/shared";
import type { LocalFile } from "../adapters";

export const SEND_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export type QueueItemKind = "request" | "message" | "driveUpload";

export interface NewQueueItem<Payload = unknown> {
  /** The client-generated id of the record. Enqueuing an id again replaces its item. */
  id: string;
  kind: QueueItemKind;
  /** Items with the same key are sent one at a time, in order. */
  orderingKey: string;
  payload: Payload;
  /** Uploaded as attachments before `payload` is sent. */
  files: LocalFile[];
}

export interface SendFailure extends ErrorDetails {
  code: ErrorCode;
}

/** A stored format: the queue persists each item as JSON. */
export interface QueueItem<Payload = unknown> extends NewQueueItem<Payload> {
  sequence: number;
  /** Epoch milliseconds. */
  queuedAt: number;
  uploadedFileIds: string[];
  /** Null while the item is queued. A failed item stays until the user resends or discards it. */
  failure: SendFailure | null;
}
