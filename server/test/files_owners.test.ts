import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { test } from "node:test";
import { getAttachmentUrl } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  isBlobStored,
  uploadTestFile
} from "@chancery/test/support/test_files";
import { waitUntil } from "@chancery/test/support/wait_until";
import { runInTransaction } from "../src/db/database";
import { selectAttachmentsByOwners } from "../src/repository/files/attachments";
import { insertUncommittedUpload } from "../src/repository/files/blobs";
import {
  attachFiles,
  deleteAttachments,
  replaceAttachments
} from "../src/service/files/attachment_owners";
import {
  deleteExpiredUploads,
  removeBlobIfUnreferenced
} from "../src/service/files/blob_removal";

const DAY_MS = 24 * 60 * 60 * 1000;
const server = await startSuiteServer();
const { context } = server;
const ann = await server.createUser();
const bo = await server.createUser();

/** All staff may read an avatar, so these tests need no other feature. */
function createOwner() {
  return { type: "avatar", id: randomUUID() };
}

function attachUrls(user, owner, urls, limits = {}) {
  return runInTransaction(context.database, transaction =>
    attachFiles(transaction, user, owner, urls, { field: "files", ...limits })
  );
}

function deleteOwner(owner) {
  return runInTransaction(context.database, transaction =>
    deleteAttachments(context, transaction, owner.type, [owner.id])
  );
}

async function listUrls(owner) {
  const records = await selectAttachmentsByOwners(
    context.database,
    owner.type,
    [owner.id]
  );
  return records.map(({ id }) => `/attachments/${id}`);
}

function downloadFile(user, { id }) {
  return user.call("getAttachmentContent", { params: { id } });
}

test("an own upload keeps its URL and takes its owner's readers", async () => {
  const file = await uploadTestFile(ann);
  const [attachment] = await attachUrls(ann, createOwner(), [file.url]);
  assert.equal(attachment.url, file.url);
  assert.deepEqual(await downloadFile(bo, file), file.bytes);
});

test("an unreadable file is refused exactly as an unknown one", async () => {
  const unattachedFile = await uploadTestFile(ann);
  const hiddenFile = await uploadTestFile(ann);
  await attachUrls(ann, { type: "message", id: randomUUID() }, [
    hiddenFile.url
  ]);
  for (const url of [
    unattachedFile.url,
    hiddenFile.url,
    getAttachmentUrl(randomUUID())
  ]) {
    await assert.rejects(attachUrls(bo, createOwner(), [url]), {
      status: 404,
      details: { fields: { files: "attachment_unavailable" } }
    });
  }
});

test("a copy outlives its source", async () => {
  const [file, sourceOwner] = [await uploadTestFile(ann), createOwner()];
  await attachUrls(ann, sourceOwner, [file.url]);
  const [copy] = await attachUrls(bo, createOwner(), [file.url]);
  await deleteOwner(sourceOwner);
  await removeBlobIfUnreferenced(context, file);
  await assert.rejects(downloadFile(ann, file), { status: 404 });
  assert.deepEqual(await downloadFile(bo, copy), file.bytes);
});

test("attaching the same URLs again changes nothing", async () => {
  const [ownFile, otherFile] = [
    await uploadTestFile(bo),
    await uploadTestFile(ann)
  ];
  await attachUrls(ann, createOwner(), [otherFile.url]);
  const [owner, urls] = [createOwner(), [ownFile.url, otherFile.url]];
  const attachments = await attachUrls(bo, owner, urls);
  assert.deepEqual(await attachUrls(bo, owner, urls), attachments);
  assert.equal((await listUrls(owner)).length, 2);
});

test("two owners racing for one upload each get a record", async () => {
  const file = await uploadTestFile(ann);
  const owners = [createOwner(), createOwner()];
  await Promise.all(owners.map(owner => attachUrls(ann, owner, [file.url])));
  const urls = await Promise.all(owners.map(listUrls));
  assert.equal(new Set(urls.flat()).size, 2);
});

for (const [limits, code] of [
  [{ maxBytes: 63 }, "attachment_too_large"],
  [{ kinds: ["image"] }, "attachment_wrong_kind"]
]) {
  test(`a file outside ${JSON.stringify(limits)} is refused`, async () => {
    const { url } = await uploadTestFile(ann);
    await assert.rejects(attachUrls(ann, createOwner(), [url], limits), {
      code
    });
  });
}

test("replacing keeps only the listed files, in their new order", async () => {
  const [removed, kept, added] = await Promise.all(
    [1, 2, 3].map(() => uploadTestFile(ann))
  );
  const owner = createOwner();
  await attachUrls(ann, owner, [removed.url, kept.url]);
  await runInTransaction(context.database, transaction =>
    replaceAttachments(
      context,
      transaction,
      ann,
      owner,
      [added.url, kept.url],
      { field: "files" }
    )
  );
  assert.deepEqual(await listUrls(owner), [added.url, kept.url]);
});

test("deleting the last reference removes the bytes", async () => {
  const [file, owner] = [await uploadTestFile(ann), createOwner()];
  await attachUrls(ann, owner, [file.url]);
  assert.equal(await isBlobStored(server, file.sha256), true);
  await deleteOwner(owner);
  await waitUntil(async () => !(await isBlobStored(server, file.sha256)));
});

test("an upload that races the removal of the same bytes stays readable", async () => {
  const bytes = randomBytes(64);
  let file = await uploadTestFile(ann, "a.bin", bytes);
  for (let iteration = 0; iteration < 25; iteration++) {
    const owner = createOwner();
    await attachUrls(ann, owner, [file.url]);
    [file] = await Promise.all([
      uploadTestFile(ann, "a.bin", bytes),
      deleteOwner(owner)
    ]);
    assert.deepEqual(await downloadFile(ann, file), bytes);
  }
});

test("only unattached uploads expire, after 7 days", async () => {
  server.clock.advanceTime(0);
  const [unattached, attached] = [
    await uploadTestFile(ann),
    await uploadTestFile(ann)
  ];
  await attachUrls(ann, createOwner(), [attached.url]);
  server.clock.advanceTime(7 * DAY_MS - 1);
  await deleteExpiredUploads(context);
  assert.deepEqual(await downloadFile(ann, unattached), unattached.bytes);

  server.clock.advanceTime(1);
  await deleteExpiredUploads(context);
  await assert.rejects(downloadFile(ann, unattached), { status: 404 });
  assert.deepEqual(await downloadFile(ann, attached), attached.bytes);
});

test("bytes stored just before a crash are removed", async () => {
  const { sha256 } = await uploadTestFile(ann);
  await context.database.none(
    "DELETE FROM attachments WHERE sha256 = $1; DELETE FROM blobs WHERE sha256 = $1",
    [sha256]
  );
  await insertUncommittedUpload(context.database, {
    id: randomUUID(),
    sha256,
    createdAt: server.clock.now()
  });
  server.clock.advanceTime(DAY_MS);
  await deleteExpiredUploads(context);
  assert.equal(await isBlobStored(server, sha256), false);
});
