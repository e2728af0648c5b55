import type { ScreenMap } from "../../navigation";

export type AdminParamList = Record<never, never>;

export const adminScreens: ScreenMap<AdminParamList> = {};
