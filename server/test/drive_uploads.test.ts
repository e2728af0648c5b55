import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  computeUploadDigests,
  uploadToDrive
} from "@chancery/dev/server/drive_caller";
import { MAX_DRIVE_FILE_BYTES } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createFolder,
  getFlags,
  listChildNames,
  setGrant,
  updateItem,
  uploadFile
} from "@chancery/test/support/test_drive";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();
const ann = await server.createUser();
const bo = await server.createUser();

function initUpload(user, bytes: Buffer, fields = {}) {
  return user.call("initDriveUpload", {
    body: { name: "file.bin", ...computeUploadDigests(bytes), ...fields }
  });
}

function downloadFile(user, { id }) {
  return user.call("getDriveContent", { params: { id } });
}

async function listVersions(user, { id }) {
  return (await user.call("listDriveVersions", { params: { id }, query: {} }))
    .items;
}

test("an uploaded file downloads with the same bytes", async () => {
  const bytes = randomBytes(100_000);
  const file = await uploadFile(ann, undefined, "data.zip", bytes);
  assert.deepEqual(await downloadFile(ann, file), bytes);
  assert.deepEqual(
    [file.spaceType, file.ownerId, file.size, file.mime],
    ["personal", ann.id, 100_000, "application/zip"]
  );
});

test("an empty file can be uploaded", async () => {
  const file = await uploadFile(ann, undefined, "empty.bin", Buffer.alloc(0));
  assert.equal((await downloadFile(ann, file)).length, 0);
});

test("an instant copy takes no name, tag or grant from the first upload", async () => {
  const bytes = randomBytes(64);
  const reader = await server.createUser();
  const original = await uploadFile(ann, undefined, "secret.bin", bytes);
  await updateItem(ann, original, { tags: ["confidential"] });
  await setGrant(ann, original, reader, ["view"]);

  const { item } = await initUpload(bo, bytes, { name: "mine.bin" });
  assert.deepEqual(
    [item.name, item.tags, item.ownerId],
    ["mine.bin", [], bo.id]
  );
  assert.deepEqual(await getFlags(reader, item), []);
  assert.deepEqual(await downloadFile(bo, item), bytes);
});

test("a known hash with a wrong proof gets the same response as an unknown hash", async () => {
  const bytes = randomBytes(64);
  const fields = { id: randomUUID(), proof: "0".repeat(64) };
  const responseForUnknownHash = await initUpload(bo, bytes, fields);
  await uploadFile(ann, undefined, "known.bin", bytes);
  assert.deepEqual(await initUpload(bo, bytes, fields), responseForUnknownHash);
  assert.deepEqual(Object.keys(responseForUnknownHash), ["uploadUrl"]);
});

test("bytes that differ from the declared hash create no item", async () => {
  const folder = await createFolder(ann);
  const { uploadUrl } = await initUpload(ann, randomBytes(64), {
    parentId: folder.id
  });
  const response = await ann.sendRequest("PUT", uploadUrl, randomBytes(64));
  assert.equal((await response.json()).error.code, "drive_content_mismatch");
  assert.deepEqual(await listChildNames(ann, folder), []);
});

test("repeating either step of an upload creates one item", async () => {
  const folder = await createFolder(ann);
  const bytes = randomBytes(64);
  const fields = { id: randomUUID(), parentId: folder.id };
  const { uploadUrl } = await initUpload(ann, bytes, fields);
  const sendBytes = async () =>
    (await ann.sendRequest("PUT", uploadUrl, bytes)).json();

  const results = await Promise.all([sendBytes(), sendBytes()]);
  results.push(await sendBytes(), await initUpload(ann, bytes, fields));
  assert.equal(new Set(results.map(({ item }) => item.id)).size, 1);
  assert.deepEqual(await listChildNames(ann, folder), ["file.bin"]);
});

test("another user's upload id returns 409", async () => {
  const bytes = randomBytes(64);
  const id = randomUUID();
  await uploadToDrive(ann, { id, name: "file.bin" }, bytes);
  await assert.rejects(initUpload(bo, bytes, { id }), { code: "id_conflict" });
});

test("an upload URL stops working when upload is revoked", async () => {
  const folder = await createFolder(ann);
  await setGrant(ann, folder, bo, ["view", "upload"]);
  const bytes = randomBytes(64);
  const { uploadUrl } = await initUpload(bo, bytes, { parentId: folder.id });
  await setGrant(ann, folder, bo, ["view"]);
  assert.equal((await bo.sendRequest("PUT", uploadUrl, bytes)).status, 403);
});

