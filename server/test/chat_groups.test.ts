import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { disableUser } from "@chancery/test/support/test_admin";
import {
  createChatUser,
  createTestChat
} from "@chancery/test/support/test_chat";
import { waitUntil } from "@chancery/test/support/wait_until";

const server = await startSuiteServer();
const { database } = server.context;
const getOwnerId = async (user, id) =>
  (await user.call("getConversation", { params: { id } })).ownerId;
const createGroup = memberIds =>
  server.admin.call("createConversation", {
    body: { type: "group", memberIds }
  });

const staffIds = await database.map(
  `INSERT INTO users (id, work_id, name, email, unit_id, title, phone, role, sort_name, search_vector, created_at)
   SELECT gen_random_uuid(), n, n, n || '@example.org', $(unitId), '', '', 'staff', n, '', now()
   FROM generate_series(1, 500) n RETURNING id`,
  server.admin,
  row => row.id
);

function waitForBlockedStatements(count) {
  return waitUntil(async () => {
    const rows = await database.any(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    );
    return rows.length === count;
  });
}

test("a pair has one direct chat, even when both start it at once", async () => {
  const [ann, bo] = [await server.createUser(), await server.createUser()];
  const conversations = await Promise.all(
    [
      [ann, bo],
      [bo, ann]
    ].map(([user, peer]) =>
      user.call("createConversation", {
        body: { type: "direct", memberIds: [peer.id] }
      })
    )
  );
  assert.equal(conversations[0].id, conversations[1].id);
});

test("a group needs two distinct other people", () =>
  assert.rejects(createGroup([staffIds[0], staffIds[0], server.admin.id]), {
    code: "group_too_small"
  }));

test("a group cannot be created with 500 others", () =>
  assert.rejects(createGroup(staffIds), { code: "group_too_large" }));

test("a group of 500 takes no further member", async () => {
  const { id } = await createGroup(staffIds.slice(1));
  await assert.rejects(
    server.admin.call("addGroupMembers", {
      params: { id },
      body: { memberIds: [staffIds[0]] }
    }),
    { code: "group_too_large" }
  );
});

test("a group with an unknown member is refused", () =>
  assert.rejects(createGroup([staffIds[0], randomUUID()]), {
    code: "unknown_user"
  }));

test("a group survives shrinking to one member", async () => {
  const [id, ann, bo, cy] = await createTestChat(server, 3);
  await bo.removeMember(id, bo);
  await cy.removeMember(id, cy);
  assert.equal((await ann.chat.sendMessage(id, "note")).recipientCount, 0);
});

test("only the owner removes another member", async () => {
  const [id, , bo, cy] = await createTestChat(server, 3);
  await assert.rejects(bo.removeMember(id, cy), { status: 403 });
});

test("a direct chat takes no third member", async () => {
  const [id, ann] = await createTestChat(server);
  await assert.rejects(ann.addMember(id, server.admin), {
    code: "not_a_group"
  });
});

test("a leaving owner transfers the group to the longest-standing member", async () => {
  const [id, ann, bo, cy] = await createTestChat(server, 3);
  await bo.removeMember(id, bo);
  await cy.addMember(id, bo);
  await ann.removeMember(id, ann);
  assert.equal(await getOwnerId(bo, id), cy.id);
});

test("a disabled owner's group passes to the longest-standing active member", async () => {
  const [id, ann, bo, cy] = await createTestChat(server, 3);
  await disableUser(server, bo);
  await disableUser(server, ann);
  assert.equal(await getOwnerId(cy, id), cy.id);
});

test("a disabled user's messages stay readable", async () => {
  const [id, ann, bo] = await createTestChat(server);
  const message = await ann.chat.sendMessage(id, "hello");
  await disableUser(server, ann);
  assert.equal((await bo.getMessage(message)).body, "hello");
});

test("a new member sees nothing from before they joined", async () => {
  const [id, ann, bo] = await createTestChat(server, 3);
  await ann.chat.sendMessage(id, "before");
  const newMember = await createChatUser(server);
  await bo.addMember(id, newMember);
  assert.deepEqual(
    (await newMember.listMessages(id)).map(message => message.system),
    [{ type: "members_added", userIds: [newMember.id] }]
  );
});

test("an admin cannot read other people's chats", async () => {
  const [id] = await createTestChat(server);
  const input = { params: { id }, query: {} };
  for (const route of [
    "getConversation",
    "listMessages",
    "listConversationMembers"
  ]) {
    await assert.rejects(server.admin.call(route, input), { status: 404 });
  }
  assert.deepEqual(
    await server.admin.call("catchUpConversations", {
      body: { cursors: [{ id, lastSeq: 0, revision: 0, readCounts: [] }] }
    }),
    { items: [], people: [] }
  );
});

/** Starts `sendMessage` before the removal commits, so that its statement's snapshot still has the member. */
async function sendDuringRemoval(id, removeMember, sendMessage) {
  const requests = [];
  await database.tx(async transaction => {
    await transaction.one(
      "SELECT id FROM conversations WHERE id = $(id) FOR UPDATE",
      { id }
    );
    for (const startRequest of [removeMember, sendMessage]) {
      requests.push(startRequest());
      await waitForBlockedStatements(requests.length);
    }
  });
  await Promise.all(requests);
}

test("a message that commits just after a removal does not reach the removed member", async () => {
  const [id, ann, bo, cy] = await createTestChat(server, 3);
  await sendDuringRemoval(
    id,
    () => ann.removeMember(id, cy),
    () => bo.chat.sendMessage(id, "confidential")
  );
  await cy.socket.flushFrames();
  assert.deepEqual(
    cy.socket.frames.map(frame => frame.type),
    ["conversation.update"]
  );
});

test("a message that commits just after its sender's removal is refused", async () => {
  const [id, ann, bo] = await createTestChat(server, 3);
  await assert.rejects(
    sendDuringRemoval(
      id,
      () => ann.removeMember(id, bo),
      () => bo.chat.sendMessage(id, "late")
    ),
    { status: 404 }
  );
});
