import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  listAuditEvents,
  updateMember,
  updateUnit
} from "@chancery/test/support/test_admin";
import { readSheet } from "read-excel-file/node";
import { recordRecordViews } from "../src/service/audit/record_views";

const server = await startSuiteServer();

async function listActions(admin, query) {
  return (await listAuditEvents(admin, query)).map(event => event.action);
}

async function listRecordViews(user) {
  return (await user.call("listRecordViews", { query: {} })).items;
}

function viewAttendance(viewer, subject, time) {
  server.clock.setTime(new Date(`2027-03-01T${time}:00Z`));
  return recordRecordViews(server.context, viewer, {
    action: "attendance_viewed",
    userIds: [subject.id],
    period: "2027-02"
  });
}

test("an edit is logged with its actor, subject, unit and both values", async () => {
  const { admin, team, member } = await createDepartment(server);
  await updateMember(admin, member, { role: "approver", name: member.name });
  const [{ action, actor, subject, unitPath, details }] =
    await listAuditEvents(admin);
  assert.deepEqual(
    [action, actor.id, subject.id, unitPath, details],
    [
      "user_updated",
      admin.id,
      member.id,
      team.path,
      { role: "approver", previousRole: "staff" }
    ]
  );
});

test("a change that is rolled back leaves no event", async () => {
  const { admin, team, member } = await createDepartment(server);
  await assert.rejects(
    updateUnit(admin, team, { name: "Budget", headId: member.id })
  );
  assert.deepEqual(await listActions(admin, { category: "units" }), [
    "unit_created",
    "unit_created"
  ]);
});

test("sign-ins and failures are logged, newest first", async () => {
  const { admin, member } = await createDepartment(server);
  const signIn = password =>
    server.anonymous.call("signIn", {
      body: { login: member.workId, password }
    });
  await assert.rejects(signIn("wrong"));
  await signIn(member.password);
  assert.deepEqual(await listActions(admin, { category: "signIns" }), [
    "signed_in",
    "sign_in_failed"
  ]);
});

test("filtering by an outsider shows none of their events", async () => {
  const { admin } = await createDepartment(server);
  const { member } = await createDepartment(server);
  assert.deepEqual(await listActions(server.admin, { userId: member.id }), [
    "user_created"
  ]);
  assert.deepEqual(await listActions(admin, { userId: member.id }), []);
});

test("a unit that moves into an admin's scope brings none of its earlier events", async () => {
  const { admin, team } = await createDepartment(server);
  const { team: moved } = await createDepartment(server);
  await updateUnit(server.admin, moved, { parentId: team.id });
  assert.deepEqual(await listActions(admin, { unitId: moved.id }), [
    "unit_moved"
  ]);
});

test("a deleted unit's events keep its path", async () => {
  const { admin, unit } = await createDepartment(server);
  const { id, path } = await server.createUnit("Works", unit.id);
  await admin.call("deleteUnit", { params: { id } });
  const [{ action, unitPath }] = await listAuditEvents(admin);
  assert.deepEqual([action, unitPath], ["unit_deleted", path]);
});

test("a period includes its start and excludes its end", async () => {
  const { admin, member } = await createDepartment(server);
  for (const day of ["01", "02", "03"]) {
    server.clock.setTime(new Date(`2020-03-${day}T00:00:00+08:00`));
    await updateMember(admin, member, { title: day });
  }
  const events = await listAuditEvents(admin, {
    from: "2020-03-02T00:00:00+08:00",
    to: "2020-03-03T00:00:00+08:00"
  });
  assert.deepEqual(
    events.map(event => event.details.title),
    ["02"]
  );
});

test("pages list simultaneous events once each", async () => {
  server.clock.setTime(new Date("2020-03-01T00:00:00Z"));
  const { admin } = await createDepartment(server);
  const first = await admin.call("listAuditEvents", { query: { limit: 3 } });
  const rest = await listAuditEvents(admin, { cursor: first.nextCursor });
  assert.equal(rest.length, 1);
  assert.deepEqual([...first.items, ...rest], await listAuditEvents(admin));
});

test("an export holds the filtered events in the admin's language and time zone", async () => {
  const { admin, team, member } = await createDepartment(server);
  server.clock.setTime(new Date("2020-02-29T23:50:00Z"));
  await updateMember(admin, member, { role: "approver" });
  const file = await admin.call("exportAuditEvents", {
    query: {
      to: "2020-03-02T00:00:00Z",
      language: "zh-CN",
      timeZone: "Asia/Shanghai"
    }
  });
  assert.deepEqual((await readSheet(file)).slice(1), [
    [
      "2020-03-01 07:50:00",
      "编辑成员",
      admin.name,
      admin.workId,
      member.name,
      member.workId,
      team.path,
      "角色: 员工 → 审批人"
    ]
  ]);
});

test("exports are logged", async () => {
  const { admin } = await createDepartment(server);
  await admin.call("exportStaff", { query: {} });
  await admin.call("exportAuditEvents", { query: {} });
  assert.deepEqual(await listActions(admin, { category: "exports" }), [
    "audit_log_exported",
    "staff_exported"
  ]);
});

test("only its subject lists a view of their records", async () => {
  const { admin, member } = await createDepartment(server);
  await viewAttendance(admin, member, "10:00");
  const views = await listRecordViews(member);
  assert.deepEqual(
    views.map(({ viewer, period }) => [viewer.id, period]),
    [[admin.id, "2027-02"]]
  );
  assert.deepEqual(await listRecordViews(admin), []);
});

test("opening one's own records is not logged", async () => {
  const user = await server.createUser();
  await viewAttendance(user, user, "10:00");
  assert.deepEqual(await listRecordViews(user), []);
});

test("a view repeated within ten minutes is logged once", async () => {
  const { admin, member } = await createDepartment(server);
  for (const time of ["10:00", "10:09", "10:10"]) {
    await viewAttendance(admin, member, time);
  }
  assert.deepEqual(
    (await listRecordViews(member)).map(view => view.at),
    ["2027-03-01T10:10:00.000Z", "2027-03-01T10:00:00.000Z"]
  );
});
