import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { RECALL_WINDOW_MS, routes } from "@chancery/shared";
import {
  openChat,
  startChatClients,
  waitForFirstLoad
} from "../support/chat_clients";
import {
  createFakeTarget,
  createRealTarget,
  startClient
} from "../support/contract_targets";
import { startSuiteServer } from "../support/suite_server";
import { waitUntil } from "../support/wait_until";

for (const target of [
  createFakeTarget(),
  createRealTarget(await startSuiteServer())
]) {
  async function openOnSecondDevice(context, { id, user }) {
    const client = await startClient(context, target, user);
    await waitForFirstLoad(client);
    return openChat(client, id);
  }

  describe(target.name, () => {
    test("responses match the route table", async context => {
      const [ann] = await startChatClients(context, target, 3);
      const message = await ann.waitForMessage(ann.sendText("hello"));
      const params = { id: ann.id };
      for (const [name, input] of Object.entries({
        listConversations: {},
        listConversationStates: {},
        getConversation: { params },
        listConversationMembers: { params },
        listMessages: { params },
        catchUpConversations: {
          body: {
            cursors: [{ id: ann.id, lastSeq: 0, revision: 0, readCounts: [] }]
          }
        },
        searchMessages: { query: { q: "hello" } },
        listMessageRecipients: { params: { id: message.id } }
      })) {
        const response = await ann.client.session.api.call(name, input);
        assert.deepEqual(routes[name].response.parse(response), response);
      }
    });

    test("a message is unread until the recipient marks it", async context => {
      const [ann, bo] = await startChatClients(context, target);
      const message = await ann.waitForMessage(ann.sendText("hello"));
      assert.deepEqual(message.readBy, []);
      bo.chat.markMessagesRead(bo.id, [await bo.waitForMessage(message.id)]);
      await waitUntil(() => ann.messages[0].readBy.includes(bo.userId));
    });

    test("messages queued offline survive a restart and arrive as one, two", async context => {
      const [ann, bo] = await startChatClients(context, target);
      ann.setOnline(false);
      ann.sendText("one");
      await ann.restart();
      ann.setOnline(true);
      const lastId = ann.sendText("two");
      for (const member of [ann, bo]) {
        await member.waitForMessage(lastId);
        assert.deepEqual(
          member.messages.map(({ body }) => body),
          ["one", "two"]
        );
      }
    });

    test("a message whose ack was lost appears once", async context => {
      const [ann, bo] = await startChatClients(context, target);
      ann.client.socket.shouldDropServerFrame = ({ type }) =>
        type === "message.ack";
      await bo.waitForMessage(ann.sendText("hello"));
      await ann.restart();
      await waitUntil(
        () => ann.client.session.sendQueue.store.getState().items.length === 0
      );
      assert.deepEqual(
        [...ann.messages, ...bo.messages].map(({ state }) => state),
        ["sent", "sent"]
      );
    });

    test("a read mark survives being offline and a restart", async context => {
      const [ann, bo] = await startChatClients(context, target);
      const message = await bo.waitForMessage(ann.sendText("hello"));
      bo.setOnline(false);
      bo.chat.markMessagesRead(bo.id, [message]);
      await bo.restart();
      assert.equal(bo.conversation.unreadCount, 0);
      bo.setOnline(true);
      await waitUntil(() => ann.messages[0].readBy?.length === 1);
    });

    test("catch-up brings a read that the sender missed", async context => {
      const [ann, bo] = await startChatClients(context, target);
      const { id } = await ann.waitForMessage(ann.sendText("hello"));
      ann.setOnline(false);
      bo.chat.markMessagesRead(bo.id, [await bo.waitForMessage(id)]);
      await waitUntil(
        () =>
          !bo.client.device.storage
            .getAllKeys()
            .some(key => key.includes("readMarks"))
      );
      ann.setOnline(true);
      await waitUntil(() => ann.messages[0].readBy.length === 1);
    });

    test("catch-up erases a recalled text and its quote from storage", async context => {
      const [ann, bo] = await startChatClients(context, target);
      const source = await bo.waitForMessage(ann.sendText("zanzibar"));
      await bo.waitForMessage(
        bo.chat.sendMessage(bo.id, { kind: "text", body: "where?" }, source)
      );
      bo.setOnline(false);
      await ann.chat.recallMessage(source.id);
      bo.setOnline(true);
      await bo.waitForMessage(source.id, "recalled");
      assert.doesNotMatch(bo.getStoredText(), /zanzibar/);
    });

    test("a late recall is refused", async context => {
      const [ann] = await startChatClients(context, target);
      const { id } = await ann.waitForMessage(ann.sendText("hello"));
      target.advanceTime(RECALL_WINDOW_MS + 1);
      await assert.rejects(ann.chat.recallMessage(id), {
        code: "recall_window_passed"
      });
    });

    test("a reaction toggles for every member", async context => {
      const [ann, bo] = await startChatClients(context, target);
      await bo.chat.toggleReaction(
        await bo.waitForMessage(ann.sendText("hello")),
        "👍"
      );
      await waitUntil(() =>
        ann.messages[0].reactions?.[0].userIds.includes(bo.userId)
      );
      await bo.chat.toggleReaction(bo.messages[0], "👍");
      await waitUntil(() => ann.messages[0].reactions.length === 0);
    });

    test("a forward is a new message with the same content", async context => {
      const [ann, bo] = await startChatClients(context, target);
      const source = await bo.waitForMessage(
        ann.chat.sendMessage(ann.id, { kind: "card", cardUserId: ann.userId })
      );
      const { senderId, cardUserId, isForwarded } = await ann.waitForMessage(
        bo.chat.forwardMessage(bo.id, source)
      );
      assert.deepEqual(
        [senderId, cardUserId, isForwarded],
        [bo.userId, ann.userId, true]
      );
    });

    test("a read on one device clears the badge on another", async context => {
      const [ann, bo] = await startChatClients(context, target);
      const tablet = await openOnSecondDevice(context, bo);
      const { id } = await tablet.waitForMessage(ann.sendText("hello"));
      assert.equal(tablet.conversation.unreadCount, 1);
      bo.chat.markMessagesRead(bo.id, [await bo.waitForMessage(id)]);
      await waitUntil(() => tablet.conversation.unreadCount === 0);
    });

    test("muting reaches the user's other device only", async context => {
      const [ann, bo] = await startChatClients(context, target);
      const tablet = await openOnSecondDevice(context, bo);
      await bo.chat.updateSettings(bo.id, { isMuted: true });
      await waitUntil(() => tablet.conversation.isMuted);
      await ann.chat.refreshConversations();
      assert.equal(ann.conversation.isMuted, false);
    });

    test("only the owner renames a group", async context => {
      const [ann, bo] = await startChatClients(context, target, 3);
      await assert.rejects(bo.chat.renameGroup(bo.id, "Lunch"), {
        status: 403
      });
      await ann.chat.renameGroup(ann.id, "Budget");
      await waitUntil(() => bo.conversation.name === "Budget");
    });

    test("a removed member's phone deletes the conversation", async context => {
      const [ann, bo] = await startChatClients(context, target, 3);
      await bo.waitForMessage(ann.sendText("zanzibar"));
      await ann.chat.removeGroupMember(ann.id, bo.userId);
      await waitUntil(() => !bo.conversation);
      assert.doesNotMatch(bo.getStoredText(), /zanzibar/);
    });

    test("a removed member's queued message fails with its reason and keeps its text", async context => {
      const [ann, bo] = await startChatClients(context, target, 3);
      bo.setOnline(false);
      const id = bo.sendText("late");
      await ann.chat.removeGroupMember(ann.id, bo.userId);
      bo.setOnline(true);
      const { body, failure } = await bo.waitForMessage(id, "failed");
      assert.deepEqual([body, failure.code], ["late", "not_found"]);
    });
  });
}
