import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { assertFields, createRawOffice } from "@chancery/test/support/raw_api";
import { startSuiteServer } from "@chancery/test/support/suite_server";

const EVENTS_PATH = "/events?from=2027-03-22T00:00:00Z&to=2027-03-30T00:00:00Z";

const { createUser } = await createRawOffice(await startSuiteServer());
const [ann, bo] = [await createUser(), await createUser()];

function buildMail(subject = "Budget") {
  return {
    id: randomUUID(),
    toIds: [bo.id],
    ccIds: [],
    subject,
    body: "See you."
  };
}

function buildSeries() {
  return {
    id: randomUUID(),
    title: "Review",
    start: "2027-03-22T08:00:00.000Z",
    end: "2027-03-22T09:00:00.000Z",
    timeZone: "Europe/Paris",
    rrule: "weekly",
    visibility: "busy-only"
  };
}

async function createSeriesOwner() {
  const owner = await createUser();
  const series = await owner.requestJson("POST", "/events", buildSeries());
  return { owner, seriesPath: `/events/${series.id}` };
}

test("POST /mail answers the sent mail", async () => {
  const mail = buildMail();
  assertFields(await ann.requestJson("POST", "/mail", mail), {
    ...mail,
    threadId: String,
    fromId: ann.id,
    attachments: [],
    folder: "sent",
    read: true,
    sentAt: String
  });
});

test("GET /mail?folder= lists the caller's own copies, newest first", async () => {
  const mail = buildMail();
  await ann.requestJson("POST", "/mail", mail);
  const { items } = await bo.requestJson("GET", "/mail?folder=inbox");
  assertFields(items[0], { ...mail, folder: "inbox", read: false });
});

for (const change of [{ read: true }, { folder: "trash" }]) {
  test(`PATCH /mail/{id} accepts ${JSON.stringify(change)}`, async () => {
    const { id } = await ann.requestJson("POST", "/mail", buildMail());
    assertFields(await bo.requestJson("PATCH", `/mail/${id}`, change), {
      id,
      ...change
    });
  });
}

test("POST /events answers the event with its optional fields filled in", async () => {
  const series = buildSeries();
  assertFields(await ann.requestJson("POST", "/events", series), {
    ...series,
    ownerId: ann.id,
    location: "",
    attendeeIds: [],
    exceptions: [],
    reminderMin: Number
  });
});

test("GET /events lists each occurrence of another user's series", async () => {
  const { owner } = await createSeriesOwner();
  const { items } = await bo.requestJson(
    "GET",
    `${EVENTS_PATH}&userId=${owner.id}`
  );
  assert.deepEqual(
    items.map(event => event.start),
    ["2027-03-22T08:00:00.000Z", "2027-03-29T07:00:00.000Z"]
  );
});

for (const [query, expectedTitles] of [
  ["?only=2027-03-29", ["Review", "Audit"]],
  ["", ["Audit", "Audit"]]
]) {
  test(`PATCH /events/{id}${query} gives the titles ${expectedTitles}`, async () => {
    const { owner, seriesPath } = await createSeriesOwner();
    await owner.requestJson("PATCH", seriesPath + query, { title: "Audit" });
    const { items } = await owner.requestJson("GET", EVENTS_PATH);
    assert.deepEqual(
      items.map(event => event.title),
      expectedTitles
    );
  });
}

test("GET /search?q= answers an array for each kind", async () => {
  const { id } = await ann.requestJson("POST", "/mail", buildMail("Tribunal"));
  const results = await bo.requestJson("GET", "/search?q=tribunal");
  assertFields(results, { people: [], messages: [], files: [] });
  assertFields(results.mail[0], { id, subject: "Tribunal" });
});
