import { createHash, createHmac } from "node:crypto";
import type {
  FileTransport,
  HashOptions,
  KeyValueStorage,
  LocalFile,
  NetworkMonitor,
  Tokens,
  TokenStorage,
  TransferRequest
} from "@chancery/client";

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  getString(key: string) {
    return this.values.get(key);
  }

  set(key: string, value: string) {
    this.values.set(key, value);
  }

  remove(key: string) {
    this.values.delete(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }
}

export class MemoryTokenStorage implements TokenStorage {
  tokens: Tokens | null = null;

  async loadTokens() {
    return this.tokens;
  }

  async saveTokens(tokens: Tokens) {
    this.tokens = tokens;
  }

  async clearTokens() {
    this.tokens = null;
  }
}

export class ManualNetwork implements NetworkMonitor {
  private online = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline() {
    return this.online;
  }

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.online = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

export class MemoryFileTransport implements FileTransport {
  readonly bytesByFileId = new Map<string, Uint8Array<ArrayBuffer>>();

  async uploadFile({
    url,
    method,
    headers,
    file,
    signal
  }: TransferRequest & { method: string }) {
    const response = await fetch(url, {
      method,
      signal,
      headers: { ...headers, "Content-Type": "application/octet-stream" },
      body: this.bytesByFileId.get(file.id)
    });
    return { status: response.status, text: await response.text() };
  }

  async downloadFile({ url, headers, file, signal }: TransferRequest) {
    const response = await fetch(url, { headers, signal });
    if (response.status !== 200) {
      return { status: response.status, text: await response.text() };
    }
    this.bytesByFileId.set(
      file.id,
      new Uint8Array(await response.arrayBuffer())
    );
    return { status: 200, text: "" };
  }

  async hashFile(file: LocalFile, { hmacKey, onProgress }: HashOptions) {
    const bytes = this.bytesByFileId.get(file.id);
    if (!bytes) throw new Error(`File ${file.id} does not exist`);
    onProgress?.(1);
    return {
      sha256: createHash("sha256").update(bytes).digest("hex"),
      hmacSha256: createHmac("sha256", hmacKey).update(bytes).digest("hex")
    };
  }

  async hasFile(file: LocalFile) {
    return this.bytesByFileId.has(file.id);
  }

  async deleteFile(file: LocalFile) {
    this.bytesByFileId.delete(file.id);
  }

  async deleteAllFiles() {
    this.bytesByFileId.clear();
  }
}

/** A phone's persistent state. A second client on the same device simulates a restart. */
export function createMemoryDevice() {
  return {
    deviceName: "Test phone",
    storage: new MemoryStorage(),
    tokenStorage: new MemoryTokenStorage(),
    network: new ManualNetwork(),
    files: new MemoryFileTransport()
  };
}
