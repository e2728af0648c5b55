import type { EventDetail, EventReference } from "@chancery/shared";
import type { ScreenMap } from "../../navigation";
import type { EventPreset } from "./editor/event-values";
import { CalendarScreen } from "./screens/CalendarScreen";
import { EditEventScreen } from "./screens/EditEventScreen";
import { EventDetailScreen } from "./screens/EventDetailScreen";
import { NewEventScreen } from "./screens/NewEventScreen";

export type CalendarParamList = {
  Calendar: { userId: string } | undefined;
  /** `listedEvent` is shown until the server responds, and while offline. */
  EventDetail: EventReference & { listedEvent?: EventDetail };
  NewEvent: EventPreset;
  /** Opens only from `EventDetail`. */
  EditEvent: { event: EventDetail };
};

export const calendarScreens: ScreenMap<CalendarParamList> = {
  Calendar: CalendarScreen,
  EventDetail: EventDetailScreen,
  NewEvent: NewEventScreen,
  EditEvent: EditEventScreen
};
