import { z } from "zod";
import {
  createListSchema,
  createPageSchema,
  defineRoutes,
  idParamsSchema
} from "../core";
import {
  approvalChainInputSchema,
  approvalChainSchema,
  approvalPlanSchema
} from "./chains";
import { delegationInputSchema, delegationsSchema } from "./deputies";
import {
  leaveAllowanceSchema,
  leaveLedgerSchema,
  unitAllowancesSchema
} from "./leave-balances";
import { requestTypeSchema } from "./request-types";
import {
  approvalRequestSchema,
  decisionInputSchema,
  earlyReturnInputSchema,
  inboxEntrySchema,
  inboxQuerySchema,
  requestListQuerySchema,
  saveRequestInputSchema
} from "./schemas";

export const approvalsRoutes = defineRoutes("approvals", {
  saveApprovalRequest: {
    summary: "Save a draft or submit a request",
    method: "POST",
    path: "/approvals",
    access: "staff",
    body: saveRequestInputSchema,
    response: approvalRequestSchema
  },
  listApprovalRequests: {
    summary: "List one tab of the caller's Approval Inbox",
    method: "GET",
    path: "/approvals",
    access: "staff",
    query: inboxQuerySchema,
    response: createPageSchema(inboxEntrySchema)
  },
  getApprovalRequest: {
    summary: "Get a request and its steps",
    method: "GET",
    path: "/approvals/{id}",
    access: "staff",
    params: idParamsSchema,
    response: approvalRequestSchema
  },
  deleteApprovalDraft: {
    summary: "Delete a draft",
    method: "DELETE",
    path: "/approvals/{id}",
    access: "staff",
    params: idParamsSchema
  },
  withdrawApprovalRequest: {
    summary: "Withdraw a request whose first step is pending",
    method: "POST",
    path: "/approvals/{id}/withdraw",
    access: "staff",
    params: idParamsSchema,
    response: approvalRequestSchema
  },
  cancelApprovalRequest: {
    summary: "Cancel an approved leave or trip before it starts",
    method: "POST",
    path: "/approvals/{id}/cancel",
    access: "staff",
    params: idParamsSchema,
    response: approvalRequestSchema
  },
  shortenApprovalRequest: {
    summary:
      "End an approved leave or trip early, from a half-day that has not begun",
    method: "POST",
    path: "/approvals/{id}/shorten",
    access: "staff",
    params: idParamsSchema,
    body: earlyReturnInputSchema,
    response: approvalRequestSchema
  },
  decideApprovalRequest: {
    summary: "Approve or reject the waiting step",
    method: "POST",
    path: "/approvals/{id}/decision",
    access: "approver",
    params: idParamsSchema,
    body: decisionInputSchema,
    response: approvalRequestSchema
  },
  countPendingApprovals: {
    summary: "Count the requests that the caller can decide",
    method: "GET",
    path: "/approval-inbox/count",
    access: "staff",
    response: z.object({ count: z.int() })
  },
  getApprovalPlans: {
    summary: "Get who would decide the caller's requests, by type",
    method: "GET",
    path: "/approval-plans",
    access: "staff",
    response: z.record(requestTypeSchema, approvalPlanSchema)
  },
  getDelegations: {
    summary: "Get the caller's deputy, and whom the caller acts for",
    method: "GET",
    path: "/approval-delegation",
    access: "approver",
    response: delegationsSchema
  },
  setDelegation: {
    summary: "Name the caller's deputy between two dates",
    method: "PUT",
    path: "/approval-delegation",
    access: "approver",
    body: delegationInputSchema
  },
  removeDelegation: {
    summary: "Remove the caller's deputy",
    method: "DELETE",
    path: "/approval-delegation",
    access: "approver"
  },
  getLeaveLedger: {
    summary:
      "Get a person's leave allowances and usage, as them or their admin",
    method: "GET",
    path: "/users/{id}/leave-ledger",
    access: "staff",
    params: idParamsSchema,
    response: leaveLedgerSchema
  },
  setLeaveAllowance: {
    summary: "Set a member's yearly allowance for one kind of leave",
    method: "PUT",
    path: "/admin/users/{id}/leave-allowances",
    access: "admin",
    params: idParamsSchema,
    body: leaveAllowanceSchema
  },
  listUnitLeaveAllowances: {
    summary: "List a unit's allowances in one year, and count who has another",
    method: "GET",
    path: "/admin/units/{id}/leave-allowances",
    access: "admin",
    params: idParamsSchema,
    query: z.object({
      year: z.coerce.number<number>().pipe(leaveAllowanceSchema.shape.fromYear)
    }),
    response: unitAllowancesSchema
  },
  setUnitLeaveAllowance: {
    summary: "Set one allowance for a unit's present and future members",
    method: "PUT",
    path: "/admin/units/{id}/leave-allowances",
    access: "admin",
    params: idParamsSchema,
    body: leaveAllowanceSchema
  },
  listMemberRequests: {
    summary: "List the submitted requests of a member that their admin may see",
    method: "GET",
    path: "/admin/users/{id}/approvals",
    access: "admin",
    params: idParamsSchema,
    query: requestListQuerySchema,
    response: createPageSchema(inboxEntrySchema)
  },
  listApprovalChains: {
    summary: "List the chain in force in a unit for each request type",
    method: "GET",
    path: "/admin/units/{id}/approval-chains",
    access: "admin",
    params: idParamsSchema,
    response: createListSchema(approvalChainSchema)
  },
  setApprovalChain: {
    summary: "Set or remove a unit's own chain for one request type",
    method: "PUT",
    path: "/admin/units/{id}/approval-chains/{type}",
    access: "admin",
    params: idParamsSchema.extend({ type: requestTypeSchema }),
    body: approvalChainInputSchema,
    response: approvalChainSchema
  }
});
