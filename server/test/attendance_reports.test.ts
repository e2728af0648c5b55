import assert from "node:assert/strict";
import { test } from "node:test";
import { sumAttendanceTotals } from "@chancery/shared";
import {
  createExampleOffice,
  EXAMPLE_RULE
} from "@chancery/test/support/example_office";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { listAuditEvents } from "@chancery/test/support/test_admin";
import { createAttendanceDriver } from "@chancery/test/support/test_attendance";
import readExcelFile from "read-excel-file/node";

const server = await startSuiteServer();
const { setTime, sendPunch, getTotals, recordTrip, updateUser, createHead } =
  createAttendanceDriver(server);
const month = "2027-03";

/** A team below the example unit, whose member is late on 1 March. */
async function createTeam(memberFields = {}) {
  const { unit } = await createExampleOffice(server);
  const team = await server.createUnit("Team", unit.id);
  const member = await server.createUser({ unitId: team.id, ...memberFields });
  await sendPunch(member, "in", "2027-03-01T09:30", {
    reason: "At the clinic"
  });
  setTime("2027-03-03T08:00");
  return { unit, team, member };
}

function listRows(unitId, query = {}, reportMonth = month) {
  return server.admin.call("listAttendanceReportRows", {
    params: { unitId, month: reportMonth },
    query
  });
}

async function findRow(unitId, user) {
  const { items } = await listRows(unitId);
  return items.find(row => row.user.id === user.id);
}

