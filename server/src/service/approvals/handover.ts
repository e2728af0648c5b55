import {
  createFieldError,
  type ApprovalHandover,
  type ApprovalRequest,
  type UserSummary
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import { selectUnitsByHeadIds } from "../../repository/admin/units";
import {
  selectGoverningAdmins,
  selectHeads,
  selectUnitOfUser
} from "../../repository/approvals/approvers";
import {
  countNamedChainSteps,
  reassignNamedChainSteps
} from "../../repository/approvals/chains";
import {
  deleteGrantedDelegation,
  deleteReceivedDelegations,
  reassignReceivedDelegations,
  selectDelegations
} from "../../repository/approvals/delegations";
import { lockRequest } from "../../repository/approvals/requests";
import {
  reassignOpenStep,
  selectOpenRequestIds
} from "../../repository/approvals/steps";
import { insertAuditEvents } from "../../repository/audit/events";
import { selectUnit } from "../../repository/directory/units";
import { isInAdminScope, requireAdministeredUser } from "../admin/scope";
import { requireRequest } from "./access";
import { requireApprovers } from "./approvers";
import { hasDecidedStep } from "./decisions";
import { recordDelegationChange } from "./delegations";
import { publishRequestChange } from "./request_events";

interface Handover {
  context: ServerContext;
  transaction: Transaction;
  actor: Actor;
  userId: string;
}

/** The heads of `unitId` and its ancestors who rank above the user, nearest first, and then its admins. */
async function listDefaultSuccessors(
  database: Queryable,
  unitId: string,
  userId: string
): Promise<UserSummary[]> {
  // A user who was just disabled or demoted is no longer among `selectHeads`, so their units decide their rank.
  const unit = await selectUnit(database, unitId);
  const [highestHeadedUnit] = (await selectUnitsByHeadIds(database, [userId]))
    .filter(({ id }) => unit?.pathIds.includes(id))
    .sort((first, second) => first.pathIds.length - second.pathIds.length);
  const firstUnitId = highestHeadedUnit ? highestHeadedUnit.parentId : unitId;
  const heads = firstUnitId ? await selectHeads(database, firstUnitId) : [];
  const admins = await selectGoverningAdmins(database, unitId);
  return [...heads, ...admins.filter(admin => admin.id !== userId)];
}

export async function previewApprovalHandover(
  database: Queryable,
  actor: Actor,
  userId: string
): Promise<ApprovalHandover> {
  const { unitId } = await requireAdministeredUser(database, actor, userId);
  const successors = await listDefaultSuccessors(database, unitId, userId);
  const requestIds = await selectOpenRequestIds(database, userId);
  const delegations = await selectDelegations(
    database,
    userId,
    actor.authenticatedAt
  );
  return {
    pendingStepCount: requestIds.length,
    chainStepCount: await countNamedChainSteps(database, {
      approverId: userId,
      withinUnitId: actor.unitId
    }),
    deputyRoleCount: delegations.filter(({ deputy }) => deputy.id === userId)
      .length,
    defaultSuccessor: successors[0] ?? null
  };
}

/** Never the applicant, and someone who has already decided a step only if there is nobody else. */
function chooseSuccessor(
  request: ApprovalRequest,
  candidates: UserSummary[]
): UserSummary {
  const eligible = candidates.filter(({ id }) => id !== request.applicantId);
  const successor =
    eligible.find(({ id }) => !hasDecidedStep(request, id)) ?? eligible[0];
  if (!successor) {
    throw createFieldError("successorId", "approval_successor_required", 409);
  }
  return successor;
}

/** A request from outside the admin's scope goes up from its applicant's unit instead. */
async function listRequestCandidates(
  { transaction, actor, userId }: Handover,
  { applicantId }: ApprovalRequest,
  candidatesInScope: UserSummary[]
): Promise<UserSummary[]> {
  const unit = await selectUnitOfUser(transaction, applicantId);
  return isInAdminScope(actor, unit.pathIds)
    ? candidatesInScope
    : listDefaultSuccessors(transaction, unit.id, userId);
}

async function transferOpenSteps(
  handover: Handover,
  candidatesInScope: UserSummary[]
): Promise<void> {
  const { context, transaction, userId } = handover;
  for (const requestId of await selectOpenRequestIds(transaction, userId)) {
    await lockRequest(transaction, requestId);
    const request = await requireRequest(context, transaction, requestId);
    const candidates = await listRequestCandidates(
      handover,
      request,
      candidatesInScope
    );
    await reassignOpenStep(transaction, {
      requestId,
      approverId: userId,
      successorId: chooseSuccessor(request, candidates).id
    });
    await publishRequestChange(context, transaction, request);
  }
}

/** Limited to the admin's scope, so that naming a successor grants no authority beyond it. */
async function transferApproverRoles(
  { context, transaction, actor, userId }: Handover,
  successor: UserSummary
): Promise<void> {
  const now = context.clock.now();
  const withinUnitId = actor.unitId;
  const chains = await reassignNamedChainSteps(
    transaction,
    { approverId: userId, withinUnitId },
    successor.id
  );
  await insertAuditEvents(
    transaction,
    now,
    chains.map(({ unitId, type }) => ({
      action: "approval_chain_changed",
      actorId: actor.id,
      unitId,
      details: { type, successor: successor.name }
    }))
  );
  const delegations = await reassignReceivedDelegations(
    transaction,
    { deputyId: userId, successorId: successor.id, withinUnitId },
    now
  );
  for (const parties of delegations) {
    await recordDelegationChange(context, transaction, actor, parties, {
      deputy: successor.name
    });
  }
}

async function endDelegations({
  context,
  transaction,
  actor,
  userId
}: Handover): Promise<void> {
  const granted = await deleteGrantedDelegation(transaction, userId);
  const received = await deleteReceivedDelegations(transaction, userId);
  for (const parties of granted ? [granted, ...received] : received) {
    await recordDelegationChange(context, transaction, actor, parties, {
      deputy: null
    });
  }
}

/** Call under `lockOrganization` when a user is disabled or loses the approver role. */
export async function transferApprovalDuties(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  { userId, successorId }: { userId: string; successorId?: string }
): Promise<void> {
  const { unitId } = await requireAdministeredUser(transaction, actor, userId);
  const candidates = [
    ...(await requireApprovers(
      transaction,
      successorId ? [successorId] : [],
      "successorId"
    )),
    ...(await listDefaultSuccessors(transaction, unitId, userId))
  ];
  const handover = { context, transaction, actor, userId };
  await transferOpenSteps(handover, candidates);
  if (candidates[0]) await transferApproverRoles(handover, candidates[0]);
  await endDelegations(handover);
}
