import type { ScreenMap } from "../../navigation";

export type StaffImportParamList = Record<never, never>;

export const staffImportScreens: ScreenMap<StaffImportParamList> = {};
