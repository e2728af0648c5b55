import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { test, type TestContext } from "node:test";
import { enqueueRequest } from "@chancery/client";
import { generatePicture } from "@chancery/dev/sample/documents/picture";
import { createMemoryDevice } from "../support/memory_device";
import { startSuiteServer } from "../support/suite_server";
import { createTestClient, getUserSession } from "../support/test_client";
import { uploadTestFile } from "../support/test_files";
import { waitUntil } from "../support/wait_until";

const server = await startSuiteServer();
const user = await server.createUser();
const picture = await generatePicture();

async function openSession(context: TestContext) {
  const device = createMemoryDevice();
  const manager = createTestClient(server.url, device);
  context.after(() => manager.stopSession());
  await manager.signIn({ login: user.workId, password: user.password });

  const localFile = {
    id: randomUUID(),
    name: "a.jpg",
    size: picture.length,
    mime: "image/jpeg"
  };
  device.files.bytesByFileId.set(localFile.id, picture);
  return {
    session: getUserSession(manager),
    localFile,
    bytesByFileId: device.files.bytesByFileId,
    uploadMock: context.mock.method(device.files, "uploadFile").mock,
    downloadMock: context.mock.method(device.files, "downloadFile").mock
  };
}

test("concurrent and later fetches of a file share one download", async context => {
  const { session, bytesByFileId, downloadMock } = await openSession(context);
  const file = await uploadTestFile(user);
  await Promise.all([1, 2, 3].map(() => session.fileCache.fetchFile(file)));
  await session.fileCache.fetchFile(file);
  assert.ok(file.bytes.equals(bytesByFileId.get(file.id)));
  assert.equal(downloadMock.callCount(), 1);
});

test("the sender's own copy replaces a thumbnail", async context => {
  const { session, localFile, downloadMock } = await openSession(context);
  assert.deepEqual(
    await session.fileCache.fetchThumbnail(localFile, "small"),
    localFile
  );
  assert.equal(downloadMock.callCount(), 0);
});

test("eviction removes thumbnails and a download in progress", async context => {
  const { session, localFile, bytesByFileId } = await openSession(context);
  const file = await uploadTestFile(user, "a.jpg", picture);
  await session.fileCache.fetchThumbnail(file, "large");
  await Promise.allSettled([
    session.fileCache.fetchFile(file),
    session.fileCache.evictAttachment(file)
  ]);
  assert.deepEqual([...bytesByFileId.keys()], [localFile.id]);
});

test("the send queue joins a form's upload instead of repeating it", async context => {
  const { session, localFile, uploadMock } = await openSession(context);
  void session.uploads.uploadFiles([localFile]);
  enqueueRequest(session.sendQueue, {
    id: randomUUID(),
    route: "getAttachment",
    input: { params: { id: localFile.id } },
    files: [localFile]
  });
  await waitUntil(() => session.sendQueue.store.getState().items.length === 0);
  assert.equal(uploadMock.callCount(), 1);
});

test("a draft's upload that may have expired is repeated", async context => {
  const { session, localFile, uploadMock } = await openSession(context);
  session.uploads.store.setState({
    [localFile.id]: { status: "uploaded", uploadedAt: 0 }
  });
  await session.uploads.uploadFiles([localFile]);
  assert.equal(uploadMock.callCount(), 1);
});

test("a base64 download has every byte", async context => {
  const { session } = await openSession(context);
  const { url, bytes } = await uploadTestFile(
    user,
    "a.bin",
    randomBytes(200_001)
  );
  assert.equal(await session.api.downloadBase64(url), bytes.toString("base64"));
});

test("a refused base64 download has the server's reason", async context => {
  const { session } = await openSession(context);
  const { url } = await uploadTestFile(user);
  await assert.rejects(session.api.downloadBase64(`${url}/pages/1`), {
    code: "preview_unsupported"
  });
});
