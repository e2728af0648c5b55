import type { ScreenMap } from "../../navigation";

export type SearchParamList = Record<never, never>;

export const searchScreens: ScreenMap<SearchParamList> = {};
