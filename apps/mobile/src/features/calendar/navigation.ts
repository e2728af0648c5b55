import type { ScreenMap } from "../../navigation";

export type CalendarParamList = Record<never, never>;

export const calendarScreens: ScreenMap<CalendarParamList> = {};
