import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import {
  ApiError,
  countSeqs,
  getUnreadRanges,
  MAX_PAGE_SIZE,
  REACTION_EMOJIS
} from "@chancery/shared";
import fc from "fast-check";
import {
  openChat,
  startChatClients,
  waitForFirstLoad
} from "../support/chat_clients";
import { createRealTarget, startClient } from "../support/contract_targets";
import { startSuiteServer } from "../support/suite_server";
import { waitUntil } from "../support/wait_until";

const SEED = Number(process.env.CHAT_SEED ?? 1);
const RUN_COUNT = Number(process.env.CHAT_RUN_COUNT ?? 8);

const server = await startSuiteServer();
const selectItem = (items, choice) => items[choice % items.length];

/** Each receives one device's view of one conversation, a recent message in it, a user and a random number. */
const ACTIONS = {
  send: ({ view, choice }) => view.sendText(`text ${choice}`),
  reply: ({ view, message, user }) =>
    view.chat.sendMessage(
      view.id,
      { kind: "text", body: "reply", mentionIds: [user.id] },
      message
    ),
  readOne: ({ view, message }) =>
    message && view.chat.markMessagesRead(view.id, [message]),
  readAll: ({ view }) => view.chat.markMessagesRead(view.id, view.messages),
  recall({ view }) {
    const message = view.messages.findLast(({ readBy }) => readBy);
    return message && view.chat.recallMessage(message.id);
  },
  react: ({ view, message, choice }) =>
    message &&
    view.chat.toggleReaction(
      message,
      selectItem(REACTION_EMOJIS.slice(0, 2), choice)
    ),
  addMember: ({ view, user }) => view.chat.addGroupMembers(view.id, [user.id]),
  removeMember: ({ view, user }) =>
    view.conversation?.memberCount > 2 &&
    view.chat.removeGroupMember(view.id, user.id),
  rename: ({ view, choice }) =>
    view.chat.renameGroup(view.id, `Group ${choice}`),
  changeSettings: ({ view, choice }) =>
    view.chat.updateSettings(view.id, {
      isPinned: choice % 2 === 0,
      badgeClearedSeq: choice % 5
    }),
  disconnect: ({ view }) => view.setOnline(false),
  reconnect: ({ view }) => view.setOnline(true),
  restart({ view, views }) {
    view.setOnline(true);
    return restartClient(view.client, views);
  },
  dropNextEvent({ view: { client } }) {
    client.socket.shouldDropServerFrame = ({ type }) => {
      const isDropped = /^(message\.(send|read|reaction)|conversation\.)/.test(
        type
      );
      if (isDropped) client.socket.shouldDropServerFrame = () => false;
      return isDropped;
    };
  }
};

const stepArbitrary = fc.noBias(
  fc.record({
    action: fc.constantFrom(
      ...Object.keys(ACTIONS),
      "send",
      "send",
      "reconnect"
    ),
    viewIndex: fc.nat(7),
    choice: fc.nat(999)
  })
);

async function restartClient(client, views) {
  await client.restart();
  for (const [index, view] of views.entries()) {
    if (view.client === client) views[index] = openChat(client, view.id);
  }
}

async function runStep({ action, viewIndex, choice }, views, users) {
  const view = views[viewIndex];
  const message = selectItem(
    view.messages.filter(({ seq }) => seq > 0).slice(-4),
    choice
  );
  try {
    await ACTIONS[action]({
      view,
      views,
      message,
      choice,
      user: selectItem(users, choice)
    });
  } catch (error) {
    // Random actions are often refused, or fail for lack of a connection.
    if (!(error instanceof ApiError && error.status < 500)) throw error;
  }
  await yieldToEventLoop();
}

function hasUnsentWork({ session, device }) {
  return (
    session.sendQueue.store.getState().items.some(item => !item.failure) ||
    device.storage.getAllKeys().some(key => key.includes("readMarks"))
  );
}

