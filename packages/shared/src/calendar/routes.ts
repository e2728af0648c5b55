import { z } from "zod";
import { workCalendarSchema } from "../attendance/work-calendar";
import {
  BINARY,
  createListSchema,
  defineRoutes,
  idParamsSchema,
  localDateSchema
} from "../core";
import {
  availabilityInputSchema,
  availabilitySchema,
  calendarEntrySchema,
  calendarEventSchema,
  eventChangesSchema,
  eventDetailSchema,
  eventInputSchema,
  eventRangeSchema,
  eventReminderSchema,
  eventScopeSchema
} from "./schemas";

export const calendarRoutes = defineRoutes("calendar", {
  createEvent: {
    summary: "Create an event or a series",
    method: "POST",
    path: "/events",
    access: "staff",
    body: eventInputSchema,
    response: calendarEventSchema
  },
  listEvents: {
    summary:
      "List the occurrences in a person's calendar that overlap a range, by start",
    method: "GET",
    path: "/events",
    access: "staff",
    query: eventRangeSchema,
    response: createListSchema(calendarEntrySchema)
  },
  getEvent: {
    summary: "Get an event with its occurrence on a date, or else its next one",
    method: "GET",
    path: "/events/{id}",
    access: "staff",
    params: idParamsSchema,
    query: z.object({ date: localDateSchema.optional() }),
    response: eventDetailSchema
  },
  updateEvent: {
    summary:
      "Change an event, a series, or one occurrence, which becomes a separate event",
    method: "PATCH",
    path: "/events/{id}",
    access: "staff",
    params: idParamsSchema,
    query: eventScopeSchema,
    body: eventChangesSchema,
    response: calendarEventSchema
  },
  deleteEvent: {
    summary: "Delete an event, a series, or one occurrence",
    method: "DELETE",
    path: "/events/{id}",
    access: "staff",
    params: idParamsSchema,
    query: eventScopeSchema.pick({ only: true })
  },
  exportEvent: {
    summary: "Download an event or a series as an iCalendar file",
    method: "GET",
    path: "/events/{id}/ics",
    access: "staff",
    params: idParamsSchema,
    response: BINARY
  },
  checkAvailability: {
    summary: "Get people's busy times and the next slot in which all are free",
    method: "POST",
    path: "/calendar/availability",
    access: "staff",
    body: availabilityInputSchema,
    response: availabilitySchema
  },
  listEventReminders: {
    summary: "List the caller's next reminders, earliest first",
    method: "GET",
    path: "/calendar/reminders",
    access: "staff",
    response: createListSchema(eventReminderSchema)
  },
  getUserWorkCalendar: {
    summary: "Get the working days and holidays of a person's unit",
    method: "GET",
    path: "/users/{id}/work-calendar",
    access: "staff",
    params: idParamsSchema,
    response: workCalendarSchema
  }
});
