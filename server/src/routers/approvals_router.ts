import type { approvalsRoutes } from "@chancery/shared";
import { getRequest } from "../service/approvals/access";
import {
  getLeaveLedger,
  listUnitAllowances,
  setMemberAllowance,
  setUnitAllowance
} from "../service/approvals/allowances";
import { listChains, setChain } from "../service/approvals/chains";
import { decideRequest } from "../service/approvals/decisions";
import {
  getDelegations,
  removeDelegation,
  setDelegation
} from "../service/approvals/delegations";
import { shortenRequest } from "../service/approvals/early_returns";
import {
  countPendingRequests,
  listInbox,
  listMemberRequests
} from "../service/approvals/inbox";
import { resolveApprovalPlans } from "../service/approvals/plans";
import { deleteDraft, saveRequest } from "../service/approvals/submission";
import {
  cancelRequest,
  withdrawRequest
} from "../service/approvals/withdrawals";
import type { RouteHandlers } from "./http/route_handlers";

export const approvalsRouter: RouteHandlers<typeof approvalsRoutes> = {
  saveApprovalRequest: ({ context, actor, body }) =>
    saveRequest(context, actor, body),
  listApprovalRequests: ({ context, actor, query }) =>
    listInbox(context, actor, query),
  getApprovalRequest: ({ context, actor, params }) =>
    getRequest(context, actor, params.id),
  deleteApprovalDraft: ({ context, actor, params }) =>
    deleteDraft(context, actor, params.id),
  withdrawApprovalRequest: ({ context, actor, params }) =>
    withdrawRequest(context, actor, params.id),
  cancelApprovalRequest: ({ context, actor, params }) =>
    cancelRequest(context, actor, params.id),
  shortenApprovalRequest: ({ context, actor, params, body }) =>
    shortenRequest(context, actor, params.id, body),
  decideApprovalRequest: ({ context, actor, params, body }) =>
    decideRequest(context, actor, params.id, body),
  countPendingApprovals: ({ context, actor }) =>
    countPendingRequests(context, actor),
  getApprovalPlans: ({ context, actor }) =>
    resolveApprovalPlans(context.database, actor),
  getDelegations: ({ context, actor }) => getDelegations(context, actor),
  setDelegation: ({ context, actor, body }) =>
    setDelegation(context, actor, body),
  removeDelegation: ({ context, actor }) => removeDelegation(context, actor),
  getLeaveLedger: ({ context, actor, params }) =>
    getLeaveLedger(context, actor, params.id),
  setLeaveAllowance: ({ context, actor, params, body }) =>
    setMemberAllowance(context, actor, params.id, body),
  listUnitLeaveAllowances: ({ context, actor, params, query }) =>
    listUnitAllowances(context, actor, params.id, query.year),
  setUnitLeaveAllowance: ({ context, actor, params, body }) =>
    setUnitAllowance(context, actor, params.id, body),
  listMemberRequests: ({ context, actor, params, query }) =>
    listMemberRequests(context, actor, params.id, query),
  listApprovalChains: ({ context, actor, params }) =>
    listChains(context, actor, params.id),
  setApprovalChain: ({ context, actor, params, body }) =>
    setChain(context, actor, params, body.steps)
};
