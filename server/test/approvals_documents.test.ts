import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { uploadToDrive } from "@chancery/dev/server/drive_caller";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createApprovalOffice,
  EXAMPLE_TRIP,
  getRequest,
  listApproverIds,
  submitRequest
} from "@chancery/test/support/test_approvals";
import { getItem, setGrant } from "@chancery/test/support/test_drive";

const server = await startSuiteServer();

async function createOffice() {
  const office = await createApprovalOffice(server, "document");
  const bytes = randomBytes(32);
  const item = await uploadToDrive(
    office.applicant,
    { name: "notice.bin" },
    bytes
  );
  const submitDocument = (user, approverIds = []) =>
    submitRequest(user, "document", {
      title: "Notice",
      fileId: item.id,
      approverIds
    });
  return { ...office, bytes, item, submitDocument };
}

test("an approver gets the submitted version after the file is replaced", async () => {
  const { applicant, first, item, bytes, submitDocument } =
    await createOffice();
  const request = await submitDocument(applicant);
  await uploadToDrive(
    applicant,
    { name: item.name, replacedItemId: item.id },
    randomBytes(32)
  );
  const response = await first.sendRequest("GET", request.attachments[0]);
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), bytes);
});

test("an approver gains no access to the drive item", async () => {
  const { applicant, first, item, submitDocument } = await createOffice();
  await submitDocument(applicant);
  await assert.rejects(getItem(first, item), { status: 404 });
});

test("the applicant's admin sees neither a document request nor its file", async () => {
  const { applicant, submitDocument } = await createOffice();
  const request = await submitDocument(applicant);
  const { admin } = server;
  await assert.rejects(getRequest(admin, request), { status: 404 });
  assert.equal(
    (await admin.sendRequest("GET", request.formData.fileUrl)).status,
    404
  );
  const { items } = await admin.call("listMemberRequests", {
    params: { id: applicant.id },
    query: { type: "document" }
  });
  assert.deepEqual(items, []);
});

test("routing a document needs download permission", async () => {
  const { applicant, first, item, submitDocument } = await createOffice();
  await setGrant(applicant, item, first, ["view"]);
  await assert.rejects(submitDocument(first), { status: 403 });
});

test("the applicant may pick the route of a document", async () => {
  const { applicant, first, second, submitDocument } = await createOffice();
  const request = await submitDocument(applicant, [
    second.id,
    first.id,
    second.id
  ]);
  assert.deepEqual(listApproverIds(request), [second.id, first.id]);
});

test("a picked route cannot include staff", async () => {
  const { applicant, submitDocument } = await createOffice();
  const colleague = await server.createUser();
  await assert.rejects(submitDocument(applicant, [colleague.id]), {
    code: "approver_role_required"
  });
});

test("the applicant cannot pick the route of another type", async () => {
  const { applicant, first, second } = await createApprovalOffice(server);
  const request = await submitRequest(applicant, "trip", {
    ...EXAMPLE_TRIP,
    approverIds: [second.id]
  });
  assert.deepEqual(listApproverIds(request), [first.id, second.id]);
});
