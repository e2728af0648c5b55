import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createApprovalOffice,
  decideRequest,
  EXAMPLE_TRIP,
  listInboxIds,
  submitRequest,
  withdrawRequest
} from "@chancery/test/support/test_approvals";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();

async function createPendingRequest() {
  const office = await createApprovalOffice(server);
  const { url } = await uploadTestFile(office.applicant);
  const request = await submitRequest(office.applicant, "trip", EXAMPLE_TRIP, {
    attachments: [url]
  });
  return { ...office, request };
}

async function getReadStatuses(user, request) {
  const paths = [`/approvals/${request.id}`, ...request.attachments];
  const responses = await Promise.all(
    paths.map(path => user.sendRequest("GET", path))
  );
  return responses.map(response => response.status);
}

test("a request is approved once every step is, in order", async () => {
  const { request, first, second } = await createPendingRequest();
  const afterFirst = await decideRequest(first, request);
  assert.deepEqual([afterFirst.status, afterFirst.currentStep], ["pending", 2]);
  assert.equal((await decideRequest(second, request)).status, "approved");
});

test("one rejection rejects the request and never reaches later steps", async () => {
  const { request, first, second } = await createPendingRequest();
  const { status } = await decideRequest(first, request, {
    decision: "rejected"
  });
  assert.equal(status, "rejected");
  assert.deepEqual(await getReadStatuses(second, request), [404, 404]);
});

test("an approver sees a request and its files only once it reaches them", async () => {
  const { request, first, second } = await createPendingRequest();
  assert.deepEqual(await getReadStatuses(second, request), [404, 404]);
  await assert.rejects(decideRequest(second, request), { status: 404 });
  await decideRequest(first, request);
  assert.deepEqual(await getReadStatuses(second, request), [200, 200]);
});

test("the applicant's admin can read a request", async () => {
  const { request } = await createPendingRequest();
  assert.deepEqual(await getReadStatuses(server.admin, request), [200, 200]);
});

test("another unit's admin cannot read a request", async () => {
  const { request } = await createPendingRequest();
  const otherUnit = await server.createUnit();
  const otherAdmin = await server.createUser({
    unitId: otherUnit.id,
    role: "admin"
  });
  assert.deepEqual(await getReadStatuses(otherAdmin, request), [404, 404]);
});

test("an admin who only sees a request can neither decide nor withdraw it", async () => {
  const { request } = await createPendingRequest();
  await assert.rejects(decideRequest(server.admin, request), { status: 403 });
  await assert.rejects(withdrawRequest(server.admin, request), { status: 403 });
});

test("an approver cannot decide their own request", async () => {
  const { first } = await createApprovalOffice(server);
  await assert.rejects(decideRequest(first, await submitRequest(first)), {
    status: 403
  });
});

test("a stale stepId returns 409", async () => {
  const { request, first, second } = await createPendingRequest();
  await decideRequest(first, request);
  await assert.rejects(
    decideRequest(second, request, { stepId: request.steps[0].id }),
    { status: 409 }
  );
});

test("a request cannot be withdrawn after its first step", async () => {
  const { request, applicant, first } = await createPendingRequest();
  await decideRequest(first, request);
  await assert.rejects(withdrawRequest(applicant, request), { status: 409 });
});

test("the applicant can play a voice opinion only after the decision", async () => {
  const { request, applicant, first } = await createPendingRequest();
  const clip = await uploadTestFile(first, "opinion.m4a");
  assert.equal((await applicant.sendRequest("GET", clip.url)).status, 404);
  const { steps } = await decideRequest(first, request, {
    voiceUrl: clip.url,
    voiceDurationMs: 60_000,
    voiceLevels: [0.1, 1]
  });
  const response = await applicant.sendRequest("GET", steps[0].voiceUrl);
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), clip.bytes);
});

