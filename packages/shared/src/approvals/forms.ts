import { z } from "zod";
import {
  countDaysBetween,
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema
} from "../core";
import { attachmentUrlSchema } from "../files";
import { leaveKindSchema } from "./leave-balances";
import { isLeaveSpanOrdered, leaveHalfSchema } from "./leave-days";
import {
  MAX_APPROVAL_STEPS,
  MAX_EXPENSE_ITEMS,
  MAX_MONEY_AMOUNT,
  MAX_REQUEST_LINE_LENGTH,
  MAX_REQUEST_SPAN_DAYS,
  MAX_REQUEST_TEXT_LENGTH
} from "./limits";
import { moneySchema, sumAmounts } from "./money";

const lineSchema = createLineSchema(MAX_REQUEST_LINE_LENGTH);
const textSchema = createTextSchema(MAX_REQUEST_TEXT_LENGTH).trim();
const amountSchema = moneySchema.max(MAX_MONEY_AMOUNT, "amount_too_large");

/** Each end is an instant, or else a local date and half-day of the applicant's office. */
export const leaveFormSchema = z
  .object({
    kind: leaveKindSchema,
    start: instantSchema.optional(),
    end: instantSchema.optional(),
    startDate: localDateSchema.optional(),
    startHalf: leaveHalfSchema.default("morning"),
    endDate: localDateSchema.optional(),
    endHalf: leaveHalfSchema.default("afternoon"),
    reason: textSchema.default("")
  })
  .refine(
    ({ start, end }) => !start || !end || Date.parse(end) > Date.parse(start),
    { path: ["end"], error: "end_before_start" }
  )
  .refine(
    ({ startDate, endDate, ...halves }) =>
      !startDate ||
      !endDate ||
      isLeaveSpanOrdered({ startDate, endDate, ...halves }),
    { path: ["endDate"], error: "end_before_start" }
  );

const expenseItemSchema = z.object({
  category: lineSchema.min(1),
  amount: amountSchema.positive("amount_not_positive"),
  date: localDateSchema,
  receiptUrl: attachmentUrlSchema,
  description: lineSchema.optional()
});

export const expenseFormSchema = z
  .object({ items: z.array(expenseItemSchema).min(1).max(MAX_EXPENSE_ITEMS) })
  .transform(({ items }) => ({
    items,
    total: sumAmounts(items.map(item => item.amount))
  }));

/** Calendar days, including both ends. */
export function countTripDays(start: string, end: string): number {
  return countDaysBetween(start, end) + 1;
}

export const tripFormSchema = z
  .object({
    destination: lineSchema.min(1),
    start: localDateSchema,
    end: localDateSchema,
    purpose: textSchema.min(1),
    estCost: amountSchema.min(0).default(0)
  })
  .refine(({ start, end }) => end >= start, {
    path: ["end"],
    error: "end_date_before_start"
  })
  .refine(
    ({ start, end }) => countTripDays(start, end) <= MAX_REQUEST_SPAN_DAYS,
    {
      path: ["end"],
      error: "request_span_too_long"
    }
  )
  .transform(trip => ({ ...trip, days: countTripDays(trip.start, trip.end) }));

export const documentFormSchema = z.object({
  title: lineSchema.min(1),
  /** A drive item, or an attachment. */
  fileId: idSchema,
  note: textSchema.default(""),
  /** The route that the applicant picked. If it is empty, the unit's chain applies. */
  approverIds: z.array(idSchema).max(MAX_APPROVAL_STEPS).default([])
});
