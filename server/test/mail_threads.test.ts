import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createMailUsers,
  deleteMailPermanently,
  listIds,
  sendTestMail
} from "@chancery/test/support/test_mail";
import fc from "fast-check";

const server = await startSuiteServer();

function getThread(user, { id }, query = {}) {
  return user.call("getMailThread", { params: { id }, query });
}

test("a person added to a thread learns nothing of its earlier mails", async () => {
  const [ann, bo, cy] = await createMailUsers(server);
  const first = await sendTestMail(ann, [bo], { body: "Confidential" });
  const reply = await sendTestMail(bo, [ann, cy], { replyToId: first.id });
  const thread = await getThread(cy, reply);
  assert.deepEqual(listIds(thread.items), [reply.id]);
  assert.doesNotMatch(
    JSON.stringify(thread),
    new RegExp(`${first.id}|Confidential`)
  );
});

for (const [field, key] of [
  ["replyToId", "id"],
  ["threadId", "threadId"]
]) {
  test(`a participant joins a thread by ${field}`, async () => {
    const [ann, bo] = await createMailUsers(server, 2);
    const first = await sendTestMail(ann, [bo]);
    const reply = await sendTestMail(bo, [ann], { [field]: first[key] });
    assert.deepEqual(
      [reply.threadId, reply.replyToId],
      [first.threadId, first.id]
    );
  });

  test(`an outsider's ${field} is refused exactly as an unknown one`, async () => {
    const [ann, bo, outsider] = await createMailUsers(server);
    const mail = await sendTestMail(ann, [bo]);
    const getRefusal = value =>
      sendTestMail(outsider, [ann], { [field]: value }).catch(error =>
        error.toResponse()
      );
    const refusal = await getRefusal(mail[key]);
    assert.equal(refusal.error.code, "not_found");
    assert.deepEqual(refusal, await getRefusal(randomUUID()));
  });
}

test("an admin can neither read nor change other people's mail", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const { id } = await sendTestMail(ann, [bo]);
  const responses = await Promise.all([
    server.admin.sendRequest("GET", `/mail/${id}`),
    server.admin.sendRequest("GET", `/mail/${id}/thread`),
    server.admin.sendRequest("PATCH", `/mail/${id}`, { read: true })
  ]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404]
  );
});

test("a reply can be sent after its author deleted the original", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const first = await sendTestMail(ann, [bo]);
  await deleteMailPermanently(bo, first.id);
  const reply = await sendTestMail(bo, [ann], { replyToId: first.id });
  assert.equal(reply.threadId, first.threadId);
});

test("a thread includes the requested mail although it is on a later page", async () => {
  const [ann, bo] = await createMailUsers(server, 2);
  const first = await sendTestMail(ann, [bo]);
  const reply = await sendTestMail(bo, [ann], { replyToId: first.id });
  const page = await getThread(ann, first, { limit: 1 });
  const nextPage = await getThread(ann, first, { cursor: page.nextCursor });
  assert.deepEqual(listIds([page.mail, ...page.items, ...nextPage.items]), [
    first.id,
    reply.id,
    first.id
  ]);
});

const operationArbitrary = fc.record({
  kind: fc.constantFrom("send", "reply", "reply", "trash", "read", "delete"),
  userIndex: fc.nat(2),
  recipientIndexes: fc.subarray([0, 1, 2], { minLength: 1 }),
  copyIndex: fc.nat()
});

/** Applies `operation` to the server and to each user's `copies`, which are newest first. */
async function applyOperation(users, operation) {
  const { kind, userIndex, recipientIndexes, copyIndex } = operation;
  const user = users[userIndex];
  const copy = user.copies[copyIndex % user.copies.length];
  if (!copy || kind === "send" || kind === "reply") {
    const parent = kind === "reply" ? copy : undefined;
    const recipients = recipientIndexes.map(index => users[index]);
    const { id } = await sendTestMail(user, recipients, {
      replyToId: parent?.id
    });
    for (const participant of new Set([user, ...recipients])) {
      const inbox = recipients.includes(participant);
      const sent = participant === user;
      const rootId = parent?.rootId ?? id;
      participant.copies.unshift({
        id,
        rootId,
        inbox,
        sent,
        read: !inbox,
        isTrashed: false
      });
    }
  } else if (kind === "delete") {
    await deleteMailPermanently(user, copy.id);
    user.copies = user.copies.filter(other => other !== copy);
  } else {
    const change =
      kind === "read" ? { read: !copy.read } : { isTrashed: !copy.isTrashed };
    await user.call("updateMails", { body: { ids: [copy.id], ...change } });
    Object.assign(copy, change);
  }
}

function listExpectedThreads({ copies }, folder) {
  const isTrash = folder === "trash";
  const visibleCopies = copies.filter(copy => copy.isTrashed === isTrash);
  const threadsByRootId = new Map();
  for (const copy of visibleCopies.filter(copy => isTrash || copy[folder])) {
    if (threadsByRootId.has(copy.rootId)) continue;
    const members = visibleCopies.filter(other => other.rootId === copy.rootId);
    const unreadCount = members.filter(member => !member.read).length;
    threadsByRootId.set(copy.rootId, {
      id: copy.id,
      mailIds: listIds(members),
      unreadCount
    });
  }
  return [...threadsByRootId.values()];
}

async function listActualThreads(user, folder) {
  const { items } = await user.call("listMailThreads", { query: { folder } });
  return Promise.all(
    items.map(async ({ id, unreadIds, mailIds: summaryIds }) => {
      const mailIds = listIds((await getThread(user, { id })).items);
      assert.deepEqual(new Set(summaryIds), new Set(mailIds));
      return { id, mailIds, unreadCount: unreadIds.length };
    })
  );
}

test("after any sequence of operations, each person's threads match a model", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 15, maxLength: 25 }),
      async operations => {
        const users = (await createMailUsers(server)).map(user => ({
          ...user,
          copies: []
        }));
        for (const operation of operations) {
          await applyOperation(users, operation);
        }
        for (const user of users) {
          for (const folder of ["inbox", "sent", "trash"]) {
            assert.deepEqual(
              await listActualThreads(user, folder),
              listExpectedThreads(user, folder)
            );
          }
        }
      }
    ),
    { seed: 11, numRuns: 8 }
  ));
