import type { ScreenMap } from "../../navigation";

export type AuditParamList = Record<never, never>;

export const auditScreens: ScreenMap<AuditParamList> = {};
