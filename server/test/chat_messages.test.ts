import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { getUnreadRanges, messageSchema } from "@chancery/shared";
import {
  connectChatUser,
  createChatUser,
  createTestChat
} from "@chancery/test/support/test_chat";
import { uploadTestFile } from "@chancery/test/support/test_files";
import { waitUntil } from "@chancery/test/support/wait_until";

const server = await startSuiteServer();

test("a message reaches the recipient without readBy", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const ack = await ann.chat.sendMessage(id, "hello");
  assert.deepEqual(await bo.socket.takeFrame("message.send"), {
    ...ack,
    senderId: ann.id,
    kind: "text",
    body: "hello",
    state: "sent",
    revision: 0
  });
});

test("a message reaches the sender's other device but not the sending socket", async () => {
  const [id, ann] = await createTestChat(server);
  const tablet = await connectChatUser(await server.signInUser(ann.id));
  await ann.chat.sendMessage(id, "hello");
  assert.deepEqual((await tablet.socket.takeFrame("message.send")).readBy, []);
  assert.deepEqual(
    ann.socket.frames.map(frame => frame.type),
    ["message.ack"]
  );
});

for (const kind of ["text", "card"]) {
  const createContent = user => ({
    id: randomUUID(),
    kind,
    ...(kind === "text" ? { body: "hello" } : { cardUserId: user.id })
  });

  test(`a repeated ${kind} id gets the same ack and is stored once`, async () => {
    const [id, ann, bo] = await createTestChat(server);
    const content = createContent(ann);
    const ack = await ann.chat.sendMessage(id, content);
    assert.deepEqual(await ann.chat.sendMessage(id, content), ack);
    assert.equal((await bo.listMessages(id)).length, 1);
  });

  test(`another user's ${kind} id returns 409`, async () => {
    const [id, ann, bo] = await createTestChat(server);
    const content = createContent(ann);
    await ann.chat.sendMessage(id, content);
    await assert.rejects(bo.chat.sendMessage(id, content), {
      status: 409,
      code: "id_conflict"
    });
  });

  test(`a non-member's ${kind} returns 404`, async () => {
    const [id] = await createTestChat(server);
    const outsider = await createChatUser(server);
    await assert.rejects(
      outsider.chat.sendMessage(id, createContent(outsider)),
      { status: 404 }
    );
  });
}

test("a burst of texts, cards and repeats is stored in order, once each, without gaps", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const inputs = Array.from({ length: 100 }, (_value, index) => ({
    id: randomUUID(),
    conversationId: id,
    ...(index % 20 === 7
      ? { kind: "card", cardUserId: bo.id }
      : { kind: "text", body: `m${index}` })
  }));
  for (const input of inputs) {
    ann.socket.sendFrame("message.send", input);
    ann.socket.sendFrame("message.send", input);
  }
  await waitUntil(
    () =>
      ann.socket.frames.filter(frame => frame.type === "message.ack").length ===
      200
  );
  assert.deepEqual(
    (await bo.listMessages(id, { limit: 200 })).map(message => [
      message.seq,
      message.id
    ]),
    inputs.map((input, index) => [index + 1, input.id])
  );
});

test("a mention is flagged until it is read", async () => {
  const [id, ann, bo] = await createTestChat(server, 3);
  const ack = await ann.chat.sendMessage(id, {
    body: "@Bo please check",
    mentionIds: [bo.id]
  });
  assert.deepEqual((await bo.getSummary(id)).mentionRanges, [
    [ack.seq, ack.seq + 1]
  ]);
  await bo.chat.markRead(id, [ack.id]);
  assert.deepEqual((await bo.getSummary(id)).mentionRanges, []);
});

test("system lines and own messages count towards no badge", async () => {
  const [id, ann] = await createTestChat(server, 3);
  await ann.chat.sendMessage(id, "hello");
  assert.deepEqual(getUnreadRanges(await ann.getSummary(id)), []);
});

test("a quote is hidden from a member who joined after its source", async () => {
  const [id, ann, bo] = await createTestChat(server, 3);
  const source = await ann.chat.sendMessage(id, "confidential");
  const newMember = await createChatUser(server);
  await ann.addMember(id, newMember);
  const reply = await bo.chat.sendMessage(id, {
    body: "agreed",
    replyToId: source.id
  });
  await newMember.socket.flushFrames();

  assert.equal((await ann.getMessage(reply)).quote.text, "confidential");
  assert.deepEqual((await newMember.getMessage(reply)).quote, {
    status: "hidden"
  });
  assert.deepEqual(newMember.socket.frames.at(-1).data.quote, {
    status: "hidden"
  });
});

test("a reply cannot quote another conversation", async () => {
  const [privateId, ann] = await createTestChat(server);
  const [groupId, owner] = await createTestChat(server, 3);
  await owner.addMember(groupId, ann);
  const source = await ann.chat.sendMessage(privateId, "confidential");
  await assert.rejects(
    ann.chat.sendMessage(groupId, { body: "look", replyToId: source.id }),
    { status: 404 }
  );
});

test("a video's file and thumbnail are readable by members only", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const video = await uploadTestFile(ann, "site.mp4");
  const thumbnail = await uploadTestFile(ann, "site.jpg");
  await ann.chat.sendMessage(id, {
    kind: "file",
    attachmentUrl: video.url,
    media: { thumbnailUrl: thumbnail.url }
  });
  for (const { url } of [video, thumbnail]) {
    assert.equal((await bo.sendRequest("GET", url)).status, 200);
    assert.equal((await server.admin.sendRequest("GET", url)).status, 404);
  }
});

test("media takes its name and size from the upload", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const { url, name, size, mime } = await uploadTestFile(ann, "clip.m4a");
  const media = { durationMs: 1200, levels: [0.1, 0.9] };
  const ack = await ann.chat.sendMessage(id, {
    kind: "voice",
    attachmentUrl: url,
    media: { ...media, name: "other", size: 1 }
  });
  assert.deepEqual(messageSchema.parse(await bo.getMessage(ack)).media, {
    ...media,
    name,
    size,
    mime
  });
});

test("another user's upload cannot be attached", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const { url } = await uploadTestFile(bo);
  await assert.rejects(
    ann.chat.sendMessage(id, { kind: "file", attachmentUrl: url }),
    { code: "attachment_unavailable" }
  );
});

test("a message that the sender may not see cannot be forwarded", async () => {
  const [privateId, ann] = await createTestChat(server);
  const [id, outsider] = await createTestChat(server);
  const source = await ann.chat.sendMessage(privateId, "confidential");
  await assert.rejects(
    outsider.chat.sendMessage(id, { body: "x", forwardedFromId: source.id }),
    { status: 404 }
  );
});
