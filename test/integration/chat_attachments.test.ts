import assert from "node:assert/strict";
import { test } from "node:test";
import { createId } from "@chancery/client";
import { MAX_ATTACHMENT_BYTES } from "@chancery/shared";
import { startChatClients } from "../support/chat_clients";
import { createRealTarget } from "../support/contract_targets";
import { startSuiteServer } from "../support/suite_server";
import { waitUntil } from "../support/wait_until";

const target = createRealTarget(await startSuiteServer());

function createLocalFile({ client }, name) {
  const file = {
    id: createId(),
    name,
    size: name.length,
    mime: "application/octet-stream"
  };
  client.device.files.bytesByFileId.set(file.id, Buffer.from(name));
  return file;
}

test("a file queued offline is uploaded after a restart", async context => {
  const [ann, bo] = await startChatClients(context, target);
  ann.setOnline(false);
  const id = ann.chat.sendMessage(ann.id, {
    kind: "file",
    file: createLocalFile(ann, "notes.txt")
  });
  await ann.restart();
  ann.setOnline(true);
  const response = await bo.user.sendRequest(
    "GET",
    (await bo.waitForMessage(id)).attachmentUrl
  );
  assert.equal(await response.text(), "notes.txt");
});

test("a minute of voice levels is reduced to its peaks", async context => {
  const [ann, bo] = await startChatClients(context, target);
  const levels = Array.from({ length: 600 }, (_value, index) =>
    index === 5 ? 0.987 : 0.1
  );
  const id = ann.chat.sendMessage(ann.id, {
    kind: "voice",
    file: createLocalFile(ann, "clip.m4a"),
    durationMs: 60_000,
    levels
  });
  assert.deepEqual((await bo.waitForMessage(id)).media.levels, [
    0.99,
    ...Array(59).fill(0.1)
  ]);
});

test("a recall deletes the cached video and its thumbnail", async context => {
  const [ann] = await startChatClients(context, target);
  const id = ann.chat.sendMessage(ann.id, {
    kind: "video",
    file: createLocalFile(ann, "site.mp4"),
    thumbnail: { file: createLocalFile(ann, "site.jpg") },
    width: 1280,
    height: 720,
    durationMs: 4000
  });
  await ann.waitForMessage(id);
  assert.equal(ann.client.device.files.bytesByFileId.size, 2);
  await ann.chat.recallMessage(id);
  await waitUntil(() => ann.client.device.files.bytesByFileId.size === 0);
});

test("a file that is too large is refused before it is queued", async context => {
  const [ann] = await startChatClients(context, target);
  const file = {
    ...createLocalFile(ann, "archive.zip"),
    size: MAX_ATTACHMENT_BYTES + 1
  };
  assert.throws(() => ann.chat.sendMessage(ann.id, { kind: "file", file }), {
    code: "attachment_too_large"
  });
  assert.deepEqual(ann.messages, []);
});

test("removal from a group deletes the files downloaded from it", async context => {
  const [ann, bo] = await startChatClients(context, target, 3);
  const file = createLocalFile(ann, "minutes.txt");
  const id = ann.chat.sendMessage(ann.id, { kind: "file", file });
  const { attachmentUrl } = await bo.waitForMessage(id);
  await bo.client.session.fileCache.fetchFile({ ...file, url: attachmentUrl });
  const unrelatedFile = createLocalFile(bo, "draft.txt");
  const { bytesByFileId } = bo.client.device.files;
  assert.ok(bytesByFileId.has(file.id));

  await ann.chat.removeGroupMember(ann.id, bo.userId);

  await waitUntil(() => !bytesByFileId.has(file.id));
  assert.deepEqual([...bytesByFileId.keys()], [unrelatedFile.id]);
});
