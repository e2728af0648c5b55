import { z } from "zod";
import { workCalendarSchema } from "../attendance";
import { localDateSchema } from "../core";
import { dayCountSchema } from "./leave-days";

const MAX_ALLOWANCE_DAYS = 366;

export const leaveKindSchema = z.enum([
  "annual",
  "sick",
  "personal",
  "compensatory",
  "marriage",
  "maternity",
  "paternity",
  "bereavement",
  "other"
]);
export type LeaveKind = z.infer<typeof leaveKindSchema>;

/** Days of one kind for each year from `fromYear` on, until a later allowance replaces it. */
export const leaveAllowanceSchema = z.object({
  kind: leaveKindSchema,
  fromYear: z.int().min(1900).max(2199),
  /** Null means no limit. */
  days: dayCountSchema.max(MAX_ALLOWANCE_DAYS).nullable()
});
export type LeaveAllowance = z.infer<typeof leaveAllowanceSchema>;

/** What the app needs to count a person's leave and balances without a connection. */
export const leaveLedgerSchema = z.object({
  calendar: workCalendarSchema,
  /** In the calendar's time zone. */
  today: localDateSchema,
  /** The person's own and their units', in ascending order of `fromYear`. */
  allowances: z.array(leaveAllowanceSchema),
  /** From the year before `today` on. */
  usage: z.array(
    z.object({
      kind: leaveKindSchema,
      year: z.int(),
      takenDays: z.number(),
      pendingDays: z.number()
    })
  )
});
export type LeaveLedger = z.infer<typeof leaveLedgerSchema>;
type LeaveAccount = Pick<LeaveLedger, "allowances" | "usage">;

const allowanceCountSchema = leaveAllowanceSchema
  .pick({ kind: true, days: true })
  .extend({ memberCount: z.int() });
export type AllowanceCount = z.infer<typeof allowanceCountSchema>;

export const unitAllowancesSchema = z.object({
  /** The unit's own or inherited allowances in one year. A kind that is absent has no limit. */
  items: z.array(leaveAllowanceSchema),
  /** How many people in or below the unit have each other allowance. */
  exceptions: z.array(allowanceCountSchema)
});
export type UnitAllowances = z.infer<typeof unitAllowancesSchema>;

export function getLocalYear(date: string): number {
  return Number(date.slice(0, 4));
}

export interface LeaveBalance {
  allowedDays: number | null;
  takenDays: number;
  pendingDays: number;
  /** Null if the kind has no limit. */
  remainingDays: number | null;
}

export function computeLeaveBalance(
  ledger: LeaveAccount,
  kind: LeaveKind,
  year: number
): LeaveBalance {
  const allowedDays =
    ledger.allowances
      .filter(entry => entry.kind === kind && entry.fromYear <= year)
      .at(-1)?.days ?? null;
  const { takenDays = 0, pendingDays = 0 } =
    ledger.usage.find(entry => entry.kind === kind && entry.year === year) ??
    {};
  const remainingDays =
    allowedDays === null ? null : allowedDays - takenDays - pendingDays;
  return { allowedDays, takenDays, pendingDays, remainingDays };
}

interface LeaveCharge extends LeaveBalance {
  year: number;
  requestedDays: number;
  exceedsBalance: boolean;
}

/** What these half-days would deduct from the allowance of each year that they fall in. */
export function computeLeaveCharges(
  ledger: LeaveAccount,
  kind: LeaveKind,
  halfDays: readonly { date: string }[]
): LeaveCharge[] {
  const daysByYear = new Map<number, number>();
  for (const { date } of halfDays) {
    const year = getLocalYear(date);
    daysByYear.set(year, (daysByYear.get(year) ?? 0) + 0.5);
  }
  return [...daysByYear].map(([year, requestedDays]) => {
    const balance = computeLeaveBalance(ledger, kind, year);
    const exceedsBalance = requestedDays > (balance.remainingDays ?? Infinity);
    return { ...balance, year, requestedDays, exceedsBalance };
  });
}
