import assert from "node:assert/strict";
import { test } from "node:test";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  buildExpenseForm,
  createApprovalOffice,
  decideRequest,
  EXAMPLE_TRIP,
  getRequest,
  listInboxIds,
  submitRequest
} from "@chancery/test/support/test_approvals";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();

async function getFileStatus(user, url) {
  return (await user.sendRequest("GET", url)).status;
}

testInServerTimeZones(
  "0.10 + 0.20 is 0.30, whatever total was sent",
  async () => {
    const { applicant } = await createApprovalOffice(server, "expense");
    const form = await buildExpenseForm(applicant, [0.1, 0.2]);
    const request = await submitRequest(applicant, "expense", {
      ...form,
      total: 99
    });
    assert.equal(request.formData.total, 0.3);
  }
);

test("an amount of exactly 1,000,000 is accepted", async () => {
  const { applicant } = await createApprovalOffice(server, "expense");
  const form = await buildExpenseForm(applicant, [1_000_000, 0.01]);
  const request = await submitRequest(applicant, "expense", form);
  assert.equal(request.formData.total, 1_000_000.01);
});

for (const [amount, expectedError] of [
  [0, "amount_not_positive"],
  [-5, "amount_not_positive"],
  [0.001, "amount_too_precise"],
  [1_000_000.01, "amount_too_large"],
  ["12", "invalid_format:number"]
]) {
  testInServerTimeZones(
    `the amount ${amount} is refused with ${expectedError}`,
    async () => {
      const form = await buildExpenseForm(server.admin, [10, amount]);
      await assert.rejects(submitRequest(server.admin, "expense", form), {
        status: 400,
        details: { fields: { "formData.items.1.amount": expectedError } }
      });
    }
  );
}

test("an item without a receipt is refused", async () => {
  const items = [{ category: "meals", amount: 10, date: "2027-01-29" }];
  await assert.rejects(submitRequest(server.admin, "expense", { items }), {
    details: { fields: { "formData.items.0.receiptUrl": "required" } }
  });
});

test("someone else's upload cannot be a receipt", async () => {
  const { applicant, first } = await createApprovalOffice(server, "expense");
  await assert.rejects(
    submitRequest(applicant, "expense", await buildExpenseForm(first, [10])),
    { code: "attachment_unavailable" }
  );
});

testInServerTimeZones("16 to 18 March is a trip of 3 days", async () => {
  const { applicant } = await createApprovalOffice(server);
  const request = await submitRequest(applicant, "trip", {
    ...EXAMPLE_TRIP,
    days: 1
  });
  assert.equal(request.formData.days, 3);
});

test("a trip cannot end before it starts", async () => {
  await assert.rejects(
    submitRequest(server.admin, "trip", { ...EXAMPLE_TRIP, end: "2027-03-15" }),
    { details: { fields: { "formData.end": "end_date_before_start" } } }
  );
});

test("an incomplete draft is stored as typed", async () => {
  const { applicant } = await createApprovalOffice(server);
  const formData = { destination: "Hang", start: null };
  const draft = await submitRequest(applicant, "trip", formData, {
    status: "draft"
  });
  assert.deepEqual(
    [draft.status, draft.formData, draft.steps],
    ["draft", formData, []]
  );
});

for (const [problem, formData] of [
  ["deep nesting", { items: [{ rows: [[1]] }] }],
  ["a NUL character", { purpose: "a\0b" }]
]) {
  test(`a draft with ${problem} is refused`, async () => {
    await assert.rejects(
      submitRequest(server.admin, "trip", formData, { status: "draft" }),
      { status: 400 }
    );
  });
}

test("a draft is hidden from the applicant's admin", async () => {
  const { applicant } = await createApprovalOffice(server);
  const draft = await submitRequest(applicant, "trip", {}, { status: "draft" });
  await assert.rejects(getRequest(server.admin, draft), { status: 404 });
});

test("submitting a draft under its id makes it pending", async () => {
  const { applicant, first } = await createApprovalOffice(server);
  const { id } = await submitRequest(
    applicant,
    "trip",
    {},
    { status: "draft" }
  );
  await submitRequest(applicant, "trip", EXAMPLE_TRIP, { id });
  assert.deepEqual(await listInboxIds(first, "pending"), [id]);
});

test("a refused submission leaves the draft unchanged", async () => {
  const { applicant } = await createApprovalOffice(server);
  const draft = await submitRequest(applicant, "trip", EXAMPLE_TRIP, {
    status: "draft"
  });
  await assert.rejects(submitRequest(applicant, "trip", {}, { id: draft.id }));
  assert.deepEqual(await getRequest(applicant, draft), draft);
});

test("a late save cannot change a submitted request", async () => {
  const { applicant } = await createApprovalOffice(server);
  const request = await submitRequest(applicant);
  assert.deepEqual(
    await submitRequest(
      applicant,
      "trip",
      {},
      { id: request.id, status: "draft" }
    ),
    request
  );
});

test("an edit that is no retry is refused once the request is submitted", async () => {
  const { applicant } = await createApprovalOffice(server);
  const { id } = await submitRequest(applicant);
  await assert.rejects(
    submitRequest(applicant, "trip", EXAMPLE_TRIP, { id, mayBeRetry: false }),
    { status: 409, code: "request_already_submitted" }
  );
});

test("someone else's id returns 409", async () => {
  const { applicant, second } = await createApprovalOffice(server);
  const { id } = await submitRequest(applicant);
  await assert.rejects(submitRequest(second, "trip", EXAMPLE_TRIP, { id }), {
    status: 409,
    code: "id_conflict"
  });
});

test("deleting a draft deletes its files", async () => {
  const { applicant } = await createApprovalOffice(server);
  const { url } = await uploadTestFile(applicant);
  const { id } = await submitRequest(
    applicant,
    "trip",
    {},
    { status: "draft", attachments: [url] }
  );
  await applicant.call("deleteApprovalDraft", { params: { id } });
  assert.equal(await getFileStatus(applicant, url), 404);
});

test("nobody deletes another's draft", async () => {
  const { applicant } = await createApprovalOffice(server);
  const { id } = await submitRequest(
    applicant,
    "trip",
    {},
    { status: "draft" }
  );
  await server.admin.call("deleteApprovalDraft", { params: { id } });
  assert.deepEqual(await listInboxIds(applicant, "submitted"), [id]);
});

test("a submitted request cannot be deleted", async () => {
  const { applicant } = await createApprovalOffice(server);
  const { id } = await submitRequest(applicant);
  await assert.rejects(
    applicant.call("deleteApprovalDraft", { params: { id } }),
    { status: 409 }
  );
});

test("a copy of a rejected request has receipts of its own", async () => {
  const { applicant, first, second, setChain } = await createApprovalOffice(
    server,
    "expense"
  );
  const original = await submitRequest(
    applicant,
    "expense",
    await buildExpenseForm(applicant, [10])
  );
  await decideRequest(first, original, { decision: "rejected" });
  await setChain([{ approverId: second.id }]);
  const copy = await submitRequest(applicant, "expense", original.formData);
  assert.equal(
    await getFileStatus(second, copy.formData.items[0].receiptUrl),
    200
  );
  assert.equal(
    await getFileStatus(second, original.formData.items[0].receiptUrl),
    404
  );
});

test("a correction for a future time is refused", async () => {
  const { applicant } = await createApprovalOffice(server, "correction");
  await assert.rejects(
    submitRequest(applicant, "correction", {
      date: "2027-03-01",
      type: "in",
      time: "08:55",
      reason: "Forgot"
    }),
    { code: "correction_in_future" }
  );
});
