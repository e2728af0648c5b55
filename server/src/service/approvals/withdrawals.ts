import {
  ApiError,
  isRequestCancellable,
  isRequestWithdrawable,
  type ApprovalRequest
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import { closeRequest } from "../../repository/approvals/requests";
import { removeApprovedAbsence } from "../attendance/approved_requests";
import { lockOwnRequest } from "./access";
import { getRequestHooks } from "./hooks";
import { publishRequestChange } from "./request_events";

async function closeWithdrawnRequest(
  context: ServerContext,
  transaction: Transaction,
  request: ApprovalRequest
): Promise<ApprovalRequest> {
  await closeRequest(transaction, request.id, "withdrawn", context.clock.now());
  await getRequestHooks(request.type).releaseRequest?.(transaction, request.id);
  return publishRequestChange(context, transaction, request);
}

export function withdrawRequest(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<ApprovalRequest> {
  return runInTransaction(context.database, async transaction => {
    const request = await lockOwnRequest(context, transaction, actor, id);
    if (request.status === "withdrawn") return request;
    if (!isRequestWithdrawable(request)) {
      throw new ApiError(
        409,
        "request_not_withdrawable",
        `The first step of request ${id} is not pending`
      );
    }
    return closeWithdrawnRequest(context, transaction, request);
  });
}

export function cancelRequest(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<ApprovalRequest> {
  return runInTransaction(context.database, async transaction => {
    const request = await lockOwnRequest(context, transaction, actor, id);
    if (request.status === "withdrawn") return request;
    if (!isRequestCancellable(request, context.clock.now())) {
      throw new ApiError(
        409,
        "request_not_cancellable",
        `Request ${id} is not an approved leave or trip that has yet to start`
      );
    }
    await removeApprovedAbsence(context, transaction, {
      requestId: id,
      userId: actor.id
    });
    return closeWithdrawnRequest(context, transaction, request);
  });
}
