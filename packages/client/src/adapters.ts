import type { AxiosAdapter } from "axios";

/** Synchronous, encrypted storage. A write is durable when it returns. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A file in the app's private storage. The value is JSON and stays valid across restarts. */
export interface LocalFile {
  /** A UUID. It becomes the attachment's id when the file is uploaded. */
  id: string;
  name: string;
  size: number;
  mime: string;
}

export interface TransferOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Both values are lower-case hex. */
export interface FileDigests {
  sha256: string;
  hmacSha256: string;
}

export interface HashOptions extends TransferOptions {
  hmacKey: string;
}

export interface TransferRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
}

export interface HttpResponse {
  status: number;
  /** Empty for a successful download. */
  text: string;
}

/** Streams between private storage and the server. A transfer rejects only when no response arrives. */
export interface FileTransport {
  uploadFile(
    request: TransferRequest & { method: "POST" | "PUT" }
  ): Promise<HttpResponse>;
  /** Creates `request.file` only from a complete response with status 200. */
  downloadFile(request: TransferRequest): Promise<HttpResponse>;
  /** Computes both digests in one streaming pass, in constant memory. */
  hashFile(file: LocalFile, options: HashOptions): Promise<FileDigests>;
  hasFile(file: LocalFile): Promise<boolean>;
  /** Succeeds if the file does not exist. */
  deleteFile(file: LocalFile): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
}

export interface SocketHandle {
  send(text: string): void;
  close(): void;
}

export type SocketFactory = (
  url: string,
  listeners: SocketListeners
) => SocketHandle;

export interface ClientOptions {
  /** Without a trailing slash. It may include a path prefix. */
  serverUrl: string;
  deviceName: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  files: FileTransport;
  /** Defaults to the runtime's WebSocket. */
  openSocket?: SocketFactory;
  /** Defaults to the adapter that axios selects for the runtime. */
  httpAdapter?: AxiosAdapter;
}