/** Drops undefined properties, and reduces the range sets to the badge, which is all that must agree. */
function normalizeConversation({
  cursor,
  firstUnreadSeq,
  seenRanges,
  mentionRanges,
  ...fields
}) {
  return JSON.parse(JSON.stringify(fields));
}

async function assertEqualToFreshFetch(view) {
  const { api } = view.client.session;
  const [summary] = (
    await api.call("listConversations", { query: { ids: [view.id] } })
  ).items;
  if (!summary) return assert.equal(view.conversation, undefined);

  const mentionSeqs = summary.mentionRanges.flatMap(([start, end]) =>
    Array.from({ length: end - start }, (_value, index) => start + index)
  );
  assert.deepEqual(
    normalizeConversation(view.conversation),
    normalizeConversation({
      ...summary,
      unreadCount: countSeqs(getUnreadRanges(summary)),
      firstMentionSeq:
        mentionSeqs.find(seq => seq > summary.badgeClearedSeq) ?? null
    })
  );
  const { items } = await api.call("listMessages", {
    params: { id: view.id },
    query: { limit: 200 }
  });
  // The open timeline has followed every event; a new one reads the cache.
  for (const { timeline } of [view, openChat(view.client, view.id)]) {
    await waitUntil(async () => {
      await timeline.loadOlderPage();
      return !timeline.store.getState().hasOlder;
    });
    const messages = timeline.store
      .getState()
      .messages.filter(({ state }) => state !== "failed");
    assert.deepEqual(JSON.parse(JSON.stringify(messages)), items);
  }
}

async function runScenario(context, steps) {
  const users = await Promise.all([
    server.createUser(),
    server.createUser(),
    server.createUser()
  ]);
  // The first user has two devices.
  const clients = await Promise.all(
    [...users, users[0]].map(user =>
      startClient(context, createRealTarget(server), user)
    )
  );
  const { chat } = clients[0].session;
  const conversationIds = [
    await chat.openDirectChat(users[1].id),
    await chat.createGroup({ memberIds: [users[1].id, users[2].id] })
  ];
  await Promise.all(clients.map(waitForFirstLoad));
  const views = clients.flatMap(client =>
    conversationIds.map(id => openChat(client, id))
  );

  for (const step of steps) await runStep(step, views, users);

  for (const { device } of clients) device.network.setOnline(true);
  await waitUntil(() => !clients.some(hasUnsentWork));
  await Promise.all(clients.map(waitForFirstLoad));
  for (const view of views) await assertEqualToFreshFetch(view);
}

test("after random actions and faults, every client equals a fresh fetch", context =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 120, maxLength: 120 }),
      steps => runScenario(context, steps)
    ),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true }
  ));

test("a client follows a server that was restored from a backup", async context => {
  const [ann] = await startChatClients(context, createRealTarget(server));
  ann.sendText("in the backup");
  await ann.waitForMessage(ann.sendText("after the backup"));
  await server.context.database.none(
    `DELETE FROM messages WHERE conversation_id = $(id) AND seq > 1;
     UPDATE conversations SET last_seq = 1 WHERE id = $(id)`,
    { id: ann.id }
  );
  await ann.chat.refreshConversations();
  await ann.waitForMessage(ann.sendText("after the restore"));
  assert.deepEqual(
    ann.messages.map(({ body }) => body),
    ["in the backup", "after the restore"]
  );
});

test("catch-up brings more recalls than fit in one page", async context => {
  const [ann, bo] = await startChatClients(context, createRealTarget(server));
  server.clock.advanceTime(0);
  const ids = Array.from({ length: MAX_PAGE_SIZE + 1 }, () =>
    ann.sendText("zanzibar")
  );
  await bo.waitForMessage(ids.at(-1));
  bo.setOnline(false);
  for (const id of ids) await ann.chat.recallMessage(id);
  await bo.chat.refreshConversations();
  assert.doesNotMatch(bo.getStoredText(), /zanzibar/);
});
