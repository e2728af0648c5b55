import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { createAttendanceDriver } from "@chancery/test/support/test_attendance";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();
const { createHead, updateUser } = createAttendanceDriver(server);
const department = await server.createUnit();
const team = await server.createUnit("Team", department.id);
const teamHead = await createHead(team.id);
const departmentHead = await createHead(department.id);
const colleague = await server.createUser({ unitId: team.id });
const outsideAdmin = await server.createUser({
  unitId: (await server.createUnit()).id,
  role: "admin"
});

function createMember() {
  return server.createUser({ unitId: team.id });
}

function sendCheckIn(user, fields = {}) {
  return user.call("createCheckIn", {
    body: {
      id: randomUUID(),
      lat: 31.2,
      lng: 121.4,
      address: "North Bridge",
      ...fields
    }
  });
}

async function isInTeamList(viewer, checkIn) {
  const { items } = await viewer.call("listCheckIns", {
    query: { scope: "team", limit: 200 }
  });
  return items.some(item => item.id === checkIn.id);
}

test("a check-in keeps when it was taken and when it arrived", async () => {
  server.clock.setTime("2027-03-01T08:00:00Z");
  const { at, receivedAt } = await sendCheckIn(await createMember(), {
    at: "2027-03-01T10:00:00+08:00"
  });
  assert.deepEqual(
    [at, receivedAt],
    ["2027-03-01T02:00:00.000Z", "2027-03-01T08:00:00.000Z"]
  );
});

test("a phone clock that runs ahead cannot date a check-in in the future", async () => {
  const { at, receivedAt } = await sendCheckIn(await createMember(), {
    at: "2199-01-01T00:00:00Z"
  });
  assert.equal(at, receivedAt);
});

test("a repeated id changes nothing", async () => {
  const user = await createMember();
  const { url } = await uploadTestFile(user, "site.jpg");
  const checkIn = await sendCheckIn(user, { photoUrls: [url] });
  assert.deepEqual(
    await sendCheckIn(user, { id: checkIn.id, address: "Elsewhere" }),
    checkIn
  );
});

test("another user's id returns 409", async () => {
  const { id } = await sendCheckIn(await createMember());
  await assert.rejects(sendCheckIn(colleague, { id }), {
    status: 409,
    code: "id_conflict"
  });
});

test("nine photos are kept in order", async () => {
  const user = await createMember();
  const files = await Promise.all(
    Array.from({ length: 9 }, () => uploadTestFile(user, "site.jpg"))
  );
  const photoUrls = files.map(file => file.url);
  const checkIn = await sendCheckIn(user, { photoUrls });
  assert.deepEqual(checkIn.photoUrls, photoUrls);
});

test("ten photos are refused", async () => {
  const user = await createMember();
  const files = await Promise.all(
    Array.from({ length: 10 }, () => uploadTestFile(user, "site.jpg"))
  );
  const photoUrls = files.map(file => file.url);
  await assert.rejects(sendCheckIn(user, { photoUrls }), {
    details: { fields: { photoUrls: "too_many:9" } }
  });
});

test("a file that is not a photo is refused and nothing is saved", async () => {
  const user = await createMember();
  const { url } = await uploadTestFile(user, "notes.pdf");
  await assert.rejects(sendCheckIn(user, { photoUrls: [url] }), {
    code: "attachment_wrong_kind"
  });
  assert.deepEqual((await user.call("listCheckIns", { query: {} })).items, []);
});

test("the history pages through check-ins with equal times", async () => {
  const user = await createMember();
  const checkIns = await Promise.all(
    [1, 2, 3].map(() => sendCheckIn(user, { at: "2020-01-01T00:00:00Z" }))
  );
  const firstPage = await user.call("listCheckIns", { query: { limit: 2 } });
  const lastPage = await user.call("listCheckIns", {
    query: { limit: 2, cursor: firstPage.nextCursor }
  });
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(item => item.id),
    checkIns
      .map(item => item.id)
      .sort()
      .reverse()
  );
});

for (const [name, viewer, isVisible] of [
  ["the unit's head", teamHead, true],
  ["the person's admin", server.admin, true],
  ["a higher unit's head", departmentHead, false],
  ["a colleague", colleague, false],
  ["another unit's admin", outsideAdmin, false]
]) {
  test(`${name} ${isVisible ? "sees" : "does not see"} a check-in and its photo`, async () => {
    const user = await createMember();
    const { url } = await uploadTestFile(user, "site.jpg");
    const checkIn = await sendCheckIn(user, { photoUrls: [url] });
    assert.equal(await isInTeamList(viewer, checkIn), isVisible);
    assert.equal(
      (await viewer.sendRequest("GET", url)).status,
      isVisible ? 200 : 404
    );
  });
}

test("a former head loses access at a transfer", async () => {
  const user = await createMember();
  const checkIn = await sendCheckIn(user);
  await updateUser(user, { unitId: department.id });
  assert.equal(await isInTeamList(teamHead, checkIn), false);
});

test("opening the team's check-ins is recorded for the people in them", async () => {
  const user = await createMember();
  await isInTeamList(teamHead, await sendCheckIn(user));
  const { items } = await user.call("listRecordViews", { query: {} });
  assert.deepEqual(
    items.map(view => view.action),
    ["locations_viewed"]
  );
});
