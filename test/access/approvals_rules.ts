import { randomUUID } from "node:crypto";
import { addLocalDays } from "@chancery/shared";
import {
  buildExpenseForm,
  decideRequest,
  EXAMPLE_TRIP,
  setDeputy,
  submitRequest
} from "../support/test_approvals";
import {
  buildMemberRequest,
  buildTeamRequest,
  PRIVATE_MARKER,
  type AccessFixture
} from "./access_fixture";
import {
  allowDepartment,
  allowOwnData,
  allowParticipants,
  type AccessRules
} from "./access_rule";

const PRIVATE_TRIP = { ...EXAMPLE_TRIP, purpose: PRIVATE_MARKER };
const ALLOWANCE = { kind: "annual", fromYear: 2027, days: 12 };
const FUTURE_DATE = "2199-01-01";

async function createTripRequest({ owner }: AccessFixture) {
  const { id } = await submitRequest(owner, "trip", PRIVATE_TRIP);
  return { params: { id } };
}

async function createDelegationRequest({ head, admin }: AccessFixture) {
  await setDeputy(head, admin, FUTURE_DATE, FUTURE_DATE);
  return { caller: head, loadRecords: () => head.call("getDelegations") };
}

export const approvalsRules: AccessRules = {
  saveApprovalRequest: allowParticipants(async ({ owner }) => ({
    body: {
      id: randomUUID(),
      type: "expense",
      status: "pending",
      formData: await buildExpenseForm(owner, [12.5])
    }
  })),
  listApprovalRequests: allowOwnData(createTripRequest),
  getApprovalRequest: allowDepartment(createTripRequest),
  deleteApprovalDraft: allowOwnData(async ({ owner }) => {
    const { id } = await submitRequest(owner, "trip", PRIVATE_TRIP, {
      status: "draft"
    });
    return {
      params: { id },
      loadRecords: () => owner.call("getApprovalRequest", { params: { id } })
    };
  }),
  withdrawApprovalRequest: allowParticipants(createTripRequest),
  cancelApprovalRequest: allowParticipants(async ({ owner, head }) => {
    const trip = { ...PRIVATE_TRIP, start: FUTURE_DATE, end: FUTURE_DATE };
    const { id } = await decideRequest(
      head,
      await submitRequest(owner, "trip", trip)
    );
    return { params: { id } };
  }),
  shortenApprovalRequest: allowParticipants(async ({ owner, head }) => {
    const end = addLocalDays(FUTURE_DATE, 1);
    const trip = { ...PRIVATE_TRIP, start: FUTURE_DATE, end };
    const { id } = await decideRequest(
      head,
      await submitRequest(owner, "trip", trip)
    );
    return { params: { id }, body: { date: end } };
  }),
  decideApprovalRequest: allowParticipants(async fixture => ({
    ...(await createTripRequest(fixture)),
    caller: fixture.head,
    body: {
      decision: "approved",
      comment: PRIVATE_MARKER,
      voiceLevels: [0.5]
    }
  })),
  countPendingApprovals: allowOwnData(createTripRequest),
  getApprovalPlans: allowOwnData(),

  getDelegations: allowOwnData(createDelegationRequest),
  setDelegation: allowOwnData(async fixture => ({
    ...(await createDelegationRequest(fixture)),
    body: {
      deputyId: fixture.server.admin.id,
      startDate: FUTURE_DATE,
      endDate: FUTURE_DATE
    }
  })),
  removeDelegation: allowOwnData(createDelegationRequest),

  getLeaveLedger: allowDepartment(buildMemberRequest),
  setLeaveAllowance: allowDepartment(fixture => ({
    ...buildMemberRequest(fixture),
    body: ALLOWANCE
  })),
  listUnitLeaveAllowances: allowDepartment(fixture => ({
    ...buildTeamRequest(fixture),
    query: { year: 2027 }
  })),
  setUnitLeaveAllowance: allowDepartment(fixture => ({
    ...buildTeamRequest(fixture),
    body: ALLOWANCE
  })),
  listMemberRequests: allowDepartment(buildMemberRequest),
  listApprovalChains: allowDepartment(buildTeamRequest),
  setApprovalChain: allowDepartment(({ admin, head, team }) => ({
    caller: admin,
    params: { id: team.id, type: "trip" },
    body: { steps: [{ approverId: head.id }] }
  }))
};
