import { z } from "zod";
import { idSchema } from "../core";
import { userSummarySchema, type UserSummary } from "../directory";
import { dayCountSchema } from "./leave-days";
import {
  MAX_APPROVAL_STEPS,
  MAX_EXPENSE_ITEMS,
  MAX_MONEY_AMOUNT,
  MAX_REQUEST_SPAN_DAYS
} from "./limits";
import { moneySchema } from "./money";
import { requestTypeSchema, type RequestMeasures } from "./request-types";

const MAX_HEAD_LEVEL = 3;

const chainStepFieldsSchema = z.object({
  approverId: idSchema.nullable().default(null),
  /** The head of this unit, or of its nearest ancestor that has one. */
  headOfUnitId: idSchema.nullable().default(null),
  /** 1 is the nearest head above the applicant, 2 the next head up. */
  headLevel: z.int().min(1).max(MAX_HEAD_LEVEL).nullable().default(null),
  aboveAmount: moneySchema
    .min(0)
    .max(MAX_MONEY_AMOUNT * MAX_EXPENSE_ITEMS)
    .nullable()
    .default(null),
  aboveDays: dayCountSchema.max(MAX_REQUEST_SPAN_DAYS).nullable().default(null)
});

/** A step has one source of its approver. With thresholds, it applies once either is exceeded. */
export const chainStepInputSchema = chainStepFieldsSchema.refine(
  ({ approverId, headOfUnitId, headLevel }) =>
    [approverId, headOfUnitId, headLevel].filter(source => source !== null)
      .length === 1,
  { path: ["approverId"], error: "chain_step_source" }
);
export type ChainStepInput = z.infer<typeof chainStepInputSchema>;

export const approvalChainInputSchema = z.object({
  /** An empty list removes the unit's own chain. */
  steps: z.array(chainStepInputSchema).max(MAX_APPROVAL_STEPS)
});

const chainStepSchema = chainStepFieldsSchema.extend({
  approver: userSummarySchema.nullable(),
  headOfUnitName: z.string().nullable()
});
export type ChainStep = z.infer<typeof chainStepSchema>;

export const approvalChainSchema = z.object({
  type: requestTypeSchema,
  /** The unit itself, the ancestor that it inherits from, or null if there is no chain. */
  sourceUnit: z.object({ id: idSchema, name: z.string() }).nullable(),
  steps: z.array(chainStepSchema)
});
export type ApprovalChain = z.infer<typeof approvalChainSchema>;

const plannedStepSchema = z.object({
  /** Null if the step names a head and there is none. */
  approver: userSummarySchema.nullable(),
  aboveAmount: z.number().nullable(),
  aboveDays: z.number().nullable()
});
type PlannedStep = z.infer<typeof plannedStepSchema>;

/** A chain resolved to people for one applicant, before any threshold is applied. */
export const approvalPlanSchema = z.object({
  applicantId: idSchema,
  steps: z.array(plannedStepSchema),
  nearestHead: userSummarySchema.nullable()
});
export type ApprovalPlan = z.infer<typeof approvalPlanSchema>;

type ApprovalRoute =
  | { approvers: UserSummary[]; error: null }
  | { approvers: null; error: "no_approver" | "chain_head_missing" };

function isStepApplicable(
  { aboveAmount, aboveDays }: PlannedStep,
  { amount = 0, days = 0 }: RequestMeasures
): boolean {
  if (aboveAmount === null && aboveDays === null) return true;
  return amount > (aboveAmount ?? Infinity) || days > (aboveDays ?? Infinity);
}

/** The people who decide a request, in order. `pickedApprovers`, if any, replace the chain. */
export function resolveApprovalRoute(
  { applicantId, steps, nearestHead }: ApprovalPlan,
  measures: RequestMeasures,
  pickedApprovers: readonly UserSummary[] = []
): ApprovalRoute {
  const candidates =
    pickedApprovers.length > 0
      ? pickedApprovers
      : steps
          .filter(step => isStepApplicable(step, measures))
          .map(step => step.approver);

  const approversById = new Map<string, UserSummary>();
  for (const candidate of candidates) {
    if (!candidate) return { approvers: null, error: "chain_head_missing" };
    if (candidate.id !== applicantId) {
      approversById.set(candidate.id, candidate);
    }
  }
  if (approversById.size > 0) {
    return { approvers: [...approversById.values()], error: null };
  }
  return nearestHead
    ? { approvers: [nearestHead], error: null }
    : { approvers: null, error: "no_approver" };
}
