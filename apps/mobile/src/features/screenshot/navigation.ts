import type { ScreenMap } from "../../navigation";
import type { LocalImage } from "../../platform";
import { ScreenshotScreen } from "./screens/ScreenshotScreen";

export type ScreenshotParamList = {
  /** The screen deletes `image` when it closes. */
  Screenshot: { image: LocalImage };
};

export const screenshotScreens: ScreenMap<ScreenshotParamList> = {
  Screenshot: ScreenshotScreen
};
