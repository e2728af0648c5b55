import type { HttpResponse, TransferRequest } from "@chancery/client";
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise
} from "react-native-blob-util";
import { DeviceError } from "../device-error";
import { UNKNOWN_MIME } from "../files";
import { getFilePath, importFile, runWithTemporaryPath } from "./file-system";

export const TRANSFER_IDLE_TIMEOUT_MS = 120_000;

// A redirect would carry the access token to another host.
const REQUEST_CONFIG = {
  followRedirect: false,
  timeout: TRANSFER_IDLE_TIMEOUT_MS
};

async function runTransfer(
  { file, onProgress, signal }: TransferRequest,
  progressEvent: "progress" | "uploadProgress",
  startTask: () => StatefulPromise<FetchBlobResponse>
): Promise<FetchBlobResponse> {
  if (signal?.aborted) throw new DeviceError("files", "cancelled");
  const task = startTask();
  const cancelTask = (): void => void task.cancel();
  // The library sets no read timeout on Android downloads, so a stalled one would never end.
  let idleTimer = setTimeout(cancelTask, TRANSFER_IDLE_TIMEOUT_MS);

  function reportProgress(byteCount: number, reportedTotal: number): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelTask, TRANSFER_IDLE_TIMEOUT_MS);
    const totalBytes = reportedTotal > 0 ? reportedTotal : file.size;
    if (totalBytes > 0) onProgress?.(Math.min(1, byteCount / totalBytes));
  }

  signal?.addEventListener("abort", cancelTask);
  try {
    return await task[progressEvent](reportProgress);
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener("abort", cancelTask);
  }
}

export async function uploadFile(
  request: TransferRequest & { method: "POST" | "PUT" }
): Promise<HttpResponse> {
  const headers = {
    ...request.headers,
    "Content-Type": UNKNOWN_MIME,
    // Without it, iOS reads the whole file into memory.
    "Transfer-Encoding": "chunked"
  };
  const body = BlobUtil.wrap(getFilePath(request.file));
  const response = await runTransfer(request, "uploadProgress", () =>
    BlobUtil.config(REQUEST_CONFIG).fetch(
      request.method,
      request.url,
      headers,
      body
    )
  );
  return {
    status: response.info().status,
    text: String(await response.text())
  };
}

/** iOS ignores write errors, so on a full disk a download succeeds with a short file. */
async function verifyDownloadSize(
  response: FetchBlobResponse,
  path: string
): Promise<void> {
  const headers = new Headers(
    response.info().headers as Record<string, string>
  );
  const contentLength = headers.get("Content-Length");
  if (contentLength === null || headers.has("Content-Encoding")) return;
  const { size } = await BlobUtil.fs.stat(path);
  if (size !== Number(contentLength)) {
    throw new Error(`Downloaded ${size} of ${contentLength} bytes`);
  }
}

export function downloadFile(request: TransferRequest): Promise<HttpResponse> {
  const { url, headers, file } = request;
  return runWithTemporaryPath(async path => {
    const response = await runTransfer(request, "progress", () =>
      BlobUtil.config({ ...REQUEST_CONFIG, path }).fetch("GET", url, headers)
    );
    const { status } = response.info();
    if (status !== 200) {
      return { status, text: String(await BlobUtil.fs.readFile(path, "utf8")) };
    }
    await verifyDownloadSize(response, path);
    await importFile(path, file);
    return { status, text: "" };
  });
}
