import {
  ApiError,
  getRequestMeasures,
  requestTypeSchema,
  resolveApprovalRoute,
  type ApprovalPlan,
  type RequestFormData,
  type RequestType,
  type UserSummary
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { selectHeads } from "../../repository/approvals/approvers";
import {
  selectEffectiveChainSteps,
  type ChainStepRow
} from "../../repository/approvals/chains";
import { requireApprovers } from "./approvers";

const ROUTE_ERROR_MESSAGES = {
  no_approver: "no chain step or unit head other than the applicant applies",
  chain_head_missing: "a chain step names the head of a unit that has none"
};

export async function resolveApprovalPlans(
  database: Queryable,
  applicant: Actor
): Promise<Record<RequestType, ApprovalPlan>> {
  const chainSteps = await selectEffectiveChainSteps(
    database,
    applicant.unitId
  );
  const heads = await selectHeads(database, applicant.unitId);
  const ancestorHeads = [
    ...new Map(heads.map(head => [head.id, head])).values()
  ].filter(head => head.id !== applicant.id);

  function getApprover(step: ChainStepRow): UserSummary | null {
    if (step.headLevel === null) return step.assignee;
    // A level above the top of the organization resolves to the topmost head.
    return ancestorHeads[step.headLevel - 1] ?? heads.at(-1) ?? null;
  }

  function buildPlan(type: RequestType): ApprovalPlan {
    return {
      applicantId: applicant.id,
      nearestHead: ancestorHeads[0] ?? null,
      steps: chainSteps
        .filter(step => step.type === type)
        .map(step => ({
          approver: getApprover(step),
          aboveAmount: step.aboveAmount,
          aboveDays: step.aboveDays
        }))
    };
  }

  return Object.fromEntries(
    requestTypeSchema.options.map(type => [type, buildPlan(type)])
  ) as Record<RequestType, ApprovalPlan>;
}

/** `formData` has been parsed, so it has `approverIds` only if its type lets the applicant pick the route. */
export async function resolveApproverIds(
  database: Queryable,
  applicant: Actor,
  type: RequestType,
  formData: RequestFormData & { approverIds?: string[] }
): Promise<string[]> {
  const plans = await resolveApprovalPlans(database, applicant);
  const { approvers, error } = resolveApprovalRoute(
    plans[type],
    getRequestMeasures(type, formData),
    await requireApprovers(
      database,
      formData.approverIds ?? [],
      "formData.approverIds"
    )
  );
  if (error) {
    throw new ApiError(
      409,
      error,
      `The ${type} request has no route: ${ROUTE_ERROR_MESSAGES[error]}`
    );
  }
  return approvers.map(approver => approver.id);
}
