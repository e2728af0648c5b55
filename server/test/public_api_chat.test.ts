import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { test } from "node:test";
import { assertFields, createRawOffice } from "@chancery/test/support/raw_api";
import { startSuiteServer } from "@chancery/test/support/suite_server";

const { admin, createUser } = await createRawOffice(await startSuiteServer());
const [ann, bo, cai] = [
  await createUser(),
  await createUser(),
  await createUser()
];

/** A new group of Ann's, with a socket for her and for Bo. */
async function openGroup() {
  const { id: conversationId } = await ann.requestJson(
    "POST",
    "/conversations",
    { type: "group", memberIds: [bo.id, cai.id] }
  );
  const annSocket = await ann.openSocket();
  return {
    conversationId,
    annSocket,
    boSocket: await bo.openSocket(),
    sendMessage(fields = {}) {
      annSocket.sendFrame("message.send", {
        id: randomUUID(),
        conversationId,
        kind: "text",
        body: "hello",
        ...fields
      });
      return annSocket.takeFrame("message.ack");
    },
    async listMessages(query = "") {
      return (
        await ann.requestJson(
          "GET",
          `/conversations/${conversationId}/messages${query}`
        )
      ).items;
    }
  };
}

for (const [type, others] of [
  ["direct", [bo]],
  ["group", [bo, cai]]
]) {
  test(`a ${type} conversation needs no name and is announced to its members`, async () => {
    const boSocket = await bo.openSocket();
    const memberIds = others.map(user => user.id);
    const conversation = await ann.requestJson("POST", "/conversations", {
      type,
      memberIds
    });
    assertFields(conversation, {
      id: String,
      type,
      memberIds: [ann.id, ...memberIds],
      ownerId: ann.id,
      lastMessageAt: String
    });
    assert.deepEqual(
      await boSocket.takeFrame("conversation.update"),
      conversation
    );
  });
}

test("message.send is acknowledged and delivered", async () => {
  const { conversationId, boSocket, sendMessage } = await openGroup();
  const ack = await sendMessage();
  assertFields(ack, {
    id: String,
    conversationId,
    seq: Number,
    sentAt: String
  });
  assertFields(await boSocket.takeFrame("message.send"), {
    ...ack,
    senderId: ann.id,
    kind: "text",
    body: "hello",
    state: "sent",
    readBy: undefined
  });
});

test("a card carries its cardUserId", async () => {
  const { boSocket, sendMessage } = await openGroup();
  const card = { kind: "card", body: "", cardUserId: cai.id };
  await sendMessage(card);
  assertFields(await boSocket.takeFrame("message.send"), card);
});

for (const [kind, name] of [
  ["image", "IMG_0001.HEIC"],
  ["image", "photo.png"],
  ["voice", "clip.amr"],
  ["file", "预算 (final)"]
]) {
  test(`any bytes named ${name} can be sent as kind ${kind}`, async () => {
    const { boSocket, sendMessage } = await openGroup();
    const bytes = randomBytes(64);
    const { url } = await ann.requestJson(
      "POST",
      `/attachments?name=${name}`,
      bytes
    );
    await sendMessage({ kind, body: "", attachmentUrl: url });
    assertFields(await boSocket.takeFrame("message.send"), {
      kind,
      attachmentUrl: url
    });
    const response = await bo.sendRequest("GET", url);
    assert.deepEqual(Buffer.from(await response.arrayBuffer()), bytes);
  });
}

test("an attachment's url checks access", async () => {
  const attachment = await ann.requestJson(
    "POST",
    "/attachments?name=notes.txt",
    randomBytes(64)
  );
  assertFields(attachment, { id: String, url: String });
  assert.equal((await bo.sendRequest("GET", attachment.url)).status, 404);
});

test("message.read reaches the sender and fills readBy", async () => {
  const { conversationId, annSocket, boSocket, sendMessage, listMessages } =
    await openGroup();
  const read = { conversationId, messageIds: [(await sendMessage()).id] };
  boSocket.sendFrame("message.read", read);
  assertFields(await annSocket.takeFrame("message.read"), {
    ...read,
    userId: bo.id
  });
  assertFields((await listMessages()).at(-1), { readBy: [bo.id] });
});

test("message.recall reaches all members, and a later catch-up", async () => {
  const { conversationId, annSocket, boSocket, sendMessage, listMessages } =
    await openGroup();
  const { id } = await sendMessage();
  annSocket.sendFrame("message.recall", { id });
  for (const socket of [annSocket, boSocket]) {
    assertFields(await socket.takeFrame("message.recall"), {
      id,
      conversationId
    });
  }
  assertFields((await listMessages(`?after=${id}`))[0], {
    id,
    state: "recalled",
    body: ""
  });
});

test("an error frame has the id of what was refused", async () => {
  const { conversationId } = await openGroup();
  const socket = await admin.openSocket();
  const id = randomUUID();
  socket.sendFrame("message.send", {
    id,
    conversationId,
    kind: "text",
    body: "hello"
  });
  assertFields(await socket.takeFrame("error"), {
    id,
    code: String,
    message: String
  });
});

test("history is paged by before, after and limit, oldest first", async () => {
  const { sendMessage, listMessages } = await openGroup();
  const ids = [];
  for (let count = 0; count < 35; count++) ids.push((await sendMessage()).id);
  const listIds = async query =>
    (await listMessages(query)).map(message => message.id);

  assert.deepEqual(await listIds(""), ids.slice(5));
  assert.deepEqual(await listIds(`?before=${ids[5]}&limit=5`), ids.slice(0, 5));
  assert.deepEqual(await listIds(`?after=${ids[0]}&limit=200`), ids.slice(1));
});
