import type { ScreenMap } from "../../navigation";

export type AppsParamList = Record<never, never>;

export const appsScreens: ScreenMap<AppsParamList> = {};
