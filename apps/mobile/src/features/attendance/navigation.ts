import type { ScreenMap } from "../../navigation";

export type AttendanceParamList = Record<never, never>;

export const attendanceScreens: ScreenMap<AttendanceParamList> = {};
