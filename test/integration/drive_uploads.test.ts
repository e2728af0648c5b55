import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { test } from "node:test";
import { createMemoryDevice } from "../support/memory_device";
import { startSuiteServer } from "../support/suite_server";
import { createTestClient, getUserSession } from "../support/test_client";
import {
  createFolder,
  listChildNames,
  trashItem,
  uploadFile
} from "../support/test_drive";
import { waitUntil } from "../support/wait_until";

const server = await startSuiteServer();

async function startPhone(context) {
  const user = await server.createUser();
  const folder = await createFolder(user);
  const device = createMemoryDevice();
  let manager = createTestClient(server.url, device);
  context.after(() => manager.stopSession());
  await manager.signIn({ login: user.workId, password: user.password });
  const getSession = () => getUserSession(manager);
  const listQueueItems = () => getSession().sendQueue.store.getState().items;

  return {
    user,
    folder,
    device,
    getSession,
    listQueueItems,
    waitUntilSent: () => waitUntil(() => listQueueItems().length === 0),
    enqueueFile(bytes = randomBytes(64)) {
      const file = {
        id: randomUUID(),
        name: "report.bin",
        mime: "",
        size: bytes.length
      };
      device.files.bytesByFileId.set(file.id, new Uint8Array(bytes));
      getSession().driveUploads.enqueueUpload(file, { parentId: folder.id });
      return file;
    },
    async restartApp() {
      manager.stopSession();
      manager = createTestClient(server.url, device);
      await manager.restoreSession();
    }
  };
}

test("an upload queued offline is sent after a restart", async context => {
  const phone = await startPhone(context);
  phone.device.network.setOnline(false);
  phone.enqueueFile();
  await phone.restartApp();
  phone.device.network.setOnline(true);
  await phone.waitUntilSent();
  assert.deepEqual(await listChildNames(phone.user, phone.folder), [
    "report.bin"
  ]);
  assert.equal(phone.device.files.bytesByFileId.size, 0);
});

async function retryAfterLostResponse(context) {
  const phone = await startPhone(context);
  const { files } = phone.device;
  const sendFile = files.uploadFile.bind(files);
  let isResponseLost = false;
  context.mock.method(files, "uploadFile", async request => {
    await sendFile(request);
    isResponseLost = true;
    throw new Error("Connection reset");
  });
  phone.enqueueFile();
  await waitUntil(() => isResponseLost);
  await phone.restartApp();
  await phone.waitUntilSent();
  return phone;
}

test("a retry after a lost response creates no second item", async context => {
  const phone = await retryAfterLostResponse(context);
  assert.deepEqual(await listChildNames(phone.user, phone.folder), [
    "report.bin"
  ]);
});

test("a retry after the bytes arrived is not reported as instant", async context => {
  const phone = await retryAfterLostResponse(context);
  assert.deepEqual(
    Object.values(phone.getSession().driveUploads.instantStore.getState()),
    [false]
  );
});

test("stored content is uploaded without a transfer", async context => {
  const bytes = randomBytes(64);
  await uploadFile(server.admin, undefined, "first.bin", bytes);
  const phone = await startPhone(context);
  const transfer = context.mock.method(phone.device.files, "uploadFile");
  phone.enqueueFile(bytes);
  await phone.waitUntilSent();
  assert.equal(transfer.mock.callCount(), 0);
  assert.deepEqual(
    Object.values(phone.getSession().driveUploads.instantStore.getState()),
    [true]
  );
});

test("a refused upload keeps its file, and a resend succeeds", async context => {
  const phone = await startPhone(context);
  await trashItem(phone.user, phone.folder);
  const file = phone.enqueueFile();
  const failure = await waitUntil(() => phone.listQueueItems()[0].failure);
  assert.equal(failure.code, "not_found");

  await phone.user.call("restoreDriveItem", { params: phone.folder });
  phone.getSession().sendQueue.resendItem(file.id);
  await phone.waitUntilSent();
  assert.deepEqual(await listChildNames(phone.user, phone.folder), [
    "report.bin"
  ]);
});

test("an upload cancelled while hashing creates no item", async context => {
  const phone = await startPhone(context);
  phone.getSession().driveUploads.cancelUpload(phone.enqueueFile().id);
  // The next upload starts only after the cancelled attempt has settled.
  phone.enqueueFile();
  await phone.waitUntilSent();
  assert.deepEqual(await listChildNames(phone.user, phone.folder), [
    "report.bin"
  ]);
  assert.equal(phone.device.files.bytesByFileId.size, 0);
});

test("discarding a queued upload deletes its local copy", async context => {
  const phone = await startPhone(context);
  phone.device.network.setOnline(false);
  phone.getSession().sendQueue.discardItem(phone.enqueueFile().id);
  assert.equal(phone.device.files.bytesByFileId.size, 0);
});
