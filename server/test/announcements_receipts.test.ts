import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  updateMember
} from "@chancery/test/support/test_admin";
import { publishAnnouncement } from "@chancery/test/support/test_announcements";

const server = await startSuiteServer();

/** `reader` has read it and `member` has not. */
async function createPartlyReadAnnouncement() {
  const department = await createDepartment(server);
  const { admin } = department;
  const reader = await department.createApprover();
  const params = { id: (await publishAnnouncement(admin)).id };
  await reader.call("markAnnouncementRead", { params });
  const sendReminder = () => admin.call("sendAnnouncementReminder", { params });
  async function getCounts() {
    const { readCount, unreadCount } = await admin.call(
      "getAnnouncementReceipts",
      { params }
    );
    return { readCount, unreadCount };
  }
  return { ...department, reader, params, sendReminder, getCounts };
}

test("the author lists who has and has not read it", async () => {
  const { admin, member, reader, params } =
    await createPartlyReadAnnouncement();
  for (const [status, expectedUser] of [
    ["read", reader],
    ["unread", member]
  ]) {
    const { items } = await admin.call("listAnnouncementRecipients", {
      params,
      query: { status }
    });
    assert.deepEqual(
      items.map(item => item.id),
      [expectedUser.id]
    );
  }
});

test("recipients are paged by name", async () => {
  const unit = await server.createUnit();
  for (const name of ["Cy", "Bo", "Ann", "Bo"]) {
    await server.createUser({ name, unitId: unit.id });
  }
  const { id } = await publishAnnouncement(server.admin, {
    targetUnitIds: [unit.id]
  });
  const getPage = cursor =>
    server.admin.call("listAnnouncementRecipients", {
      params: { id },
      query: { status: "unread", limit: 2, cursor }
    });
  const firstPage = await getPage(undefined);
  const lastPage = await getPage(firstPage.nextCursor);
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(item => item.name),
    ["Ann", "Bo", "Bo", "Cy"]
  );
});

for (const route of [
  "getAnnouncementReceipts",
  "listAnnouncementRecipients",
  "sendAnnouncementReminder"
]) {
  test(`${route} refuses an admin who is not the author`, async () => {
    const { params } = await createPartlyReadAnnouncement();
    await assert.rejects(
      server.admin.call(route, { params, query: { status: "read" } }),
      { status: 403 }
    );
  });
}

test("a transferred recipient still counts", async () => {
  const { member, getCounts } = await createPartlyReadAnnouncement();
  await updateMember(server.admin, member, { unitId: server.admin.unitId });
  assert.deepEqual(await getCounts(), { readCount: 1, unreadCount: 1 });
});

test("a member who joins later does not count", async () => {
  const { team, params, getCounts } = await createPartlyReadAnnouncement();
  const newMember = await server.createUser({ unitId: team.id });
  await newMember.call("markAnnouncementRead", { params });
  assert.deepEqual(await getCounts(), { readCount: 1, unreadCount: 1 });
});

test("a disabled recipient counts only after reading", async () => {
  const { member, reader, getCounts } = await createPartlyReadAnnouncement();
  for (const user of [member, reader]) {
    await updateMember(server.admin, user, { status: "disabled" });
  }
  assert.deepEqual(await getCounts(), { readCount: 1, unreadCount: 0 });
});

test("a reminder notifies only those who have not read it", async () => {
  const { member, sendReminder } = await createPartlyReadAnnouncement();
  const socket = await member.openSocket();
  assert.deepEqual(await sendReminder(), { remindedCount: 1 });
  const { template } = await socket.takeFrame("notification.show");
  assert.equal(template, "announcement_reminder");
});

test("the next reminder is allowed after one hour", async () => {
  const { sendReminder } = await createPartlyReadAnnouncement();
  server.clock.setTime("2027-03-01T09:00:00Z");
  await sendReminder();
  server.clock.setTime("2027-03-01T09:59:00Z");
  await assert.rejects(sendReminder(), {
    status: 429,
    code: "announcement_reminded_recently"
  });
  server.clock.setTime("2027-03-01T10:01:00Z");
  await assert.doesNotReject(sendReminder());
});

test("one of several concurrent reminders succeeds", async () => {
  const { sendReminder } = await createPartlyReadAnnouncement();
  const results = await Promise.allSettled([1, 2, 3].map(sendReminder));
  assert.equal(
    results.filter(({ status }) => status === "fulfilled").length,
    1
  );
});

test("a withdrawn announcement allows no reminder", async () => {
  const { admin, params, sendReminder } = await createPartlyReadAnnouncement();
  await admin.call("withdrawAnnouncement", { params });
  await assert.rejects(sendReminder(), { code: "announcement_withdrawn" });
});
