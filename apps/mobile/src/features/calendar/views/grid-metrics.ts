import { minutesInHour } from "date-fns/constants";

export const HOUR_HEIGHT = 64;
export const MINUTE_HEIGHT = HOUR_HEIGHT / minutesInHour;
export const TIME_AXIS_WIDTH = 46;
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, "0")}:00`;
}
