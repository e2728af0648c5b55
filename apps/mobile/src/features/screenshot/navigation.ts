import type { ScreenMap } from "../../navigation";

export type ScreenshotParamList = Record<never, never>;

export const screenshotScreens: ScreenMap<ScreenshotParamList> = {};
