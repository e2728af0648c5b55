import { createStore, type StoreApi } from "zustand/vanilla";
import type { LocalFile } from "../adapters";
import type { ApiClient } from "../api/api-client";
import { uploadAttachment } from "../api/upload-attachment";
import type { JsonStore } from "../storage/json-store";

const STORAGE_KEY = "uploads";
// Far below the time after which the server deletes an unattached upload.
const UPLOAD_REUSE_MS = 24 * 60 * 60 * 1000;

export type UploadState =
  | { status: "uploading"; progress: number }
  | { status: "uploaded"; uploadedAt: number }
  | { status: "failed"; error: unknown };

type UploadStates = Record<string, UploadState | undefined>;

interface Upload {
  completion: Promise<void>;
  controller: AbortController;
}

function isReusable(state: UploadState | undefined): boolean {
  return (
    state?.status === "uploaded" &&
    Date.now() - state.uploadedAt < UPLOAD_REUSE_MS
  );
}

/** Uploads a form's files while the user is still writing, so that sending is quick. */
export class DraftUploads {
  /** By file id. */
  readonly store: StoreApi<UploadStates>;
  private readonly uploadsByFileId = new Map<string, Upload>();

  constructor(
    private readonly api: ApiClient,
    private readonly cacheStore: JsonStore
  ) {
    this.store = createStore(
      () => cacheStore.readValue<UploadStates>(STORAGE_KEY) ?? {}
    );
  }

  /** Resolves once every file is on the server. It joins uploads in progress and retries failed ones. */
  async uploadFiles(files: LocalFile[]): Promise<void> {
    const missingFiles = files.filter(
      ({ id }) => !isReusable(this.store.getState()[id])
    );
    const uploads = missingFiles.map(
      file => this.uploadsByFileId.get(file.id) ?? this.startUpload(file)
    );
    await Promise.all(uploads.map(upload => upload.completion));
  }

  /** Whether the file is on the server, once any upload of it has ended. */
  async waitForUpload(fileId: string): Promise<boolean> {
    await Promise.allSettled([this.uploadsByFileId.get(fileId)?.completion]);
    return isReusable(this.store.getState()[fileId]);
  }

  cancelUpload(fileId: string): void {
    this.uploadsByFileId.get(fileId)?.controller.abort();
  }

  cancelUploads(): void {
    this.uploadsByFileId.forEach(({ controller }) => controller.abort());
  }

  private startUpload(file: LocalFile): Upload {
    const controller = new AbortController();
    const upload = {
      controller,
      completion: this.runUpload(file, controller.signal)
    };
    this.uploadsByFileId.set(file.id, upload);
    return upload;
  }

  private async runUpload(file: LocalFile, signal: AbortSignal): Promise<void> {
    const setState = (state: UploadState): void =>
      this.store.setState({ [file.id]: state });
    const onProgress = (progress: number): void =>
      setState({ status: "uploading", progress });
    onProgress(0);
    try {
      await uploadAttachment(this.api, file, { signal, onProgress });
      setState({ status: "uploaded", uploadedAt: Date.now() });
      this.saveReusableUploads();
    } catch (error) {
      setState({ status: "failed", error });
      throw error;
    } finally {
      this.uploadsByFileId.delete(file.id);
    }
  }

  private saveReusableUploads(): void {
    const entries = Object.entries(this.store.getState()).filter(([, state]) =>
      isReusable(state)
    );
    this.cacheStore.writeValue(STORAGE_KEY, Object.fromEntries(entries));
  }
}
