import type { ScreenMap } from "../../navigation";

export type WorkLogsParamList = Record<never, never>;

export const workLogsScreens: ScreenMap<WorkLogsParamList> = {};
