import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { MAX_CACHED_MESSAGES, MAX_MESSAGE_LENGTH } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import {
  openChat,
  startChatClients,
  waitForFirstLoad
} from "@chancery/test/support/chat_clients";
import {
  createFakeTarget,
  startClient
} from "@chancery/test/support/contract_targets";
import { BACKFILL_INTERVAL_MS } from "../src/chat/history-backfill";

const listSeqs = (firstSeq, lastSeq) =>
  Array.from(
    { length: lastSeq - firstSeq + 1 },
    (_value, index) => firstSeq + index
  );
const listChatRequests = server =>
  server.requests
    .map(({ name }) => name)
    .filter(name => /Conversation|Message/.test(name));
const getShownSeqs = view => view.messages.map(({ seq }) => seq);

/** The fake server uses no timers, so one `flushPromises` settles all its traffic. */
async function sendTexts(view, count) {
  for (let index = 0; index < count; index++) {
    view.sendText("hello");
    await flushPromises();
  }
}

async function startPair(context) {
  const server = new FakeServer();
  const [ann, bo] = await startChatClients(context, createFakeTarget(server));
  return { server, ann, bo };
}

/** Opens a chat of 100 messages on a device that has cached only the newest page. */
async function openLongChat(context, onResponse = async () => {}) {
  const { server, ann, bo } = await startPair(context);
  await sendTexts(ann, 100);
  const httpAdapter = async config => {
    const response = await server.clientOptions.httpAdapter(config);
    await onResponse(config.url, ann);
    return response;
  };
  const client = await startClient(
    context,
    { clientOptions: { ...server.clientOptions, httpAdapter } },
    bo.user
  );
  await waitForFirstLoad(client);
  return { server, ann, tablet: openChat(client, bo.id) };
}

/** Signs in on a second device, under mock timers, after `messageCount` messages that it has never shown. */
async function startSecondDevice(context, messageCount) {
  const { server, ann, bo } = await startPair(context);
  await sendTexts(ann, messageCount);
  // Going offline clears the real timers, which the mock cannot clear.
  ann.setOnline(false);
  bo.setOnline(false);
  context.mock.timers.enable({ apis: ["setTimeout"] });
  const client = await startClient(context, server, ann.user);
  await flushPromises();
  server.requests.length = 0;
  return { server, client, conversationId: ann.id };
}

async function advanceBackfill(context, intervalCount) {
  for (let index = 0; index < intervalCount; index++) {
    context.mock.timers.tick(BACKFILL_INTERVAL_MS);
    await flushPromises();
  }
}

/** Pages back until the timeline needs the server. */
async function listCachedSeqs(server, view) {
  server.setRouteHandlers({
    listMessages: () => Promise.reject(new Error("offline"))
  });
  while (!view.timeline.store.getState().failedLoad) {
    await view.timeline.loadOlderPage();
  }
  return getShownSeqs(view);
}

function recordEvents(view) {
  const events = [];
  for (const type of ["messageReceived", "messageRecalled"]) {
    view.chat.events.subscribe(type, () => events.push(type));
  }
  return events;
}

test("holding m1, missing m2 to m66 and receiving m67 live shows 67 in order", async context => {
  const { ann, bo } = await startPair(context);
  bo.client.socket.shouldDropServerFrame = ({ data }) =>
    data.seq >= 2 && data.seq <= 66;
  await sendTexts(ann, 67);
  assert.deepEqual(getShownSeqs(bo), listSeqs(1, 67));
});

test("a lost recall is found by the gap that the next change reveals", async context => {
  const { ann, bo } = await startPair(context);
  await sendTexts(ann, 2);
  bo.client.socket.shouldDropServerFrame = ({ type }) =>
    type === "message.recall";
  await ann.chat.recallMessage(ann.messages[0].id);
  await ann.chat.toggleReaction(ann.messages[1], "👍");
  await flushPromises();
  assert.equal(bo.messages[0].state, "recalled");
});

