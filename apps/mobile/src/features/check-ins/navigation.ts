import type { ScreenMap } from "../../navigation";

export type CheckInsParamList = Record<never, never>;

export const checkInsScreens: ScreenMap<CheckInsParamList> = {};
