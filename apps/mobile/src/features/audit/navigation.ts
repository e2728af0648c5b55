import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "../admin";
import type { AuditFilters } from "./audit-filters";
import { AuditLogScreen } from "./screens/AuditLogScreen";
import { RecordViewsScreen } from "./screens/RecordViewsScreen";

export type AuditParamList = {
  AuditLog: AuditFilters | undefined;
  RecordViews: undefined;
};

export const auditScreens: ScreenMap<AuditParamList> = {
  AuditLog: restrictToAdmins(AuditLogScreen),
  RecordViews: RecordViewsScreen
};
