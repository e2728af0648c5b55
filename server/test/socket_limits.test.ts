import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_MESSAGE_LENGTH, SocketCloseCode } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createChatUser,
  createTestChat
} from "@chancery/test/support/test_chat";
import { openTestSocket } from "@chancery/test/support/test_socket";
import { waitUntil } from "@chancery/test/support/wait_until";

const LONGEST_TEXT = "。".repeat(MAX_MESSAGE_LENGTH);
const LONGEST_PING = Buffer.alloc(125);

const server = await startSuiteServer();
// Opened first, so that its timeout elapses while the other tests run.
const silentSocket = await openTestSocket(server.url);

function isConnected({ id }) {
  return server.context.hub
    .listLocalSessions()
    .some(({ userId }) => userId === id);
}

/** Returns the ack of the last message. */
async function sendUntilDisconnected(conversationId, sender, reader) {
  reader.socket.socket.pause();
  return waitUntil(async () => {
    const acks = await Promise.all(
      Array.from({ length: 8 }, () =>
        sender.chat.sendMessage(conversationId, LONGEST_TEXT)
      )
    );
    return !isConnected(reader) && acks.at(-1);
  });
}

test("a reader that stalls is disconnected and finds the newest message in the history", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const lastAck = await sendUntilDisconnected(id, ann, bo);
  bo.socket.socket.terminate();
  assert.equal((await bo.listMessages(id, { limit: 1 }))[0].id, lastAck.id);
});

test("a peer that pings without reading the pongs is disconnected", async () => {
  const user = await createChatUser(server);
  const { socket } = user.socket;
  socket.pause();
  await waitUntil(() => {
    for (let count = 0; count < 2000; count++) socket.ping(LONGEST_PING);
    return !isConnected(user);
  });
  socket.terminate();
});

test("chat continues while requests hold every pooled connection", async context => {
  const [id, ann, bo] = await createTestChat(server);
  const pool = server.context.database.$pool;
  const connections = await Promise.all(
    Array.from({ length: pool.options.max }, () => pool.connect())
  );
  context.after(() => connections.forEach(connection => connection.release()));

  const ack = await ann.chat.sendMessage(id, "hello");
  assert.equal((await bo.socket.takeFrame("message.send")).id, ack.id);
});

test("a socket that never signs in is closed", async () => {
  assert.equal(
    await silentSocket.waitForClose(),
    SocketCloseCode.authenticationTimeout
  );
});
