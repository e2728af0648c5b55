import type { ScreenMap } from "../../navigation";

export type DriveParamList = Record<never, never>;

export const driveScreens: ScreenMap<DriveParamList> = {};
