import type { calendarRoutes } from "@chancery/shared";
import { checkAvailability } from "../service/calendar/availability";
import {
  createEvent,
  deleteEvent,
  updateEvent
} from "../service/calendar/event_edits";
import {
  getEvent,
  getUserWorkCalendar,
  listEventReminders,
  listEvents
} from "../service/calendar/event_reads";
import { exportEvent } from "../service/calendar/ics_export";
import type { RouteHandlers } from "./http/route_handlers";

export const calendarRouter: RouteHandlers<typeof calendarRoutes> = {
  createEvent: ({ context, actor, body }) => createEvent(context, actor, body),
  listEvents: ({ context, actor, query }) => listEvents(context, actor, query),
  getEvent: ({ context, actor, params, query }) =>
    getEvent(context, actor, params.id, query.date),
  updateEvent: ({ context, actor, params, query, body }) =>
    updateEvent(context, actor, { ...params, ...query }, body),
  deleteEvent: ({ context, actor, params, query }) =>
    deleteEvent(context, actor, { ...params, ...query }),
  exportEvent: ({ context, actor, params }) =>
    exportEvent(context, actor, params.id),
  checkAvailability: ({ context, actor, body }) =>
    checkAvailability(context, actor, body),
  listEventReminders: ({ context, actor }) =>
    listEventReminders(context, actor),
  getUserWorkCalendar: ({ context, params }) =>
    getUserWorkCalendar(context, params.id)
};