test("a reconnect without changes makes one chat request", async context => {
  const { server, ann, bo } = await startPair(context);
  await sendTexts(ann, 2);
  bo.chat.markMessagesRead(bo.id, bo.messages);
  await ann.chat.recallMessage(ann.messages[1].id);
  await flushPromises();
  server.requests.length = 0;
  ann.setOnline(false);
  ann.setOnline(true);
  await flushPromises();
  assert.deepEqual(listChatRequests(server), ["listConversationStates"]);
});

test("a reconnect catches up several conversations with one request", async context => {
  const { server, ann, bo } = await startPair(context);
  const group = await ann.client.session.api.call("createConversation", {
    body: { type: "group", memberIds: [bo.userId, server.createUser().id] }
  });
  await flushPromises();
  bo.setOnline(false);
  ann.chat.sendMessage(group.id, { kind: "text", body: "hello" });
  await sendTexts(ann, 1);
  server.requests.length = 0;
  bo.setOnline(true);
  await flushPromises();
  assert.equal(bo.chat.listStore.getState().totalUnreadCount, 2);
  assert.deepEqual(listChatRequests(server), [
    "listConversationStates",
    "catchUpConversations"
  ]);
});

test("the newest 1,000 messages can be read offline after a restart", async context => {
  const { server, ann, bo } = await startPair(context);
  await sendTexts(ann, MAX_CACHED_MESSAGES + 10);
  await bo.restart();
  assert.deepEqual(await listCachedSeqs(server, bo), listSeqs(11, 1010));
});

test("the newest 1,000 messages of a chat that was never opened can be read offline", async context => {
  const { server, client, conversationId } = await startSecondDevice(
    context,
    MAX_CACHED_MESSAGES + 10
  );
  await advanceBackfill(context, 5);
  assert.deepEqual(
    await listCachedSeqs(server, openChat(client, conversationId)),
    listSeqs(11, 1010)
  );
});

test("backfill stops when the cache holds the whole chat", async context => {
  const { server } = await startSecondDevice(context, 3);
  await advanceBackfill(context, 3);
  assert.deepEqual(listChatRequests(server), ["listMessages"]);
});

test("backfill pauses while offline and resumes after the reconnect", async context => {
  const { server, client } = await startSecondDevice(context, 3);
  client.device.network.setOnline(false);
  await advanceBackfill(context, 1);
  client.device.network.setOnline(true);
  await advanceBackfill(context, 2);
  assert.deepEqual(listChatRequests(server), [
    "listConversationStates",
    "listMessages"
  ]);
});

test("after missing more than 1,000 messages, catch-up fetches the newest 1,000", async context => {
  const { ann, bo } = await startPair(context);
  await sendTexts(ann, 1);
  bo.setOnline(false);
  await sendTexts(ann, MAX_CACHED_MESSAGES + 9);
  bo.setOnline(true);
  await flushPromises();
  assert.deepEqual(getShownSeqs(bo), listSeqs(11, 1010));
});

test("an incoming message rewrites one chunk of the cache", async context => {
  const { ann, bo } = await startPair(context);
  await sendTexts(ann, 110);
  const setValue = context.mock.method(bo.client.device.storage, "set");
  await sendTexts(ann, 1);
  const chunks = setValue.mock.calls
    .filter(call => call.arguments[0].includes("/messages/"))
    .map(call => JSON.parse(call.arguments[1]));
  assert.deepEqual(
    chunks.map(chunk => chunk.length),
    [12]
  );
});

test("history loads 30 messages a page", async context => {
  const { tablet } = await openLongChat(context);
  await tablet.timeline.loadOlderPage();
  assert.deepEqual(getShownSeqs(tablet), listSeqs(41, 100));
});

