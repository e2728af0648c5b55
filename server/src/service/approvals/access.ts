import {
  createForbiddenError,
  createNotFoundError,
  isVisibleToAdmins,
  type ApprovalRequest
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import {
  lockRequest,
  selectRequest,
  selectRequestAccess
} from "../../repository/approvals/requests";
import { isInAdminScope } from "../admin/scope";

/** Also decides who can read the request's files. */
export async function canReadApprovalRequest(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<boolean> {
  const accessRow = await selectRequestAccess(
    database,
    id,
    actor.id,
    actor.authenticatedAt
  );
  if (!accessRow) return false;
  if (accessRow.applicantId === actor.id || accessRow.hasReachedUser) {
    return true;
  }
  return (
    accessRow.status !== "draft" &&
    isVisibleToAdmins(accessRow.type) &&
    isInAdminScope(actor, accessRow.applicantUnitPathIds)
  );
}

/** The caller checks access. */
export async function requireRequest(
  { clock }: ServerContext,
  database: Queryable,
  id: string
): Promise<ApprovalRequest> {
  const request = await selectRequest(database, id, clock.now());
  if (!request) throw createNotFoundError("Request", id);
  return request;
}

async function requireReadableRequest(
  context: ServerContext,
  database: Queryable,
  actor: Actor,
  id: string
): Promise<ApprovalRequest> {
  if (!(await canReadApprovalRequest(database, actor, id))) {
    throw createNotFoundError("Request", id);
  }
  return requireRequest(context, database, id);
}

export function getRequest(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<ApprovalRequest> {
  return requireReadableRequest(context, context.database, actor, id);
}

export async function lockReadableRequest(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  id: string
): Promise<ApprovalRequest> {
  await lockRequest(transaction, id);
  return requireReadableRequest(context, transaction, actor, id);
}

export async function lockOwnRequest(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  id: string
): Promise<ApprovalRequest> {
  const request = await lockReadableRequest(context, transaction, actor, id);
  if (request.applicantId !== actor.id) {
    throw createForbiddenError(
      `The caller is not the applicant of request ${id}`
    );
  }
  return request;
}
