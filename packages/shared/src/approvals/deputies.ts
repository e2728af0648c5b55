import { z } from "zod";
import { idSchema, localDateSchema } from "../core";
import { userSummarySchema } from "../directory";

/** Both dates are inclusive, in the time zone of the approver's work calendar. */
export const delegationInputSchema = z
  .object({
    deputyId: idSchema,
    startDate: localDateSchema,
    endDate: localDateSchema
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ["endDate"],
    error: "end_date_before_start"
  });
export type DelegationInput = z.infer<typeof delegationInputSchema>;

const delegationSchema = z.object({
  approver: userSummarySchema,
  deputy: userSummarySchema,
  startDate: localDateSchema,
  endDate: localDateSchema,
  isActive: z.boolean()
});
export type Delegation = z.infer<typeof delegationSchema>;

/** A person's current and future delegations. */
export const delegationsSchema = z.object({
  granted: delegationSchema.nullable(),
  received: z.array(delegationSchema)
});
export type Delegations = z.infer<typeof delegationsSchema>;

/** What passes to a successor when a person can no longer approve. */
export const approvalHandoverSchema = z.object({
  pendingStepCount: z.int(),
  chainStepCount: z.int(),
  deputyRoleCount: z.int(),
  defaultSuccessor: userSummarySchema.nullable()
});
export type ApprovalHandover = z.infer<typeof approvalHandoverSchema>;
