import { createPrivateFile, readPrivateFile } from "./support/native-device";
import { readdirSync, writeFileSync } from "node:fs";
import { TEMPORARY_DIRECTORY } from "../../src/platform/native/file-system";
import { TRANSFER_IDLE_TIMEOUT_MS } from "../../src/platform/native/file-transfer";
import { privateFiles } from "../../src/platform/native/private-files";
import { blobUtilMock } from "./support/blob-util-mock";

const file = { id: "file-id", name: "report.pdf", size: 100, mime: "" };
const request = {
  method: "PUT" as const,
  url: "https://chancery.example/file",
  headers: {},
  file
};

/** Without a `response`, the transfer stays pending until it is cancelled. */
function mockTransfer(response?: {
  status: number;
  body: string;
  headers?: object;
}) {
  const transfer = {
    fetch: jest.fn(),
    reportProgress: (_sent: number, _total: number) => {}
  };
  blobUtilMock.config.mockImplementation(({ path }) => {
    let cancel;
    const task = new Promise((resolve, reject) => {
      cancel = () => reject(new Error("canceled"));
      if (!response) return;
      if (path) writeFileSync(path, response.body);
      resolve({ info: () => response, text: () => response.body });
    });
    const progress = listener => {
      transfer.reportProgress = listener;
      return task;
    };
    transfer.fetch.mockReturnValue(
      Object.assign(task, { cancel, progress, uploadProgress: progress })
    );
    return transfer;
  });
  return transfer;
}

afterEach(() => jest.useRealTimers());

test("an upload returns the server's refusal", async () => {
  mockTransfer({ status: 413, body: "{}" });
  expect(await privateFiles.uploadFile(request)).toEqual({
    status: 413,
    text: "{}"
  });
});

test("an upload streams from the file's path", async () => {
  const transfer = mockTransfer({ status: 200, body: "{}" });
  await privateFiles.uploadFile(request);
  const [, , headers, body] = transfer.fetch.mock.calls[0];
  expect(headers["Transfer-Encoding"]).toBe("chunked");
  expect(body).toMatch(/^ReactNativeBlobUtil-file:.*\/file-id\.pdf$/);
});

test("progress uses the file's size when the total is unknown", async () => {
  const transfer = mockTransfer({ status: 200, body: "{}" });
  const onProgress = jest.fn();
  const upload = privateFiles.uploadFile({ ...request, onProgress });
  transfer.reportProgress(25, -1);
  await upload;
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("an abort cancels the transfer", async () => {
  mockTransfer();
  const controller = new AbortController();
  const upload = privateFiles.uploadFile({
    ...request,
    signal: controller.signal
  });
  controller.abort();
  await expect(upload).rejects.toThrow("canceled");
});

test("a stalled transfer is cancelled", async () => {
  jest.useFakeTimers();
  mockTransfer();
  const upload = privateFiles.uploadFile(request);
  jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS);
  await expect(upload).rejects.toThrow("canceled");
});

test("a download replaces an earlier copy", async () => {
  const storedFile = await createPrivateFile();
  mockTransfer({
    status: 200,
    body: "new",
    headers: { "content-length": "3" }
  });
  await privateFiles.downloadFile({ ...request, file: storedFile });
  expect(readPrivateFile(storedFile)).toBe("new");
});

test("a refused download returns the body and stores nothing", async () => {
  mockTransfer({ status: 403, body: "无权限" });
  expect(await privateFiles.downloadFile(request)).toEqual({
    status: 403,
    text: "无权限"
  });
  expect(await privateFiles.hasFile(file)).toBe(false);
});

test("a truncated download leaves no file", async () => {
  mockTransfer({
    status: 200,
    body: "part",
    headers: { "Content-Length": "100" }
  });
  await expect(privateFiles.downloadFile(request)).rejects.toThrow("4 of 100");
  expect(await privateFiles.listFiles()).toEqual([]);
  expect(readdirSync(TEMPORARY_DIRECTORY)).toEqual([]);
});