test("a recall that overtakes a history response is applied to it", async context => {
  const { tablet } = await openLongChat(context, async (url, ann) => {
    if (!url.includes("before=")) return;
    await ann.chat.recallMessage(ann.messages[40].id);
    await flushPromises();
  });
  await tablet.timeline.loadOlderPage();
  assert.equal(tablet.messages[0].state, "recalled");
});

test("after a jump, new messages appear only once paging reaches them", async context => {
  const { ann, tablet } = await openLongChat(context);
  await tablet.timeline.jumpToMessage({ seq: 20 });
  await sendTexts(ann, 1);
  assert.deepEqual(getShownSeqs(tablet), listSeqs(6, 35));
  while (tablet.timeline.store.getState().hasNewer) {
    await tablet.timeline.loadNewerPage();
  }
  assert.deepEqual(getShownSeqs(tablet), listSeqs(6, 101));
});

test("a received and then recalled message emits both events in order", async context => {
  const { ann, bo } = await startPair(context);
  const events = recordEvents(bo);
  await sendTexts(ann, 1);
  await ann.chat.recallMessage(ann.messages[0].id);
  await flushPromises();
  assert.deepEqual(events, ["messageReceived", "messageRecalled"]);
});

test("an own message emits no event", async context => {
  const { ann } = await startPair(context);
  const events = recordEvents(ann);
  await sendTexts(ann, 1);
  assert.deepEqual(events, []);
});

test("a sender's name is available offline after a restart", async context => {
  const { ann, bo } = await startPair(context);
  bo.setOnline(false);
  await bo.client.restart();
  assert.equal(bo.chat.peopleStore.getState()[ann.userId].name, ann.user.name);
});

test("a draft survives a restart", async context => {
  const { ann } = await startPair(context);
  ann.chat.saveDraft(ann.id, { text: "Dear" });
  await ann.restart();
  assert.deepEqual(ann.chat.draftStore.getState(), {
    [ann.id]: { text: "Dear" }
  });
});

test("a direct chat is listed from its first message", async context => {
  const { ann, bo } = await startPair(context);
  assert.deepEqual(bo.chat.listStore.getState().conversationIds, []);
  await sendTexts(ann, 1);
  assert.deepEqual(bo.chat.listStore.getState(), {
    conversationIds: [bo.id],
    totalUnreadCount: 1
  });
});

test("a muted chat is left out of the total badge", async context => {
  const { ann, bo } = await startPair(context);
  await bo.chat.updateSettings(bo.id, { isMuted: true });
  await sendTexts(ann, 1);
  assert.equal(bo.chat.listStore.getState().totalUnreadCount, 0);
});

test("a pinned chat is listed before a more recent one", async context => {
  const { server, ann, bo } = await startPair(context);
  await sendTexts(ann, 1);
  server.context.advanceTime(1000);
  const groupId = await bo.chat.createGroup({
    memberIds: [ann.userId, server.createUser().id]
  });
  await bo.chat.updateSettings(bo.id, { isPinned: true });
  assert.deepEqual(bo.chat.listStore.getState().conversationIds, [
    bo.id,
    groupId
  ]);
});

test("text past the limit is refused before it is queued", async context => {
  const { ann } = await startPair(context);
  assert.throws(() => ann.sendText("a".repeat(MAX_MESSAGE_LENGTH + 1)), {
    code: "invalid_input"
  });
});

test("a message without an ack is sent again after the timeout and the backoff", async context => {
  const { ann, bo } = await startPair(context);
  ann.setOnline(false);
  bo.setOnline(false);
  context.mock.timers.enable({ apis: ["setTimeout", "Date"] });
  ann.setOnline(true);
  await flushPromises();
  ann.client.socket.shouldDropClientFrame = () => Date.now() === 0;
  await sendTexts(ann, 1);
  for (const durationMs of [10_000, 2000]) {
    assert.equal(ann.messages[0].state, "queued");
    context.mock.timers.tick(durationMs);
    await flushPromises();
  }
  assert.equal(ann.messages[0].state, "sent");
});
