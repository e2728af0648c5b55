import assert from "node:assert/strict";
import { createHmac, randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import http from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { MAX_ATTACHMENT_BYTES } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  computeSha256,
  isBlobStored,
  uploadTestFile
} from "@chancery/test/support/test_files";
import { waitUntil } from "@chancery/test/support/wait_until";
import { runInTransaction } from "../src/db/database";
import { findProvenBlob } from "../src/service/files/blobs";

const server = await startSuiteServer();
const ann = await server.createUser();
const bo = await server.createUser();

function startUpload(headers = {}, id = randomUUID()) {
  return http.request(`${server.url}/attachments?name=a.bin&id=${id}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${ann.getAccessToken()}`, ...headers }
  });
}

async function countTemporaryFiles() {
  return (await readdir(join(server.context.settings.DATA_DIR, "tmp"))).length;
}

test("an upload is downloaded unchanged", async () => {
  const { id, bytes } = await uploadTestFile(
    ann,
    "a.bin",
    randomBytes(300_000)
  );
  assert.deepEqual(
    await ann.call("getAttachmentContent", { params: { id } }),
    bytes
  );
});

test("an empty file is stored", async () => {
  const { id } = await uploadTestFile(ann, "a.txt", Buffer.alloc(0));
  assert.equal(
    (await ann.call("getAttachmentContent", { params: { id } })).length,
    0
  );
});

test("metadata has the NFC name and the type of its extension", async () => {
  const { id, url } = await uploadTestFile(ann, "预算 cafe\u0301.PDF");
  assert.deepEqual(await ann.call("getAttachment", { params: { id } }), {
    id,
    url,
    name: "预算 caf\u00E9.PDF",
    size: 64,
    mime: "application/pdf"
  });
});

test("a name that is a path is refused", async () => {
  for (const name of ["../a.txt", "a\\b.txt", ".."]) {
    await assert.rejects(uploadTestFile(ann, name), {
      details: { fields: { name: "invalid_file_name" } }
    });
  }
});

test("a range request returns 206 with those bytes", async () => {
  const { url } = await uploadTestFile(ann, "a.txt", Buffer.from("0123456789"));
  const response = await ann.sendRequest("GET", url, undefined, {
    Range: "bytes=2-5"
  });
  assert.deepEqual([response.status, await response.text()], [206, "2345"]);
});

test("HTML and SVG are served as downloads of raw bytes", async () => {
  for (const name of ["page.html", "logo.svg"]) {
    const { url } = await uploadTestFile(ann, name);
    const { headers } = await ann.sendRequest("GET", url);
    assert.equal(headers.get("Content-Type"), "application/octet-stream");
    assert.match(headers.get("Content-Disposition"), /^attachment/);
  }
});

test("an unattached upload is hidden from everyone else", async () => {
  const { id } = await uploadTestFile(ann);
  for (const user of [bo, server.admin]) {
    await assert.rejects(
      user.call("getAttachmentContent", { params: { id } }),
      { status: 404 }
    );
  }
});

test("parallel uploads with one id give one attachment", async () => {
  const request = {
    query: { id: randomUUID(), name: "a.bin" },
    body: randomBytes(64)
  };
  const [first, second] = await Promise.all([
    ann.call("uploadAttachment", request),
    ann.call("uploadAttachment", request)
  ]);
  assert.equal(first.id, request.query.id);
  assert.deepEqual(second, first);
});

test("another user's id returns 409", async () => {
  const { id, name, bytes } = await uploadTestFile(ann);
  await assert.rejects(
    bo.call("uploadAttachment", { query: { id, name }, body: bytes }),
    { status: 409, code: "id_conflict" }
  );
});

test("other content under a used id is refused and not stored", async () => {
  const { id, name } = await uploadTestFile(ann);
  const body = randomBytes(64);
  await assert.rejects(
    ann.call("uploadAttachment", { query: { id, name }, body }),
    { status: 409 }
  );
  assert.equal(await isBlobStored(server, computeSha256(body)), false);
});

test("a declared size over the limit returns 413 before the body is sent", async () => {
  const request = startUpload({ "Content-Length": MAX_ATTACHMENT_BYTES + 1 });
  request.write("start");
  const [response] = await once(request, "response");
  const { error } = await json(response);
  request.destroy();
  assert.deepEqual(
    [response.statusCode, error.code, error.params],
    [413, "file_too_large", { megabytes: 100 }]
  );
});

test("a chunked body over the limit can be sent to its end and returns 413", async () => {
  const request = startUpload();
  const responsePromise = once(request, "response");
  const megabyte = Buffer.alloc(1024 * 1024);
  for (let index = 0; index < 130; index++) request.write(megabyte);
  await once(request.end(), "finish");
  const [response] = await responsePromise;
  assert.equal((await json(response)).error.code, "file_too_large");
  assert.equal(await countTemporaryFiles(), 0);
});

test("a broken upload leaves no file or record", async () => {
  const id = randomUUID();
  const request = startUpload({ "Content-Length": 1_000_000 }, id);
  request.write(randomBytes(1000));
  await waitUntil(countTemporaryFiles);
  await once(request.destroy(), "error");
  await waitUntil(async () => (await countTemporaryFiles()) === 0);
  await assert.rejects(ann.call("getAttachment", { params: { id } }), {
    status: 404
  });
});

test("a full disk returns 507 and leaves no file", async context => {
  context.mock.method(server.context.blobStore, "putFile", async () => {
    throw Object.assign(new Error("No space left"), { code: "ENOSPC" });
  });
  await assert.rejects(uploadTestFile(ann), {
    status: 507,
    code: "storage_full"
  });
  assert.equal(await countTemporaryFiles(), 0);
});

test("a blob is found by its hash only together with its proof", async () => {
  const { sha256, size, bytes } = await uploadTestFile(ann);
  const findBlob = (proof: string) =>
    runInTransaction(server.context.database, transaction =>
      findProvenBlob(transaction, { sha256, size, proof })
    );
  const proof = createHmac("sha256", "chancery-upload")
    .update(bytes)
    .digest("hex");
  assert.deepEqual(await findBlob(proof), { sha256, size });
  assert.equal(await findBlob(sha256), null);
});
