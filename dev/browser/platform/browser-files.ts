import {
  createId,
  type FileDigests,
  type HashOptions,
  type HttpResponse,
  type LocalFile,
  type TransferRequest
} from "@chancery/client";
import {
  DeviceError,
  runDeviceCall,
  UNKNOWN_MIME,
  type PrivateFiles,
  type StoredFile
} from "@chancery/mobile/platform";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import axios from "axios";
import * as keyval from "idb-keyval";

const HASH_CHUNK_BYTES = 1024 * 1024;

/** One tab's private files, in IndexedDB. */
export class BrowserFiles implements PrivateFiles {
  private readonly store: keyval.UseStore;
  private readonly objectUrlsByFileId = new Map<string, string>();

  constructor(tabId: string) {
    this.store = keyval.createStore(`chancery-files-${tabId}`, "files");
  }

  async importBlob(blob: Blob, name: string): Promise<LocalFile> {
    const mime = blob.type.split(";")[0] || UNKNOWN_MIME;
    const file = { id: createId(), name, size: blob.size, mime };
    await this.writeBlob(file, blob);
    return file;
  }

  readBlob({ id, name, mime }: LocalFile): Promise<File> {
    return runDeviceCall("files", async () => {
      const blob = await keyval.get<File>(id, this.store);
      if (!blob) throw new Error(`Local file ${id} does not exist`);
      return new File([blob], name, { type: mime });
    });
  }

  async uploadFile({
    file,
    headers,
    onProgress,
    ...request
  }: TransferRequest & { method: string }): Promise<HttpResponse> {
    const { status, data } = await axios.request<string>({
      ...request,
      headers: { ...headers, "Content-Type": UNKNOWN_MIME },
      data: await this.readBlob(file),
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress)
    });
    return { status, text: data };
  }

  async downloadFile({
    file,
    onProgress,
    ...request
  }: TransferRequest): Promise<HttpResponse> {
    const { status, data } = await axios.request<Blob>({
      ...request,
      responseType: "blob",
      validateStatus: null,
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress)
    });
    if (status !== 200) return { status, text: await data.text() };
    await this.writeBlob(file, data);
    return { status, text: "" };
  }

  async hasFile({ id }: LocalFile): Promise<boolean> {
    return (await keyval.get(id, this.store)) !== undefined;
  }

  async deleteFile({ id }: LocalFile): Promise<void> {
    await keyval.del(id, this.store);
    this.revokeObjectUrl(id);
  }

  async deleteAllFiles(): Promise<void> {
    await keyval.clear(this.store);
    for (const id of this.objectUrlsByFileId.keys()) this.revokeObjectUrl(id);
  }

  async getFileUri(file: LocalFile): Promise<string> {
    const blob = await this.readBlob(file);
    const url =
      this.objectUrlsByFileId.get(file.id) ?? URL.createObjectURL(blob);
    this.objectUrlsByFileId.set(file.id, url);
    return url;
  }

  async hashFile(
    file: LocalFile,
    { hmacKey, onProgress, signal }: HashOptions
  ): Promise<FileDigests> {
    const blob = await this.readBlob(file);
    const hash = sha256.create();
    const keyedHash = hmac.create(sha256, utf8ToBytes(hmacKey));
    for (let offset = 0; offset < blob.size; offset += HASH_CHUNK_BYTES) {
      if (signal?.aborted) throw new DeviceError("files", "cancelled");
      const chunk = new Uint8Array(
        await blob.slice(offset, offset + HASH_CHUNK_BYTES).arrayBuffer()
      );
      hash.update(chunk);
      keyedHash.update(chunk);
      onProgress?.((offset + chunk.length) / blob.size);
    }
    return {
      sha256: bytesToHex(hash.digest()),
      hmacSha256: bytesToHex(keyedHash.digest())
    };
  }

  async listFiles(): Promise<StoredFile[]> {
    const entries = await keyval.entries<string, File>(this.store);
    return entries.map(([id, { name, size, lastModified }]) => ({
      id,
      name,
      size,
      mime: UNKNOWN_MIME,
      modifiedAt: lastModified
    }));
  }

  private writeBlob({ id, name }: LocalFile, blob: Blob): Promise<void> {
    return runDeviceCall("files", () =>
      keyval.set(id, new File([blob], name), this.store)
    );
  }

  private revokeObjectUrl(fileId: string): void {
    const url = this.objectUrlsByFileId.get(fileId);
    if (url) URL.revokeObjectURL(url);
    this.objectUrlsByFileId.delete(fileId);
  }
}
