import { ApiError } from "@chancery/shared";
import type { StoreApi } from "zustand/vanilla";
import type { ClientOptions, LocalFile, Unsubscribe } from "../adapters";
import type { ApiClient } from "../api/api-client";
import { isTransientError } from "../api/errors";
import { uploadAttachment } from "../api/upload-attachment";
import { getBackoffDelayMs } from "../backoff";
import { EventEmitter } from "../event-emitter";
import type { DraftUploads } from "../files/draft-uploads";
import type { JsonStore } from "../storage/json-store";
import {
  SEND_TIMEOUT_MS,
  type NewQueueItem,
  type QueueItem,
  type QueueItemKind
} from "./queue-item";
import { QueueStore, type QueueState } from "./queue-store";

interface SendQueueOptions extends Pick<ClientOptions, "network" | "files"> {
  api: ApiClient;
  unsentStore: JsonStore;
  /** Files that a form has uploaded already are not sent again. */
  draftUploads?: DraftUploads;
}

/** Resolves once the server has committed `payload`, and rejects with an `ApiError`. Must be idempotent. */
type Sender<Payload> = (
  payload: Payload,
  signal: AbortSignal
) => Promise<unknown>;

interface Attempt {
  itemId: string;
  controller: AbortController;
}

/** The persistent queue for every write that must survive being offline. */
export class SendQueue {
  readonly store: StoreApi<QueueState>;
  readonly events = new EventEmitter<{
    sent: QueueItem;
    failed: QueueItem;
    discarded: QueueItem;
  }>();
  private readonly queue: QueueStore;
  private readonly senders = new Map<QueueItemKind, Sender<never>>();
  private readonly attemptsByOrderingKey = new Map<string, Attempt>();
  private readonly backoffByItemId = new Map<
    string,
    { failureCount: number; retryAt: number }
  >();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  constructor(private readonly options: SendQueueOptions) {
    this.queue = new QueueStore(options.unsentStore);
    this.store = this.queue.store;
  }

  registerSender<Payload>(kind: QueueItemKind, sender: Sender<Payload>): void {
    this.senders.set(kind, sender);
  }

  start(): void {
    this.unsubscribeFromNetwork = this.options.network.subscribe(() =>
      this.skipBackoff()
    );
    this.processItems();
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    clearTimeout(this.timer);
    this.attemptsByOrderingKey.forEach(({ controller }) => controller.abort());
  }

  /** Throws if the item cannot be stored; the caller must then keep the user's input. */
  enqueueItem<Payload>(item: NewQueueItem<Payload>): void {
    this.appendItem(item, this.queue.findItem(item.id)?.uploadedFileIds ?? []);
  }

  /** Uploads the files again, because the server deletes uploads that stay unattached. */
  resendItem(id: string): void {
    const item = this.queue.findItem(id);
    if (item) this.appendItem(item, []);
  }

  /** Cancels the item and deletes its local files. */
  discardItem(id: string): void {
    const item = this.removeItem(id);
    if (!item) return;
    for (const file of item.files) void this.options.files.deleteFile(file);
    this.events.emit("discarded", item);
  }

  /** Cancels the item and keeps its local files, for a return to the editor. */
  removeItem(id: string): QueueItem | undefined {
    const item = this.queue.findItem(id);
    this.cancelAttempt(id);
    this.queue.deleteItem(id);
    this.processItems();
    return item;
  }

  skipBackoff(): void {
    this.backoffByItemId.clear();
    this.processItems();
  }

  private appendItem(item: NewQueueItem, uploadedFileIds: string[]): void {
    const sequence = (this.queue.items.at(-1)?.sequence ?? 0) + 1;
    this.queue.saveItem({
      ...item,
      sequence,
      queuedAt: Date.now(),
      uploadedFileIds,
      failure: null
    });
    this.cancelAttempt(item.id);
    this.processItems();
  }

  /** The attempt keeps its ordering key until it settles, so an older write cannot overtake a newer one. */
  private cancelAttempt(itemId: string): void {
    this.backoffByItemId.delete(itemId);
    for (const attempt of this.attemptsByOrderingKey.values()) {
      if (attempt.itemId === itemId) attempt.controller.abort();
    }
  }

  /** Starts the first queued item of each ordering key, and sets a timer for the next deadline. */
  private processItems(): void {
    if (!this.unsubscribeFromNetwork) return;
    const now = Date.now();
    const blockedKeys = new Set(this.attemptsByOrderingKey.keys());
    let nextDeadline = Infinity;

    for (const item of this.queue.items) {
      if (item.failure || blockedKeys.has(item.orderingKey)) continue;
      const expiresAt = item.queuedAt + SEND_TIMEOUT_MS;
      if (now >= expiresAt) {
        this.failItem({ ...item, failure: { code: "send_timeout" } });
        continue;
      }
      blockedKeys.add(item.orderingKey);
      const retryAt = this.options.network.isOnline()
        ? (this.backoffByItemId.get(item.id)?.retryAt ?? now)
        : Infinity;
      if (retryAt <= now) void this.attemptSend(item);
      else nextDeadline = Math.min(nextDeadline, retryAt, expiresAt);
    }

    clearTimeout(this.timer);
    if (nextDeadline < Infinity) {
      this.timer = setTimeout(() => this.processItems(), nextDeadline - now);
    }
  }

  private async attemptSend(item: QueueItem): Promise<void> {
    const controller = new AbortController();
    this.attemptsByOrderingKey.set(item.orderingKey, {
      itemId: item.id,
      controller
    });
    try {
      await this.sendItem(item, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) this.handleSendError(item, error);
    }
    this.attemptsByOrderingKey.delete(item.orderingKey);
    this.processItems();
  }

  private async sendItem(item: QueueItem, signal: AbortSignal): Promise<void> {
    const sendPayload = this.senders.get(item.kind);
    if (!sendPayload) {
      throw new Error(`No sender is registered for kind ${item.kind}`);
    }

    let { uploadedFileIds } = item;
    for (const file of item.files.filter(
      ({ id }) => !item.uploadedFileIds.includes(id)
    )) {
      await this.uploadFile(file, signal);
      if (signal.aborted) return;
      uploadedFileIds = [...uploadedFileIds, file.id];
      this.queue.saveItem({ ...item, uploadedFileIds });
    }
    await sendPayload(item.payload as never, signal);
    if (signal.aborted) return;
    this.backoffByItemId.delete(item.id);
    this.queue.deleteItem(item.id);
    this.events.emit("sent", item);
  }

  private async uploadFile(
    file: LocalFile,
    signal: AbortSignal
  ): Promise<void> {
    if (await this.options.draftUploads?.waitForUpload(file.id)) return;
    try {
      await uploadAttachment(this.options.api, file, {
        signal,
        onProgress: progress => this.queue.setUploadProgress(file.id, progress)
      });
    } finally {
      this.queue.setUploadProgress(file.id, null);
    }
  }

  private handleSendError(item: QueueItem, error: unknown): void {
    if (error instanceof ApiError && !isTransientError(error)) {
      this.failItem({
        ...item,
        failure: { code: error.code, ...error.details }
      });
      return;
    }
    const failureCount =
      (this.backoffByItemId.get(item.id)?.failureCount ?? 0) + 1;
    this.backoffByItemId.set(item.id, {
      failureCount,
      retryAt: Date.now() + getBackoffDelayMs(failureCount)
    });
  }

  private failItem(item: QueueItem): void {
    this.backoffByItemId.delete(item.id);
    this.queue.saveItem(item);
    this.events.emit("failed", item);
  }
}
