import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { updateMember } from "@chancery/test/support/test_admin";
import { saveWorkLog } from "@chancery/test/support/test_work_logs";

const server = await startSuiteServer();

async function createSharedLog(fields = {}) {
  const author = await server.createUser();
  const recipient = await server.createUser();
  const recipientIds = [recipient.id];
  const id = await saveWorkLog(author, { recipientIds, ...fields });
  const editLog = changes =>
    saveWorkLog(author, { id, recipientIds, ...changes });
  return { author, recipient, id, params: { id }, editLog };
}

function getLog(user, id) {
  return user.call("getWorkLog", { params: { id } });
}

async function countUnread(user) {
  return (await user.call("getWorkLogOverview")).unreadCount;
}

test("a recipient reads every field", async () => {
  const content = {
    period: "week",
    date: "2027-03-03",
    done: "完成预算初审\nSecond line",
    planned: "Hearing",
    issues: "Late figures"
  };
  const { recipient, id } = await createSharedLog(content);
  const { period, date, done, planned, issues } = await getLog(recipient, id);
  assert.deepEqual({ period, date, done, planned, issues }, content);
});

test("an admin cannot open a log", async () => {
  const { id } = await createSharedLog();
  await assert.rejects(getLog(server.admin, id), { status: 404 });
});

for (const scope of ["own", "received"]) {
  test(`an admin's ${scope} list has no other user's log`, async () => {
    await createSharedLog();
    const { items } = await server.admin.call("listWorkLogs", {
      query: { scope }
    });
    assert.deepEqual(items, []);
  });

  test(`the ${scope} list pages through every log once`, async () => {
    const { author, recipient, id } = await createSharedLog();
    const secondId = await saveWorkLog(author, {
      recipientIds: [recipient.id]
    });
    const user = scope === "own" ? author : recipient;
    const firstPage = await user.call("listWorkLogs", {
      query: { scope, limit: 1 }
    });
    const lastPage = await user.call("listWorkLogs", {
      query: { scope, cursor: firstPage.nextCursor }
    });
    assert.deepEqual(
      [...firstPage.items, ...lastPage.items].map(item => item.id).sort(),
      [id, secondId].sort()
    );
  });
}

test("a recipient cannot edit a log", async () => {
  const { recipient, id } = await createSharedLog();
  await assert.rejects(saveWorkLog(recipient, { id }), { code: "id_conflict" });
});

test("a recipient cannot delete a log", async () => {
  const { recipient, params } = await createSharedLog();
  await assert.rejects(recipient.call("deleteWorkLog", { params }), {
    status: 403
  });
});

test("a blank done section is refused", async () => {
  await assert.rejects(saveWorkLog(server.admin, { done: " \n" }), {
    details: { fields: { done: "required" } }
  });
});

test("an unknown recipient is refused", async () => {
  await assert.rejects(
    saveWorkLog(server.admin, { recipientIds: [randomUUID()] }),
    { code: "unknown_user" }
  );
});

test("the author and duplicates are dropped from the recipients", async () => {
  const { author, recipient, id, editLog } = await createSharedLog();
  await editLog({ recipientIds: [recipient.id, author.id, recipient.id] });
  assert.deepEqual((await getLog(author, id)).recipientIds, [recipient.id]);
});

test("concurrent retries notify a recipient once", async () => {
  const recipient = await server.createUser();
  const socket = await recipient.openSocket();
  const fields = {
    id: randomUUID(),
    revisionId: randomUUID(),
    recipientIds: [recipient.id]
  };
  await Promise.all([1, 2, 3].map(() => saveWorkLog(server.admin, fields)));
  await socket.flushFrames();
  assert.equal(
    socket.frames.filter(({ type }) => type === "notification.show").length,
    1
  );
});

test("a delayed retry does not overwrite a later edit", async () => {
  const revisionId = randomUUID();
  const { author, id, editLog } = await createSharedLog({ revisionId });
  await editLog({ done: "Corrected" });
  await editLog({ revisionId });
  assert.equal((await getLog(author, id)).done, "Corrected");
});

test("a deleted log is hidden from its recipient", async () => {
  const { author, recipient, id, params } = await createSharedLog();
  await author.call("deleteWorkLog", { params });
  await assert.rejects(getLog(recipient, id), { status: 404 });
});

test("a delayed edit does not restore a deleted log", async () => {
  const { author, params, editLog } = await createSharedLog();
  await author.call("deleteWorkLog", { params });
  await assert.rejects(editLog({}), { code: "work_log_deleted" });
});

test("a removed recipient loses access", async () => {
  const { recipient, id, editLog } = await createSharedLog();
  await editLog({ recipientIds: [] });
  await assert.rejects(getLog(recipient, id), { status: 404 });
});

test("reading dismisses the notification", async () => {
  const { recipient, id, params } = await createSharedLog();
  const socket = await recipient.openSocket();
  await recipient.call("markWorkLogRead", { params });
  assert.deepEqual(await socket.takeFrame("notification.dismiss"), {
    category: "workLog",
    recordId: id
  });
});

test("reading one log leaves the others unread", async () => {
  const { author, recipient, params } = await createSharedLog();
  await saveWorkLog(author, { recipientIds: [recipient.id] });
  await recipient.call("markWorkLogRead", { params });
  assert.equal(await countUnread(recipient), 1);
});

test("an edit of the text makes a log unread again", async () => {
  const { recipient, editLog } = await createSharedLog();
  await recipient.call("markAllWorkLogsRead");
  await editLog({ issues: "The figures were wrong" });
  assert.equal(await countUnread(recipient), 1);
});

test("adding a recipient keeps the others' read state", async () => {
  const { recipient, editLog } = await createSharedLog();
  await recipient.call("markAllWorkLogsRead");
  await editLog({ recipientIds: [server.admin.id, recipient.id] });
  assert.equal(await countUnread(recipient), 0);
});

test("only the author sees who else has read a log", async () => {
  const { author, recipient, id, params, editLog } = await createSharedLog();
  await editLog({ recipientIds: [recipient.id, server.admin.id] });
  await recipient.call("markWorkLogRead", { params });
  assert.deepEqual((await getLog(author, id)).readBy, [recipient.id]);
  assert.deepEqual((await getLog(server.admin, id)).readBy, []);
});

test("the default recipients are the active recipients of the newest log", async () => {
  server.clock.setTime("2027-03-01T09:00:00Z");
  const { author, recipient } = await createSharedLog();
  server.clock.setTime("2027-03-01T09:01:00Z");
  await saveWorkLog(author, { recipientIds: [recipient.id, server.admin.id] });
  await updateMember(server.admin, recipient, { status: "disabled" });
  const { defaultRecipientIds } = await author.call("getWorkLogOverview");
  assert.deepEqual(defaultRecipientIds, [server.admin.id]);
});

test("a log stays editable after its recipient is disabled", async () => {
  const { author, recipient, id, editLog } = await createSharedLog();
  await updateMember(server.admin, recipient, { status: "disabled" });
  await editLog({ done: "Corrected" });
  assert.equal((await getLog(author, id)).done, "Corrected");
});
