import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { getUnreadRanges } from "@chancery/shared";
import {
  connectChatUser,
  createChatUser,
  createTestChat
} from "@chancery/test/support/test_chat";
import { waitUntil } from "@chancery/test/support/wait_until";

const server = await startSuiteServer();

async function sendMessageWithFourOfNineReaders() {
  const [id, sender, ...recipients] = await createTestChat(server, 10);
  const message = await sender.chat.sendMessage(id, "hello");
  await Promise.all(
    recipients.slice(0, 4).map(reader => reader.chat.markRead(id, [message.id]))
  );
  const getReadRatio = async () => {
    const { readBy, recipientCount } = await sender.getMessage(message);
    return `${readBy.length}/${recipientCount}`;
  };
  return { id, sender, recipients, message, getReadRatio };
}

test("ten members and four readers make 4/9 and 5 unread", async () => {
  const { sender, recipients, message, getReadRatio } =
    await sendMessageWithFourOfNineReaders();
  const { items } = await sender.call("listMessageRecipients", {
    params: { id: message.id }
  });
  assert.equal(await getReadRatio(), "4/9");
  assert.deepEqual(
    items
      .filter(item => !item.hasRead)
      .map(item => item.id)
      .sort(),
    recipients
      .slice(4)
      .map(user => user.id)
      .sort()
  );
});

test("a new member does not change older counts", async () => {
  const { id, sender, message, getReadRatio } =
    await sendMessageWithFourOfNineReaders();
  const newMember = await createChatUser(server);
  await sender.addMember(id, newMember);
  await assert.rejects(newMember.chat.markRead(id, [message.id]), {
    status: 404
  });
  assert.equal(await getReadRatio(), "4/9");
});

test("a reader who leaves does not change older counts", async () => {
  const { id, sender, recipients, getReadRatio } =
    await sendMessageWithFourOfNineReaders();
  await sender.removeMember(id, recipients[0]);
  assert.equal(await getReadRatio(), "4/9");
});

test("only the sender learns who has read a message", async () => {
  const [id, ann, bo, cy] = await createTestChat(server, 3);
  const message = await ann.chat.sendMessage(id, "hello");
  await bo.chat.markRead(id, [message.id]);
  await cy.socket.flushFrames();
  assert.deepEqual(
    cy.socket.frames.map(frame => frame.type),
    ["message.send"]
  );
  assert.equal((await cy.getMessage(message)).readBy, undefined);
  await assert.rejects(
    cy.call("listMessageRecipients", { params: { id: message.id } }),
    { status: 403 }
  );
});

test("each sender is notified only about their own messages", async () => {
  const [id, ann, bo, cy] = await createTestChat(server, 3);
  const annMessage = await ann.chat.sendMessage(id, "one");
  const boMessage = await bo.chat.sendMessage(id, "two");
  await cy.chat.markRead(id, [annMessage.id, boMessage.id]);
  assert.deepEqual(await ann.socket.takeFrame("message.read"), {
    conversationId: id,
    userId: cy.id,
    messageIds: [annMessage.id],
    seqs: [annMessage.seq],
    receiptRevision: 1
  });
});

test("a read reaches the reader's other device", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const tablet = await connectChatUser(await server.signInUser(bo.id));
  const message = await ann.chat.sendMessage(id, "hello");
  await bo.chat.markRead(id, [message.id]);
  assert.deepEqual((await tablet.socket.takeFrame("message.read")).messageIds, [
    message.id
  ]);
});

test("a skipped message stays unread when a later one is read", async () => {
  const [id, ann, bo] = await createTestChat(server);
  await ann.chat.sendMessage(id, "one");
  await bo.chat.markRead(id, [(await ann.chat.sendMessage(id, "two")).id]);
  assert.deepEqual(
    (await ann.listMessages(id)).map(message => message.readBy),
    [[], [bo.id]]
  );
});

test("repeated and concurrent reads yield one receipt each, with consecutive revisions", async () => {
  const [id, ann, ...readers] = await createTestChat(server, 4);
  const message = await ann.chat.sendMessage(id, "hello");
  for (const { socket } of [...readers, ...readers]) {
    socket.sendFrame("message.read", {
      conversationId: id,
      messageIds: [message.id, message.id]
    });
  }
  await Promise.all(
    readers.map(reader => reader.chat.markRead(id, [message.id]))
  );
  await waitUntil(() => ann.socket.frames.length >= 4);
  assert.deepEqual(
    ann.socket.frames.slice(1).map(frame => frame.data.receiptRevision),
    [1, 2, 3]
  );
});

test("clearing the badge sends no receipt", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const message = await ann.chat.sendMessage(id, "hello");
  const state = await bo.call("updateConversationSettings", {
    params: { id },
    body: { badgeClearedSeq: message.seq }
  });
  assert.deepEqual(getUnreadRanges(state), []);
  assert.deepEqual((await ann.getMessage(message)).readBy, []);
});
