import type { ScreenMap } from "../../navigation";

export type MeParamList = Record<never, never>;

export const meScreens: ScreenMap<MeParamList> = {};
