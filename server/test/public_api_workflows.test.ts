import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { test } from "node:test";
import { computeUploadDigests } from "@chancery/dev/server/drive_caller";
import { assertFields, createRawOffice } from "@chancery/test/support/raw_api";
import { startSuiteServer } from "@chancery/test/support/suite_server";

const TRIP = {
  destination: "Hangzhou",
  start: "2027-03-16",
  end: "2027-03-18",
  purpose: "Inspection",
  estCost: 1800
};

// The root unit has no work calendar throughout.
const { admin, createUser } = await createRawOffice(await startSuiteServer());
const rootPath = `/admin/units/${admin.unitId}`;
const ann = await createUser();
const approver = await createUser({ role: "approver" });
for (const type of ["leave", "expense", "trip", "document"]) {
  await admin.requestJson("PUT", `${rootPath}/approval-chains/${type}`, {
    steps: [{ approverId: approver.id }]
  });
}

function submitRequest(type, formData, applicant = ann) {
  return applicant.requestJson("POST", "/approvals", {
    id: randomUUID(),
    type,
    formData,
    status: "pending"
  });
}

function uploadAttachment(user, name) {
  return user.requestJson("POST", `/attachments?name=${name}`, randomBytes(64));
}

test("an attendance rule is in force at once", async () => {
  await admin.requestJson("PUT", `${rootPath}/attendance-rule`, {
    lat: 31.23,
    lng: 121.47,
    radiusM: 200,
    shiftStart: "09:00",
    shiftEnd: "18:00"
  });
  const punch = {
    id: randomUUID(),
    type: "in",
    lat: 31.24,
    lng: 121.47,
    reason: "Site visit"
  };
  assertFields(await ann.requestJson("POST", "/attendance/punches", punch), {
    ...punch,
    userId: ann.id,
    date: String,
    at: String,
    inRange: false,
    result: String
  });
});

test("POST /approvals answers the request with its steps", async () => {
  const request = await submitRequest("trip", TRIP);
  assertFields(request, {
    id: String,
    type: "trip",
    applicantId: ann.id,
    attachments: [],
    status: "pending",
    currentStep: 1,
    createdAt: String
  });
  assertFields(request.formData, TRIP);
  assertFields(request.steps[0], {
    id: String,
    requestId: request.id,
    order: 1,
    approverId: approver.id,
    decision: "pending"
  });
  assert.deepEqual(
    await ann.requestJson("GET", `/approvals/${request.id}`),
    request
  );
});

test("a draft is submitted under its id", async () => {
  const body = { id: randomUUID(), type: "trip", formData: TRIP };
  for (const status of ["draft", "pending"]) {
    assertFields(
      await ann.requestJson("POST", "/approvals", { ...body, status }),
      { id: body.id, status }
    );
  }
});

test("a withdrawal needs no body", async () => {
  const { id } = await submitRequest("trip", TRIP);
  assertFields(await ann.requestJson("POST", `/approvals/${id}/withdraw`), {
    id,
    status: "withdrawn"
  });
});

test("a decision needs no stepId", async () => {
  const { id } = await submitRequest("trip", TRIP);
  assertFields(
    await approver.requestJson("POST", `/approvals/${id}/decision`, {
      decision: "approved"
    }),
    { id, status: "approved" }
  );
});

for (const name of ["opinion.m4a", "opinion.amr", "opinion.opus", "voice"]) {
  test(`any bytes named ${name} can be a voice opinion`, async () => {
    const { id } = await submitRequest("trip", TRIP);
    const { url } = await uploadAttachment(approver, name);
    const decision = { decision: "rejected", comment: "No", voiceUrl: url };
    const { steps } = await approver.requestJson(
      "POST",
      `/approvals/${id}/decision`,
      decision
    );
    assertFields(steps[0], { ...decision, decidedAt: String });
  });
}

test("leave is counted by the unit's calendar", async () => {
  const unit = await admin.requestJson("POST", "/admin/units", {
    name: "Finance",
    parentId: admin.unitId
  });
  await admin.requestJson("PUT", `/admin/units/${unit.id}/calendar`, {
    timeZone: "Asia/Shanghai",
    weekdays: [1, 2, 3, 4, 5],
    dayStart: "09:00",
    midday: "13:00",
    dayEnd: "18:00",
    holidays: ["2027-03-08", "2027-03-09"],
    extraWorkdays: []
  });
  const leave = {
    kind: "sick",
    start: "2027-03-05T13:00:00+08:00",
    end: "2027-03-10T18:00:00+08:00",
    days: 9,
    reason: "Flu"
  };
  const { formData } = await submitRequest(
    "leave",
    leave,
    await createUser({ unitId: unit.id })
  );
  assertFields(formData, {
    kind: "sick",
    start: String,
    end: String,
    days: 1.5,
    reason: "Flu"
  });
});

test("leave needs no calendar, and its instants need no seconds", async () => {
  const { formData } = await submitRequest("leave", {
    kind: "sick",
    start: "2027-03-01T09:00Z",
    end: "2027-03-02T18:00+00:00",
    reason: "Flu"
  });
  assertFields(formData, { days: 2 });
});

test("an expense item names its receipt by receiptUrl", async () => {
  const { url } = await uploadAttachment(ann, "receipt.jpg");
  const items = [0.1, 0.2].map(amount => ({
    category: "Taxi",
    amount,
    date: "2027-03-01",
    receiptUrl: url
  }));
  const { formData } = await submitRequest("expense", { items, total: 9 });
  assertFields(formData, { items, total: 0.3 });
});

test("a document's fileId may name a drive item", async () => {
  const bytes = randomBytes(64);
  const { uploadUrl } = await ann.requestJson("POST", "/drive/upload-init", {
    name: "notice.pdf",
    ...computeUploadDigests(bytes)
  });
  const { item } = await ann.requestJson("PUT", uploadUrl, bytes);
  const document = { title: "Notice", fileId: item.id };
  assertFields((await submitRequest("document", document)).formData, document);
});

test("a document's fileId may name an attachment", async () => {
  const { id, url } = await uploadAttachment(ann, "notice.pdf");
  await submitRequest("document", { title: "Notice", fileId: id });
  assert.equal((await approver.sendRequest("GET", url)).status, 200);
});

test("a document's fileId may not name someone else's attachment", async () => {
  const { id } = await uploadAttachment(approver, "notice.pdf");
  await assert.rejects(
    submitRequest("document", { title: "Notice", fileId: id }),
    /answered 404/
  );
});
