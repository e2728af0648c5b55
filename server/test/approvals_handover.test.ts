import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { updateMember, updateUnit } from "@chancery/test/support/test_admin";
import {
  createApprovalOffice,
  decideRequest,
  getRequest,
  listApproverIds,
  listInboxIds,
  setDeputy,
  submitRequest
} from "@chancery/test/support/test_approvals";

const server = await startSuiteServer();

function disableUser(user, successor?, admin = server.admin) {
  return updateMember(admin, user, {
    status: "disabled",
    successorId: successor?.id
  });
}

async function getRoute(request) {
  return listApproverIds(await getRequest(server.admin, request));
}

test("without any head, a disabled approver's step goes to the nearest admin", async () => {
  const { applicant, first, second } = await createApprovalOffice(server);
  const request = await submitRequest(applicant);
  await disableUser(first);
  assert.deepEqual(await getRoute(request), [server.admin.id, second.id]);
});

test("a successor never gets their own request", async () => {
  const { first, second, createApprover } = await createApprovalOffice(server);
  const successor = await createApprover();
  const request = await submitRequest(successor);
  await disableUser(first, successor);
  assert.deepEqual(await getRoute(request), [server.admin.id, second.id]);
});

test("a successor who has a later step gets one step, and must still decide", async () => {
  const { applicant, first, second } = await createApprovalOffice(server);
  const request = await submitRequest(applicant);
  await disableUser(first, second);
  assert.deepEqual(await getRoute(request), [second.id]);
  assert.equal((await decideRequest(second, request)).status, "approved");
});

test("the steps after a merged step keep their order", async () => {
  const { applicant, first, second, createApprover, setChain } =
    await createApprovalOffice(server);
  const third = await createApprover();
  await setChain([first, second, third].map(({ id }) => ({ approverId: id })));
  const request = await submitRequest(applicant);
  await disableUser(first, second);
  await decideRequest(second, request);
  assert.deepEqual(await listInboxIds(third, "pending"), [request.id]);
});

test("a successor who approved an earlier step does not get a second", async () => {
  const { applicant, first, second } = await createApprovalOffice(server);
  const request = await submitRequest(applicant);
  await decideRequest(first, request);
  await disableUser(second, first);
  assert.deepEqual(await getRoute(request), [first.id, server.admin.id]);
});

test("a decided step keeps its approver", async () => {
  const { applicant, first, second } = await createApprovalOffice(server);
  const request = await submitRequest(applicant);
  await decideRequest(first, request);
  await disableUser(first);
  assert.deepEqual(await getRoute(request), [first.id, second.id]);
});

test("the successor replaces the person in chains", async () => {
  const { applicant, first, second, createApprover } =
    await createApprovalOffice(server);
  const successor = await createApprover();
  await disableUser(first, successor);
  assert.deepEqual(await getRoute(await submitRequest(applicant)), [
    successor.id,
    second.id
  ]);
});

test("in a chain outside the admin's scope, the head of its unit replaces the person", async () => {
  const { applicant, first, unit, setChain } =
    await createApprovalOffice(server);
  const { id: unitId } = await server.createUnit();
  const otherAdmin = await server.createUser({ unitId, role: "admin" });
  const auditor = await server.createUser({ unitId, role: "approver" });
  await updateUnit(server.admin, unit, { headId: first.id });
  await setChain([{ approverId: auditor.id }]);
  await disableUser(auditor, otherAdmin, otherAdmin);
  assert.deepEqual(await getRoute(await submitRequest(applicant)), [first.id]);
});

test("the successor takes over a deputy role", async () => {
  const { first, second, createApprover } = await createApprovalOffice(server);
  const deputy = await createApprover();
  await setDeputy(first, deputy);
  await disableUser(deputy, second);
  const { granted } = await first.call("getDelegations");
  assert.equal(granted.deputy.id, second.id);
});

test("submissions that race a disabling leave no step with the disabled person", async () => {
  const { applicant, first, second } = await createApprovalOffice(server);
  const submitRequests = () =>
    Array.from({ length: 4 }, () => submitRequest(applicant));
  const earlierSubmissions = submitRequests();
  const [, ...requests] = await Promise.all([
    disableUser(first),
    ...earlierSubmissions,
    ...submitRequests()
  ]);
  for (const request of requests) {
    assert.deepEqual(await getRoute(request), [server.admin.id, second.id]);
  }
});
