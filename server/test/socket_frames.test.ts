import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  MAX_FRAME_BYTES,
  MAX_MESSAGE_LENGTH,
  SocketCloseCode
} from "@chancery/shared";
import { createTestChat } from "@chancery/test/support/test_chat";
import { openTestSocket } from "@chancery/test/support/test_socket";

const server = await startSuiteServer();
const { database } = server.context;
const [conversationId, ann, bo] = await createTestChat(server);
const createInput = fields => ({
  id: randomUUID(),
  conversationId,
  kind: "text",
  body: "hello",
  ...fields
});

for (const [title, fields, expectedFields] of [
  ["NUL", { body: "a\0b" }, { body: "invalid_characters" }],
  [
    "an unpaired surrogate",
    { body: "a\ud800" },
    { body: "invalid_characters" }
  ],
  [
    "text past the limit",
    { body: "a".repeat(MAX_MESSAGE_LENGTH + 1) },
    { body: `too_long:${MAX_MESSAGE_LENGTH}` }
  ],
  ["blank text", { body: " \n" }, { body: "required" }],
  ["an image without a file", { kind: "image" }, { attachmentUrl: "required" }],
  [
    "a card of an unknown user",
    { kind: "card", cardUserId: randomUUID() },
    { cardUserId: "unknown_user" }
  ],
  [
    "kind system",
    { kind: "system" },
    { kind: "invalid_option:text, image, file, voice, card" }
  ]
]) {
  test(`${title} is refused with a field error`, () =>
    assert.rejects(ann.chat.sendMessage(conversationId, createInput(fields)), {
      status: 400,
      details: { fields: expectedFields }
    }));
}

for (const [title, body] of [
  ["the longest Chinese text", "预".repeat(MAX_MESSAGE_LENGTH)],
  ["the longest single word", "a".repeat(MAX_MESSAGE_LENGTH)],
  ["a word that normalization expands", "\ufdfa".repeat(200)],
  [
    "SQL and JSON syntax",
    `'); DROP TABLE messages; -- $1 $(id) \\u0000 "{}" 👩‍👩‍👧`
  ]
]) {
  test(`${title} is stored as typed`, async () => {
    assert.equal(
      (await bo.getMessage(await ann.chat.sendMessage(conversationId, body)))
        .body,
      body
    );
  });
}

for (const payload of [
  "{",
  "null",
  '{"type":"constructor"}',
  '{"type":"message.send","data":7}'
]) {
  test(`the frame ${payload} gets an error and leaves the socket usable`, async () => {
    const socket = await ann.openSocket();
    socket.socket.send(payload);
    assert.equal((await socket.takeFrame("error")).status, 400);
    await socket.flushFrames();
  });
}

test("an oversized frame closes its socket with 1009", async () => {
  const socket = await ann.openSocket();
  socket.socket.send("a".repeat(MAX_FRAME_BYTES + 1));
  assert.equal(await socket.waitForClose(), 1009);
});

test("recalling an unknown id returns 404", () =>
  assert.rejects(ann.chat.recallMessage(randomUUID()), { status: 404 }));

test("a message that PostgreSQL refuses does not fail its batch", async context => {
  context.mock.method(server.context.logger, "error", () => {});
  await database.none("ALTER TABLE messages ADD CHECK (body <> 'refused')");
  const socket = await ann.openSocket();
  const inputs = ["first", "refused", "last"].map(body =>
    createInput({ body })
  );
  inputs.forEach(input => socket.sendFrame("message.send", input));
  const responses = [
    await socket.takeFrame("message.ack"),
    await socket.takeFrame("error"),
    await socket.takeFrame("message.ack")
  ];
  assert.deepEqual(
    responses.map(({ id }) => id),
    inputs.map(({ id }) => id)
  );
});

test("a frame before session.open closes the socket", async () => {
  const socket = await openTestSocket(server.url);
  socket.sendFrame("message.send", createInput());
  assert.equal(await socket.waitForClose(), SocketCloseCode.unauthorized);
});

test("a session revoked while its socket authenticates is closed before session.ready", async context => {
  const user = await server.createUser();
  const { hub } = server.context;
  const addSession = hub.addSession.bind(hub);
  context.mock.method(hub, "addSession", authenticate =>
    addSession(async () => {
      const session = await authenticate();
      await user.call("signOut");
      return session;
    })
  );
  const socket = await openTestSocket(server.url);
  socket.sendFrame("session.open", { token: user.getAccessToken() });
  assert.equal(await socket.waitForClose(), SocketCloseCode.unauthorized);
  assert.deepEqual(socket.frames, []);
});