/** Follows the cursors with one row on each page. */
async function listPagedNames(unitId, query = {}) {
  const names = [];
  let cursor;
  do {
    const page = await listRows(unitId, { ...query, cursor, limit: 1 });
    names.push(...page.items.map(row => row.user.name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

/** Ann and Eve are late once, Dee twice, and Fay never. Bo and Cy left before March. */
async function createLateTeam() {
  const { unit } = await createExampleOffice(server);
  const team = await server.createUnit("Team", unit.id);
  const [ann, bo, cy, dee, eve] = await Promise.all(
    ["Ann", "Bo", "Cy", "Dee", "Eve", "Fay"].map(name =>
      server.createUser({ unitId: team.id, name })
    )
  );
  await updateUser(bo, { unitId: unit.id });
  await updateUser(cy, { unitId: unit.id });
  for (const member of [ann, dee, eve]) {
    await sendPunch(member, "in", "2027-03-01T09:30");
  }
  await sendPunch(dee, "in", "2027-03-02T09:30");
  return team;
}

function getMemberMonth(viewer, unitId, user) {
  return viewer.call("getAttendanceReportMember", {
    params: { unitId, month, userId: user.id }
  });
}

async function listViewActions(user) {
  const { items } = await user.call("listRecordViews", { query: {} });
  return items.map(view => view.action).sort();
}

test("a report row, its days and the person's own month agree", async () => {
  const { unit, member } = await createTeam();
  await recordTrip(member, "2027-03-16", "2027-03-18");
  const expectedTotals = await getTotals(member);
  assert.deepEqual((await findRow(unit.id, member)).totals, expectedTotals);
  assert.deepEqual(
    (await getMemberMonth(server.admin, unit.id, member)).totals,
    expectedTotals
  );
});

test("pages list everyone once by name, and skip former members", async () => {
  const team = await createLateTeam();
  assert.deepEqual(await listPagedNames(team.id), ["Ann", "Dee", "Eve", "Fay"]);
});

test("pages for a figure list those who have it, the highest first", async () => {
  const team = await createLateTeam();
  assert.deepEqual(await listPagedNames(team.id, { figure: "late" }), [
    "Dee",
    "Ann",
    "Eve"
  ]);
});

test("a search finds a person only within the unit", async () => {
  const team = await createLateTeam();
  await server.createUser({ name: "Eve Outsider" });
  assert.deepEqual(await listPagedNames(team.id, { q: "eve" }), ["Eve"]);
});

test("a unit's totals are the sums of its rows", async () => {
  const team = await createLateTeam();
  const { items } = await listRows(team.id);
  const { totals } = await server.admin.call("getAttendanceReport", {
    params: { unitId: team.id, month }
  });
  assert.equal(totals.late, 4);
  assert.deepEqual(totals, sumAttendanceTotals(items.map(row => row.totals)));
});

test("a transfer divides the month between the two units", async () => {
  const { unit, team, member } = await createTeam();
  const newTeam = await server.createUnit("New team", unit.id);
  await updateUser(member, { unitId: newTeam.id });
  const rows = await Promise.all(
    [team, newTeam, unit].map(({ id }) => findRow(id, member))
  );
  assert.deepEqual(
    rows.map(row => row.totals.workingDays),
    [2, 20, 22]
  );
});

test("a deleted unit's days stay in its parent's report", async () => {
  const { unit, team, member } = await createTeam();
  await server.admin.call("setAttendanceRule", {
    params: { id: team.id },
    body: EXAMPLE_RULE
  });
  await updateUser(member, { unitId: server.admin.unitId });
  await server.admin.call("deleteUnit", { params: { id: team.id } });
  const { totals } = await findRow(unit.id, member);
  assert.deepEqual([totals.late, totals.missing], [1, 1]);
});

test("a disabled person is in the report of their last month only", async () => {
  const { team, member } = await createTeam();
  await updateUser(member, { status: "disabled" });
  const april = await listRows(team.id, {}, "2027-04");
  assert.equal((await findRow(team.id, member)).totals.workingDays, 2);
  assert.deepEqual(april.items, []);
});

for (const [name, createViewer] of Object.entries({
  "a colleague": ({ team }) => server.createUser({ unitId: team.id }),
  "an approver who is not the head": ({ team }) =>
    server.createUser({ unitId: team.id, role: "approver" }),
  "another unit's head": async ({ unit }) =>
    createHead((await server.createUnit("Other", unit.id)).id),
  "a lower unit's admin": async ({ team }) =>
    server.createUser({
      unitId: (await server.createUnit("Lower", team.id)).id,
      role: "admin"
    })
})) {
  test(`${name} gets no report, days or export`, async () => {
    const office = await createTeam();
    const viewer = await createViewer(office);
    const params = { unitId: office.team.id, month, userId: office.member.id };
    for (const route of [
      "getAttendanceReport",
      "listAttendanceReportRows",
      "getAttendanceReportMember",
      "exportAttendanceReport"
    ]) {
      await assert.rejects(viewer.call(route, { params }), { status: 403 });
    }
  });
}

test("a head cannot read an outsider through their own unit", async () => {
  const { unit, member } = await createTeam();
  const otherTeam = await server.createUnit("Other", unit.id);
  await assert.rejects(
    getMemberMonth(await createHead(otherTeam.id), otherTeam.id, member),
    { status: 404 }
  );
});

test("the unit's head sees locations", async () => {
  const { team, member } = await createTeam();
  const { days } = await getMemberMonth(
    await createHead(team.id),
    team.id,
    member
  );
  assert.equal(days[0].punches[0].lat, EXAMPLE_RULE.lat);
});

test("a view of locations is recorded for their subject", async () => {
  const { team, member } = await createTeam();
  await getMemberMonth(await createHead(team.id), team.id, member);
  assert.deepEqual(await listViewActions(member), [
    "attendance_viewed",
    "locations_viewed"
  ]);
});

test("a higher unit's head sees times without locations", async () => {
  const { unit, team, member } = await createTeam();
  const { days } = await getMemberMonth(
    await createHead(unit.id),
    team.id,
    member
  );
  const { localTime, lat, lng, distanceM, reason } = days[0].punches[0];
  assert.deepEqual(
    [localTime, lat, lng, distanceM, reason],
    ["09:30:00", null, null, null, null]
  );
});

for (const route of ["getAttendanceReport", "listAttendanceReportRows"]) {
  test(`${route} is recorded for each person in the report`, async () => {
    const { team, member } = await createTeam();
    await server.admin.call(route, { params: { unitId: team.id, month } });
    assert.deepEqual(await listViewActions(member), ["attendance_viewed"]);
  });
}

test("the audit log shows an opened report as one event", async () => {
  const { team, member } = await createTeam();
  await server.createUser({ unitId: team.id });
  await findRow(team.id, member);
  const events = await listAuditEvents(server.admin, {
    category: "recordViews",
    unitId: team.id
  });
  assert.deepEqual(
    events.map(event => event.details),
    [{ period: month, memberCount: 2 }]
  );
});

test("the audit log of one person shows their part of an opened report", async () => {
  const { team, member } = await createTeam();
  await findRow(team.id, member);
  const events = await listAuditEvents(server.admin, {
    category: "recordViews",
    userId: member.id
  });
  assert.deepEqual(
    events.map(event => event.subject.id),
    [member.id]
  );
});

test("the export has the totals and their dates, and a name stays text", async () => {
  const { team, member } = await createTeam({ name: "=1+1" });
  const bytes = await server.admin.call("exportAttendanceReport", {
    params: { unitId: team.id, month },
    query: {}
  });
  const [totals, details] = await readExcelFile(bytes);
  assert.deepEqual(totals.data[1], [
    member.workId,
    "=1+1",
    "Team",
    22,
    1,
    0,
    0,
    1,
    1,
    0,
    1,
    0,
    0,
    0
  ]);
  assert.deepEqual(
    details.data.slice(1).map(row => row.slice(2)),
    [
      ["2027-03-01", "Late", 1],
      ["2027-03-01", "No clock-out", 1],
      ["2027-03-02", "Missing", 1]
    ]
  );
});
