import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { routes } from "@chancery/shared";
import {
  createChatUser,
  createTestChat
} from "@chancery/test/support/test_chat";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();
const getSeqBounds = messages => [messages[0].seq, messages.at(-1).seq];
const searchBodies = async (user, query) =>
  (await user.call("searchMessages", { query })).items.map(item => item.body);

const [longChatId, author, reader] = await createTestChat(server);
const acks = [];
for (let seq = 1; seq <= 70; seq++) {
  acks[seq] = await author.chat.sendMessage(longChatId, `report ${seq}`);
}

for (const [title, query, expectedBounds] of [
  ["the newest page has 30 messages", {}, [41, 70]],
  ["before returns the preceding page", { before: acks[41].id }, [11, 40]],
  ["after returns the following page", { after: acks[5].id }, [6, 35]],
  [
    "around centres on its message",
    { around: acks[30].id, limit: 5 },
    [28, 32]
  ],
  ["aroundSeq stops at the first message", { aroundSeq: 1, limit: 5 }, [1, 3]]
]) {
  test(title, async () =>
    assert.deepEqual(
      getSeqBounds(await reader.listMessages(longChatId, query)),
      expectedBounds
    )
  );
}

test("two anchors are refused", () =>
  assert.rejects(
    reader.listMessages(longChatId, { before: acks[9].id, after: acks[1].id }),
    { status: 400 }
  ));

test("after also returns older messages that were recalled since", async () => {
  const [id, ann, bo] = await createTestChat(server);
  await ann.chat.recallMessage(
    (await ann.chat.sendMessage(id, "recalled earlier")).id
  );
  const recalledLater = await ann.chat.sendMessage(id, "recalled later");
  const lastSeen = await ann.chat.sendMessage(id, "last seen");
  await ann.chat.recallMessage(recalledLater.id);
  await ann.chat.sendMessage(id, "new");
  assert.deepEqual(
    (await bo.listMessages(id, { after: lastSeen.id })).map(
      ({ seq, state }) => [seq, state]
    ),
    [
      [2, "recalled"],
      [4, "sent"]
    ]
  );
});

test("the conversation list is paged by latest activity", async () => {
  const [directId, ann] = await createTestChat(server);
  const [groupId, owner] = await createTestChat(server, 3);
  await owner.addMember(groupId, ann);
  server.clock.advanceTime(1000);
  await ann.chat.sendMessage(directId, "hello");
  const firstPage = await ann.call("listConversations", {
    query: { limit: 1 }
  });
  const secondPage = await ann.call("listConversations", {
    query: { cursor: firstPage.nextCursor }
  });
  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(item => item.id),
    [directId, groupId]
  );
});

test("the conversation list names only a few members of a group", async () => {
  const [, ann] = await createTestChat(server, 8);
  const { items, people } = await ann.call("listConversations", { query: {} });
  assert.deepEqual(
    [items[0].memberCount, items[0].memberIds, people.length],
    [8, undefined, 5]
  );
});

test("预算 finds and highlights 请于周五前提交预算报告", async () => {
  const [id, ann, bo] = await createTestChat(server);
  await ann.chat.sendMessage(id, "请于周五前提交预算报告");
  const { items } = routes.searchMessages.response.parse(
    await bo.call("searchMessages", { query: { q: "预算" } })
  );
  assert.deepEqual(
    items.map(item => [item.conversationTitle, item.snippet.ranges]),
    [[ann.name, [[7, 9]]]]
  );
});

test("search finds a file by its name", async () => {
  const [id, ann, bo] = await createTestChat(server);
  await ann.chat.sendMessage(id, {
    kind: "file",
    attachmentUrl: (await uploadTestFile(ann, "bridge-survey.pdf")).url
  });
  assert.equal((await searchBodies(bo, { q: "surveys" })).length, 1);
});

test("search is paged, newest first", async () => {
  const query = { q: "report", conversationId: longChatId, limit: 2 };
  const { nextCursor } = await reader.call("searchMessages", { query });
  assert.deepEqual(
    await searchBodies(reader, { ...query, cursor: nextCursor }),
    ["report 68", "report 67"]
  );
});

test("search covers only the time of the caller's current membership", async () => {
  const [id, ann, bo] = await createTestChat(server, 3);
  const newcomer = await createChatUser(server);
  await ann.chat.sendMessage(id, "tender one");
  await ann.addMember(id, newcomer);
  await ann.chat.sendMessage(id, "tender two");
  await ann.removeMember(id, bo);
  assert.deepEqual(
    await Promise.all(
      [newcomer, bo, server.admin].map(user =>
        searchBodies(user, { q: "tender" })
      )
    ),
    [["tender two"], [], []]
  );
});

test("a search without words finds nothing", async () =>
  assert.deepEqual(await searchBodies(reader, { q: "' & !" }), []));
