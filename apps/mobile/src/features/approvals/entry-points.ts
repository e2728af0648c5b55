import Stamp from "lucide-react-native/icons/stamp";
import Workflow from "lucide-react-native/icons/workflow";
import type { ConsolePage } from "../admin";
import type { WorkbenchTile } from "../workbench";
import { useApprovalsBadgeCount } from "./badge-counts";
import { REQUEST_TYPE_VIEWS } from "./types";

/** A correction has no tile, because it starts from a day of the attendance calendar. */
const TILE_TYPES = ["leave", "expense", "trip", "document"] as const;

export const approvalTiles: WorkbenchTile[] = [
  {
    section: "office",
    labelKey: "approvals.title",
    icon: Stamp,
    color: "blue",
    useBadgeCount: useApprovalsBadgeCount,
    onPress: navigation => navigation.navigate("ApprovalInbox")
  },
  ...TILE_TYPES.map((type): WorkbenchTile => ({
    section: "requests",
    labelKey: `approvals.typeGroups.${type}`,
    icon: REQUEST_TYPE_VIEWS[type].icon,
    color: REQUEST_TYPE_VIEWS[type].color,
    onPress: navigation => navigation.navigate("MyRequests", { type })
  }))
];

const ALLOWANCES_PAGE = {
  labelKey: "approvals.allowances.title",
  icon: REQUEST_TYPE_VIEWS.leave.icon,
  color: REQUEST_TYPE_VIEWS.leave.color
} as const;

export const approvalUnitPages: ConsolePage[] = [
  {
    labelKey: "approvals.chains.title",
    icon: Workflow,
    color: "blue",
    onPress: (navigation, unitId) =>
      navigation.navigate("ApprovalChains", { unitId })
  },
  {
    ...ALLOWANCES_PAGE,
    onPress: (navigation, unitId) =>
      navigation.navigate("UnitAllowances", { unitId })
  }
];

export const approvalMemberPages: ConsolePage[] = [
  {
    ...ALLOWANCES_PAGE,
    onPress: (navigation, userId) =>
      navigation.navigate("MemberAllowances", { userId })
  },
  {
    labelKey: "approvals.memberRequests.title",
    icon: Stamp,
    color: "blue",
    onPress: (navigation, userId) =>
      navigation.navigate("MemberRequests", { userId })
  }
];
