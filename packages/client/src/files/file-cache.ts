import { THUMBNAIL_SIZES, type ThumbnailSize } from "@chancery/shared";
import { createStore } from "zustand/vanilla";
import type { FileTransport, LocalFile } from "../adapters";
import type { ApiClient } from "../api/api-client";
import { EventEmitter } from "../event-emitter";
import { getFileUrl, type FormFile, type RemoteFile } from "./file-references";

interface Download {
  completion: Promise<void>;
  controller: AbortController;
}

function getThumbnailFile(file: FormFile, size: ThumbnailSize): RemoteFile {
  return {
    id: `${file.id}-${size}`,
    url: `${getFileUrl(file)}/thumbnail?size=${size}`,
    name: "thumbnail.webp",
    mime: "image/webp",
    size: 0
  };
}

/** Keeps downloads in private storage under the file's own id, which is where its sender already has it. */
export class FileCache {
  /** From 0 to 1, by file id, for downloads in progress. */
  readonly progressStore = createStore<Record<string, number>>(() => ({}));
  readonly events = new EventEmitter<{ evicted: { fileId: string } }>();
  private readonly downloadsByFileId = new Map<string, Download>();

  constructor(
    private readonly api: ApiClient,
    private readonly files: FileTransport
  ) {}

  /** Downloads `file` unless it is stored already. Concurrent calls share one download. */
  async fetchFile(file: FormFile): Promise<LocalFile> {
    if (!this.downloadsByFileId.has(file.id)) {
      const controller = new AbortController();
      const completion = this.downloadMissingFile(file, controller.signal);
      this.downloadsByFileId.set(file.id, { completion, controller });
    }
    await this.downloadsByFileId.get(file.id)?.completion;
    const { url: _url, ...localFile } = file;
    return localFile;
  }

  /** Returns the picture itself if it is on this phone. */
  async fetchThumbnail(
    file: FormFile,
    size: ThumbnailSize
  ): Promise<LocalFile> {
    const isStored = await this.files.hasFile(file);
    return this.fetchFile(isStored ? file : getThumbnailFile(file, size));
  }

  /** Deletes this phone's copy of `file` and its thumbnails, as a recall requires. */
  async evictAttachment(file: FormFile): Promise<void> {
    const thumbnails = THUMBNAIL_SIZES.map(size =>
      getThumbnailFile(file, size)
    );
    await Promise.all([file, ...thumbnails].map(copy => this.deleteCopy(copy)));
    this.events.emit("evicted", { fileId: file.id });
  }

  cancelDownloads(): void {
    this.downloadsByFileId.forEach(({ controller }) => controller.abort());
  }

  private async deleteCopy(file: LocalFile): Promise<void> {
    const download = this.downloadsByFileId.get(file.id);
    download?.controller.abort();
    await Promise.allSettled([download?.completion]);
    await this.files.deleteFile(file);
  }

  private async downloadMissingFile(
    file: FormFile,
    signal: AbortSignal
  ): Promise<void> {
    try {
      if (await this.files.hasFile(file)) return;
      await this.api.downloadFile(getFileUrl(file), file, {
        signal,
        onProgress: progress =>
          this.progressStore.setState({ [file.id]: progress })
      });
    } finally {
      this.downloadsByFileId.delete(file.id);
      this.progressStore.setState(
        ({ [file.id]: _progress, ...others }) => others,
        true
      );
    }
  }
}
