import type { ScreenMap } from "../../navigation";

export type ApprovalsParamList = Record<never, never>;

export const approvalsScreens: ScreenMap<ApprovalsParamList> = {};
