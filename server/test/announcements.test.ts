import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  updateMember
} from "@chancery/test/support/test_admin";
import {
  countUnreadAnnouncements,
  publishAnnouncement
} from "@chancery/test/support/test_announcements";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();
const otherDepartment = await createDepartment(server);

async function createAnnouncement() {
  const department = await createDepartment(server);
  const { url } = await uploadTestFile(department.admin, "plan.txt");
  const announcement = await publishAnnouncement(department.admin, {
    attachments: [url]
  });
  return { ...department, announcement, params: { id: announcement.id } };
}

async function assertVisibility(user, { id, attachments }, isVisible) {
  const { items } = await user.call("listAnnouncements", {
    query: { limit: 200 }
  });
  assert.equal(
    items.some(item => item.id === id),
    isVisible
  );
  for (const url of [`/announcements/${id}`, ...attachments]) {
    const response = await user.sendRequest("GET", url);
    assert.equal(response.status, isVisible ? 200 : 404);
  }
}

test("a member of a descendant unit sees an announcement", async () => {
  const { member, announcement } = await createAnnouncement();
  await assertVisibility(member, announcement, true);
});

for (const [name, viewer, isVisible] of [
  ["an admin of the parent unit", server.admin, true],
  [
    "a member of the parent unit",
    await server.createUser({ unitId: server.admin.unitId }),
    false
  ],
  ["a member of another unit", otherDepartment.member, false],
  ["an admin of another unit", otherDepartment.admin, false]
]) {
  test(`${name} ${isVisible ? "sees" : "does not see"} an announcement`, async () => {
    const { announcement } = await createAnnouncement();
    await assertVisibility(viewer, announcement, isVisible);
  });
}

test("a staff member cannot publish", async () => {
  await assert.rejects(publishAnnouncement(otherDepartment.member), {
    status: 403
  });
});

test("one target outside the admin's subtree is refused", async () => {
  const { admin, team } = otherDepartment;
  await assert.rejects(
    publishAnnouncement(admin, {
      targetUnitIds: [team.id, server.admin.unitId]
    }),
    { status: 403, code: "announcement_outside_scope" }
  );
});

test("an unknown target is refused", async () => {
  await assert.rejects(
    publishAnnouncement(server.admin, { targetUnitIds: [randomUUID()] }),
    { code: "unknown_unit" }
  );
});

test("overlapping targets reach a member once", async () => {
  const { admin, member, unit, team } = await createDepartment(server);
  await publishAnnouncement(admin, {
    targetUnitIds: [unit.id, team.id, team.id]
  });
  assert.equal(await countUnreadAnnouncements(member), 1);
});

test("concurrent retries notify a member once", async () => {
  const { admin, member } = await createDepartment(server);
  const socket = await member.openSocket();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => publishAnnouncement(admin, { id })));
  await socket.flushFrames();
  assert.equal(
    socket.frames.filter(({ type }) => type === "notification.show").length,
    1
  );
});

test("different content under a published id is refused", async () => {
  const { admin, params } = await createAnnouncement();
  await assert.rejects(
    publishAnnouncement(admin, { ...params, title: "Changed" }),
    { code: "announcement_already_published" }
  );
});

test("another admin's id is refused", async () => {
  const { params } = await createAnnouncement();
  await assert.rejects(publishAnnouncement(otherDepartment.admin, params), {
    code: "id_conflict"
  });
});

test("the list pages newest first", async () => {
  const { admin, member } = await createDepartment(server);
  for (const time of ["09:00", "09:01", "09:02"]) {
    server.clock.setTime(`2027-03-01T${time}:00Z`);
    await publishAnnouncement(admin, { title: time });
  }
  const firstPage = await member.call("listAnnouncements", {
    query: { limit: 2 }
  });
  const lastPage = await member.call("listAnnouncements", {
    query: { cursor: firstPage.nextCursor }
  });
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(item => item.title),
    ["09:02", "09:01", "09:00"]
  );
});

test("reading removes only that announcement from the unread list", async () => {
  const { admin, member, params } = await createAnnouncement();
  const unread = await publishAnnouncement(admin);
  await member.call("markAnnouncementRead", { params });
  const { items } = await member.call("listAnnouncements", {
    query: { scope: "unread" }
  });
  assert.deepEqual(
    items.map(item => item.id),
    [unread.id]
  );
});

test("reading dismisses the notification", async () => {
  const { member, params } = await createAnnouncement();
  const socket = await member.openSocket();
  await member.call("markAnnouncementRead", { params });
  assert.deepEqual(await socket.takeFrame("notification.dismiss"), {
    category: "announcement",
    recordId: params.id
  });
});

test("a recipient keeps an announcement after a transfer", async () => {
  const { member, announcement } = await createAnnouncement();
  await updateMember(server.admin, member, { unitId: otherDepartment.team.id });
  await assertVisibility(member, announcement, true);
});

test("a member who joins later sees it without an unread mark", async () => {
  const { team, announcement } = await createAnnouncement();
  const newMember = await server.createUser({ unitId: team.id });
  await assertVisibility(newMember, announcement, true);
  assert.equal(await countUnreadAnnouncements(newMember), 0);
});

test("a withdrawn announcement is visible to its author only", async () => {
  const { admin, member, announcement, params } = await createAnnouncement();
  await admin.call("withdrawAnnouncement", { params });
  await assertVisibility(member, announcement, false);
  await assertVisibility(admin, announcement, true);
});

test("a withdrawn announcement does not count as unread", async () => {
  const { admin, member, params } = await createAnnouncement();
  await admin.call("withdrawAnnouncement", { params });
  assert.equal(await countUnreadAnnouncements(member), 0);
});

test("the author sees which admin withdrew an announcement", async () => {
  const { admin, params } = await createAnnouncement();
  await server.admin.call("withdrawAnnouncement", { params });
  const { withdrawnBy } = await admin.call("getAnnouncement", { params });
  assert.equal(withdrawnBy.id, server.admin.id);
});

for (const role of ["staff", "admin"]) {
  test(`the ${role} role in a descendant unit cannot withdraw`, async () => {
    const { team, params } = await createAnnouncement();
    const user = await server.createUser({ unitId: team.id, role });
    await assert.rejects(user.call("withdrawAnnouncement", { params }), {
      status: 403
    });
  });
}

test("an announcement keeps the name of a deleted unit", async () => {
  const unit = await server.createUnit();
  const { id } = await publishAnnouncement(server.admin, {
    targetUnitIds: [unit.id]
  });
  await server.admin.call("deleteUnit", { params: { id: unit.id } });
  const { targetUnitNames } = await server.admin.call("getAnnouncement", {
    params: { id }
  });
  assert.deepEqual(targetUnitNames, [unit.name]);
});
