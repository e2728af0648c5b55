import { randomUUID } from "node:crypto";
import type {
  ApprovalRequest,
  ChainStepInput,
  DecisionInput,
  InboxTab,
  RequestFormData,
  RequestType,
  SaveRequestInput
} from "@chancery/shared";
import { createExampleOffice } from "./example_office";
import { uploadTestFile } from "./test_files";
import type { TestServer, TestUser } from "./test_server";

export const EXAMPLE_TRIP = {
  destination: "Hangzhou",
  start: "2027-03-16",
  end: "2027-03-18",
  purpose: "Site inspection",
  estCost: 1800
};

/** An example office with one applicant, and two approvers who form the chain of `type`. */
export async function createApprovalOffice(
  server: TestServer,
  type: RequestType = "trip"
) {
  const { unit, user: applicant } = await createExampleOffice(server);
  const createApprover = () =>
    server.createUser({ unitId: unit.id, role: "approver" });
  const setChain = (steps: Partial<ChainStepInput>[], unitId = unit.id) =>
    server.admin.call("setApprovalChain", {
      params: { id: unitId, type },
      body: { steps }
    });
  const first = await createApprover();
  const second = await createApprover();
  await setChain([{ approverId: first.id }, { approverId: second.id }]);
  return { unit, applicant, first, second, createApprover, setChain };
}

export function submitRequest(
  user: TestUser,
  type: RequestType = "trip",
  formData: RequestFormData = EXAMPLE_TRIP,
  overrides: Partial<SaveRequestInput> = {}
) {
  return user.call("saveApprovalRequest", {
    body: { id: randomUUID(), type, formData, status: "pending", ...overrides }
  });
}

/** `start` and `end` are `yyyy-MM-ddTHH:mm` in the example office's zone. */
export function submitLeave(
  user: TestUser,
  start: string,
  end: string,
  kind = "annual"
) {
  return submitRequest(user, "leave", {
    kind,
    start: `${start}:00+08:00`,
    end: `${end}:00+08:00`,
    reason: "Family"
  });
}

export async function buildExpenseForm(user: TestUser, amounts: unknown[]) {
  const receipt = await uploadTestFile(user, "receipt.pdf");
  return {
    items: amounts.map(amount => ({
      category: "meals",
      amount,
      date: "2027-01-29",
      receiptUrl: receipt.url
    }))
  };
}

export function decideRequest(
  user: TestUser,
  { id }: ApprovalRequest,
  input: Partial<DecisionInput> = {}
) {
  return user.call("decideApprovalRequest", {
    params: { id },
    body: { decision: "approved", ...input }
  });
}

export function withdrawRequest(user: TestUser, { id }: ApprovalRequest) {
  return user.call("withdrawApprovalRequest", { params: { id } });
}

export function getRequest(user: TestUser, { id }: { id: string }) {
  return user.call("getApprovalRequest", { params: { id } });
}

export async function listInboxIds(user: TestUser, tab: InboxTab) {
  const { items } = await user.call("listApprovalRequests", { query: { tab } });
  return items.map(entry => entry.id);
}

export function listApproverIds({ steps }: ApprovalRequest) {
  return steps.map(step => step.approverId);
}

export function setDeputy(
  approver: TestUser,
  deputy: TestUser,
  startDate = "2027-02-01",
  endDate = "2027-02-05"
) {
  return approver.call("setDelegation", {
    body: { deputyId: deputy.id, startDate, endDate }
  });
}
