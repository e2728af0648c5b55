import {
  ApiError,
  BYTES_PER_MEGABYTE,
  UPLOAD_PROOF_KEY,
  type DriveItem,
  type DriveUploadResult
} from "@chancery/shared";
import { createStore } from "zustand/vanilla";
import type {
  FileDigests,
  FileTransport,
  LocalFile,
  TransferOptions
} from "../adapters";
import type { ApiClient } from "../api/api-client";
import { EventEmitter } from "../event-emitter";
import type { QueueItem } from "../send-queue/queue-item";
import type { SendQueue } from "../send-queue/send-queue";

// Larger files have their own ordering key, so that a document never waits behind a video.
const MAX_SMALL_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;

export type DriveUploadTarget =
  | { parentId: string; replacedItemId?: undefined }
  | { parentId?: undefined; replacedItemId: string };

/** A stored format: the payload of a queue item, whose id is `file.id`. */
export interface DriveUpload {
  file: LocalFile;
  target: DriveUploadTarget;
}

interface DriveUploadProgress {
  phase: "hashing" | "sending";
  /** From 0 to 1. */
  fraction: number;
}

interface FinishedUpload {
  item: DriveItem;
  isInstant: boolean;
}

export function isDriveUpload(item: QueueItem): item is QueueItem<DriveUpload> {
  return item.kind === "driveUpload";
}

/** Sends drive uploads through the send queue, which stores and retries them. */
export class DriveUploads {
  /** By file id, for uploads in progress. */
  readonly progressStore = createStore<
    Record<string, DriveUploadProgress | undefined>
  >(() => ({}));
  /** By item id: whether the item's latest upload in this session moved no bytes. */
  readonly instantStore = createStore<Record<string, boolean>>(() => ({}));
  readonly events = new EventEmitter<{ finished: FinishedUpload }>();
  /** Cached, so that a retry does not hash the file again. */
  private readonly digestsByFileId = new Map<string, FileDigests>();

  constructor(
    private readonly api: ApiClient,
    private readonly files: FileTransport,
    private readonly sendQueue: SendQueue
  ) {
    sendQueue.registerSender<DriveUpload>("driveUpload", (upload, signal) =>
      this.runUpload(upload, signal)
    );
    sendQueue.events.subscribe("sent", item => this.releaseFile(item));
    sendQueue.events.subscribe("discarded", item => this.releaseFile(item));
  }

  enqueueUpload(file: LocalFile, target: DriveUploadTarget): void {
    this.sendQueue.enqueueItem<DriveUpload>({
      id: file.id,
      kind: "driveUpload",
      orderingKey:
        file.size > MAX_SMALL_FILE_BYTES ? "drive/large" : "drive/small",
      payload: { file, target },
      // The queue would upload these as attachments.
      files: []
    });
  }

  cancelUpload(fileId: string): void {
    this.sendQueue.discardItem(fileId);
  }

  private releaseFile(item: QueueItem): void {
    if (!isDriveUpload(item)) return;
    this.digestsByFileId.delete(item.id);
    void this.files.deleteFile(item.payload.file);
  }

  private async runUpload(
    upload: DriveUpload,
    signal: AbortSignal
  ): Promise<void> {
    try {
      const result = await this.sendFile(upload, signal);
      this.instantStore.setState({ [result.item.id]: result.isInstant });
      this.events.emit("finished", result);
    } finally {
      this.progressStore.setState({ [upload.file.id]: undefined });
    }
  }

  /** `file.id` is the idempotency key, so a retry after a lost response returns the same item. */
  private async sendFile(
    { file, target }: DriveUpload,
    signal: AbortSignal
  ): Promise<FinishedUpload> {
    const { id, name, size } = file;
    const { sha256, hmacSha256: proof } =
      this.digestsByFileId.get(id) ?? (await this.computeDigests(file, signal));
    if (signal.aborted) throw new Error(`Upload ${id} was cancelled`);

    const result = await this.api.call("initDriveUpload", {
      body: { ...target, id, name, size, sha256, proof }
    });
    if ("item" in result) return result;
    const { item } = await this.api.uploadFile<DriveUploadResult>(
      "PUT",
      result.uploadUrl,
      file,
      this.startPhase(id, "sending", signal)
    );
    return { item, isInstant: false };
  }

  private async computeDigests(
    file: LocalFile,
    signal: AbortSignal
  ): Promise<FileDigests> {
    try {
      const digests = await this.files.hashFile(file, {
        ...this.startPhase(file.id, "hashing", signal),
        hmacKey: UPLOAD_PROOF_KEY
      });
      this.digestsByFileId.set(file.id, digests);
      return digests;
    } catch {
      // Status 400 makes the queue report the failure instead of retrying it.
      throw new ApiError(
        400,
        "local_file_missing",
        `Local file ${file.id} could not be read`
      );
    }
  }

  private startPhase(
    fileId: string,
    phase: DriveUploadProgress["phase"],
    signal: AbortSignal
  ): TransferOptions {
    const onProgress = (fraction: number): void =>
      this.progressStore.setState({ [fileId]: { phase, fraction } });
    onProgress(0);
    return { signal, onProgress };
  }
}