test("a voice opinion that states more than 60 s is refused", async () => {
  const { request, first } = await createPendingRequest();
  const clip = await uploadTestFile(first, "opinion.m4a");
  await assert.rejects(
    decideRequest(first, request, {
      voiceUrl: clip.url,
      voiceDurationMs: 60_001
    }),
    { status: 400 }
  );
});

// The m4a fixtures are AAC with the phone recorder's settings. The webm ones come from Chromium's MediaRecorder.
async function decideWithRecording(fixtureName) {
  const { request, first } = await createPendingRequest();
  const bytes = await readFile(
    new URL(`fixtures/${fixtureName}`, import.meta.url)
  );
  const { url } = await uploadTestFile(first, "opinion", bytes);
  return decideRequest(first, request, {
    voiceUrl: url,
    voiceDurationMs: 60_000
  });
}

for (const extension of ["m4a", "webm"]) {
  test(`a voice opinion stopped at 60 s is accepted: ${extension}`, async () => {
    const { steps } = await decideWithRecording(`silence_60s.${extension}`);
    assert.match(steps[0].voiceUrl, /^\/attachments\//);
  });

  test(`a voice opinion that states 60 s and plays for 63 s is refused: ${extension}`, async () => {
    await assert.rejects(decideWithRecording(`silence_63s.${extension}`), {
      status: 400,
      code: "voice_clip_too_long"
    });
  });
}

test("a request moves from Pending to Processed, and the badge follows", async () => {
  const { request, first } = await createPendingRequest();
  assert.deepEqual(await first.call("countPendingApprovals"), { count: 1 });
  await decideRequest(first, request);
  assert.deepEqual(await first.call("countPendingApprovals"), { count: 0 });
  assert.deepEqual(await listInboxIds(first, "pending"), []);
  assert.deepEqual(await listInboxIds(first, "processed"), [request.id]);
});

test("staff have only the Submitted tab", async () => {
  const { request, applicant } = await createPendingRequest();
  assert.deepEqual(await listInboxIds(applicant, "submitted"), [request.id]);
  await assert.rejects(listInboxIds(applicant, "pending"), { status: 403 });
  await assert.rejects(listInboxIds(applicant, "processed"), { status: 403 });
});

for (const tab of ["pending", "processed", "submitted"]) {
  test(`the ${tab} tab pages through requests of one instant without gaps`, async () => {
    const { applicant, first, second } = await createApprovalOffice(server);
    const requests = await Promise.all(
      Array.from({ length: 5 }, () => submitRequest(applicant))
    );
    await Promise.all(requests.map(request => decideRequest(first, request)));
    const user = { pending: second, processed: first, submitted: applicant }[
      tab
    ];
    const listedIds = [];
    let cursor;
    do {
      const page = await user.call("listApprovalRequests", {
        query: { tab, cursor, limit: 2 }
      });
      listedIds.push(...page.items.map(entry => entry.id));
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(
      listedIds.sort(),
      requests.map(request => request.id).sort()
    );
  });
}

test("an approver is notified when a request reaches them", async () => {
  const { request, applicant, first, second } = await createPendingRequest();
  const socket = await second.openSocket();
  await decideRequest(first, request);
  assert.deepEqual(await socket.takeFrame("notification.show"), {
    target: { category: "approval", recordId: request.id },
    template: "request_waiting",
    params: { type: "trip", name: applicant.name }
  });
});

test("a withdrawal dismisses the approver's notification", async () => {
  const { request, applicant, first } = await createPendingRequest();
  const socket = await first.openSocket();
  await withdrawRequest(applicant, request);
  assert.deepEqual(await socket.takeFrame("notification.dismiss"), {
    category: "approval",
    recordId: request.id
  });
});

test("the applicant is notified of the outcome", async () => {
  const { request, applicant, first } = await createPendingRequest();
  const socket = await applicant.openSocket();
  await decideRequest(first, request, { decision: "rejected" });
  const { template } = await socket.takeFrame("notification.show");
  assert.equal(template, "request_rejected");
});