test("a file above 2 GB is refused before any byte is sent", async () => {
  await assert.rejects(
    initUpload(ann, randomBytes(8), { size: MAX_DRIVE_FILE_BYTES + 1 }),
    { status: 413, code: "file_too_large" }
  );
});

test("parallel uploads of one name keep every file", async () => {
  const folder = await createFolder(ann);
  await Promise.all([1, 2, 3].map(() => uploadFile(ann, folder, "scan.pdf")));
  assert.deepEqual(await listChildNames(ann, folder), [
    "scan (1).pdf",
    "scan (2).pdf",
    "scan.pdf"
  ]);
});

test("names are stored and compared in NFC", async () => {
  const folder = await createFolder(ann);
  await uploadFile(ann, folder, "caf\u00E9.bin");
  const file = await uploadFile(ann, folder, "cafe\u0301.bin");
  assert.equal(file.name, "caf\u00E9 (1).bin");
});

test("a numbered name stays within the length limit", async () => {
  const folder = await createFolder(ann);
  const name = `${"𠮷".repeat(125)}a.bin`;
  await uploadFile(ann, folder, name);
  const file = await uploadFile(ann, folder, name);
  assert.equal(file.name, `${"𠮷".repeat(123)} (1).bin`);
});

test("restoring a version adds a version with the earlier content", async () => {
  const firstBytes = randomBytes(10);
  const file = await uploadFile(ann, undefined, "plan.bin", firstBytes);
  await uploadToDrive(
    ann,
    { name: "new.bin", replacedItemId: file.id },
    randomBytes(20)
  );
  const [, firstVersion] = await listVersions(ann, file);
  await ann.call("restoreDriveVersion", {
    params: { id: file.id, versionId: firstVersion.id }
  });

  const versions = await listVersions(ann, file);
  assert.deepEqual(
    versions.map(({ size }) => size),
    [10, 20, 10]
  );
  assert.deepEqual(await downloadFile(ann, file), firstBytes);
});

test("replacing a file needs edit", async () => {
  const file = await uploadFile(ann);
  await setGrant(ann, file, bo, ["view", "download", "upload"]);
  await assert.rejects(
    initUpload(bo, randomBytes(8), { replacedItemId: file.id }),
    { status: 403 }
  );
});

test("a version of another file type is refused", async () => {
  const file = await uploadFile(ann);
  await assert.rejects(
    initUpload(ann, randomBytes(8), { name: "a.zip", replacedItemId: file.id }),
    { code: "drive_version_type_differs" }
  );
});

test("downloading an earlier version needs edit", async () => {
  const file = await uploadFile(ann);
  await setGrant(ann, file, bo, ["view", "download"]);
  const [version] = await listVersions(bo, file);
  await assert.rejects(
    bo.call("getDriveVersionContent", {
      params: { id: file.id, versionId: version.id }
    }),
    { status: 403 }
  );
});

test("a version cannot be read through another file", async () => {
  const [version] = await listVersions(ann, await uploadFile(ann));
  const params = { id: (await uploadFile(bo)).id, versionId: version.id };
  await assert.rejects(bo.call("getDriveVersionContent", { params }), {
    status: 404
  });
});

test("an attachment made from a file keeps that version", async () => {
  const bytes = randomBytes(10);
  const { id } = await uploadFile(ann, undefined, "pinned.bin", bytes);
  const attachment = await ann.call("createAttachmentFromDrive", {
    params: { id }
  });
  await uploadToDrive(
    ann,
    { name: "new.bin", replacedItemId: id },
    randomBytes(20)
  );
  assert.deepEqual(
    await ann.call("getAttachmentContent", { params: attachment }),
    bytes
  );
});

test("attaching a file needs download", async () => {
  const file = await uploadFile(ann);
  await setGrant(ann, file, bo, ["view", "edit", "share"]);
  await assert.rejects(bo.call("createAttachmentFromDrive", { params: file }), {
    status: 403
  });
});

test("an attachment is saved to the drive without an upload", async () => {
  const { url, bytes } = await uploadTestFile(ann, "saved.bin");
  const file = await ann.call("saveAttachmentToDrive", {
    body: { attachmentUrl: url }
  });
  assert.deepEqual(await downloadFile(ann, file), bytes);
});

test("an unreadable attachment cannot be saved to the drive", async () => {
  const { url } = await uploadTestFile(ann);
  await assert.rejects(
    bo.call("saveAttachmentToDrive", { body: { attachmentUrl: url } }),
    { status: 404 }
  );
});
