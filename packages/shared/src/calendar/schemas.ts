import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";
import {
  createLineSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  timeZoneSchema
} from "../core";
import {
  DEFAULT_REMINDER_MINUTES,
  MAX_EVENT_ATTENDEES,
  MAX_EVENT_DAYS,
  MAX_EVENT_EXCEPTIONS,
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_RANGE_DAYS,
  MAX_EVENT_TITLE_LENGTH,
  MAX_REMINDER_MINUTES
} from "./limits";
import { REPEAT_RULES } from "./recurrence";

/** From the narrowest to the widest. */
export const EVENT_VISIBILITIES = ["private", "busy-only", "unit"] as const;
export const BUSY_TITLE = "Busy";
/** A day on which the clocks go back is longer than 24 hours. */
const MAX_BUSY_RANGE_DAYS = 2;

const timeSpanSchema = z.object({ start: instantSchema, end: instantSchema });
export type TimeSpan = z.infer<typeof timeSpanSchema>;

interface SpanCheck extends TimeSpan {
  maxDays: number;
  endField: string;
}

function checkSpan(
  context: z.RefinementCtx,
  { start, end, maxDays, endField }: SpanCheck
): void {
  const dayCount = (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
  if (dayCount <= 0 || dayCount > maxDays) {
    context.addIssue({
      code: "custom",
      path: [endField],
      message: dayCount <= 0 ? "end_before_start" : `span_too_long:${maxDays}`
    });
  }
}

const eventFieldsSchema = timeSpanSchema.extend({
  title: createLineSchema(MAX_EVENT_TITLE_LENGTH).min(1),
  location: createLineSchema(MAX_EVENT_LOCATION_LENGTH),
  attendeeIds: z.array(idSchema).max(MAX_EVENT_ATTENDEES),
  /** A series keeps its local time in this zone. */
  timeZone: timeZoneSchema,
  rrule: z.enum(REPEAT_RULES),
  repeatUntil: localDateSchema.nullable(),
  exceptions: z.array(localDateSchema).max(MAX_EVENT_EXCEPTIONS),
  /** Minutes before the start, or null for no reminder. */
  reminderMin: z.int().min(0).max(MAX_REMINDER_MINUTES).nullable(),
  visibility: z.enum(EVENT_VISIBILITIES)
});
const { shape } = eventFieldsSchema;

export const eventInputSchema = eventFieldsSchema
  .extend({
    id: idSchema,
    location: shape.location.default(""),
    attendeeIds: shape.attendeeIds.default([]),
    repeatUntil: shape.repeatUntil.default(null),
    exceptions: shape.exceptions.default([]),
    reminderMin: shape.reminderMin.default(DEFAULT_REMINDER_MINUTES)
  })
  .superRefine(({ start, end, rrule }, context) =>
    checkSpan(context, {
      start,
      end,
      maxDays: MAX_EVENT_DAYS[rrule],
      endField: "end"
    })
  );
export type EventInput = z.infer<typeof eventInputSchema>;

/** A `start` without an `end` keeps the duration. */
export const eventChangesSchema = eventFieldsSchema.partial();
export type EventChanges = z.infer<typeof eventChangesSchema>;

export const eventScopeSchema = z.object({
  /** The local date of the only occurrence to change. */
  only: localDateSchema.optional(),
  /** For a change to the series: the occurrence that `start` and `end` describe. Defaults to the first. */
  anchor: localDateSchema.optional()
});
export type EventScope = z.infer<typeof eventScopeSchema>;

/** `start` and `end` are those of the first occurrence. */
export const calendarEventSchema = eventFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;

/** `date` identifies the occurrence, and is local to the event's time zone. */
const occurrenceTimesSchema = timeSpanSchema.extend({ date: localDateSchema });
export type OccurrenceTimes = z.infer<typeof occurrenceTimesSchema>;

export const eventDetailSchema = calendarEventSchema.extend({
  occurrence: occurrenceTimesSchema
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

const eventOccurrenceSchema = calendarEventSchema.extend(
  occurrenceTimesSchema.shape
);
export type EventOccurrence = z.infer<typeof eventOccurrenceSchema>;

export const calendarEntrySchema = z.union([
  eventOccurrenceSchema,
  timeSpanSchema.extend({ title: z.literal(BUSY_TITLE) })
]);
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

export function hasEventDetails(
  entry: CalendarEntry
): entry is EventOccurrence {
  return "id" in entry;
}

export const eventRangeSchema = z
  .object({
    from: instantSchema,
    to: instantSchema,
    userId: idSchema.optional()
  })
  .superRefine(({ from, to }, context) =>
    checkSpan(context, {
      start: from,
      end: to,
      maxDays: MAX_EVENT_RANGE_DAYS,
      endField: "to"
    })
  );
export type EventRange = z.infer<typeof eventRangeSchema>;

function createSpanSchema(maxDays: number): typeof timeSpanSchema {
  return timeSpanSchema.superRefine((span, context) =>
    checkSpan(context, { ...span, maxDays, endField: "end" })
  );
}

export const availabilityInputSchema = z.object({
  attendeeIds: shape.attendeeIds,
  proposal: createSpanSchema(MAX_EVENT_DAYS.none),
  /** The range whose busy times are returned. */
  day: createSpanSchema(MAX_BUSY_RANGE_DAYS),
  /** The zone of the default working hours, for people whose unit has no work calendar. */
  timeZone: timeZoneSchema,
  /** The event being edited, which must not conflict with itself. */
  ignoredEventId: idSchema.optional()
});
export type AvailabilityInput = z.infer<typeof availabilityInputSchema>;

export const availabilitySchema = z.object({
  /** The caller, then each attendee. */
  people: z.array(
    z.object({
      userId: idSchema,
      busyTimes: z.array(timeSpanSchema),
      hasConflict: z.boolean()
    })
  ),
  /** The earliest span from the proposal on, within working hours, in which everyone is free. */
  freeSlot: timeSpanSchema.nullable()
});
export type Availability = z.infer<typeof availabilitySchema>;

export const eventReminderSchema = occurrenceTimesSchema.extend({
  eventId: idSchema,
  title: z.string(),
  location: z.string(),
  remindAt: instantSchema
});
export type EventReminder = z.infer<typeof eventReminderSchema>;
