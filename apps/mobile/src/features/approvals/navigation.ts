import type { ApprovalChain, RequestType } from "@chancery/shared";
import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "../admin";
import type { RequestFormParams } from "./form/form-values";
import { ApprovalChainEditorScreen } from "./screens/ApprovalChainEditorScreen";
import { ApprovalChainsScreen } from "./screens/ApprovalChainsScreen";
import { ApprovalInboxScreen } from "./screens/ApprovalInboxScreen";
import { DeputyScreen } from "./screens/DeputyScreen";
import { MemberAllowancesScreen } from "./screens/MemberAllowancesScreen";
import { MemberRequestsScreen } from "./screens/MemberRequestsScreen";
import { MyRequestsScreen } from "./screens/MyRequestsScreen";
import { RequestDetailScreen } from "./screens/RequestDetailScreen";
import { RequestFormScreen } from "./screens/RequestFormScreen";
import { UnitAllowancesScreen } from "./screens/UnitAllowancesScreen";

export type ApprovalsParamList = {
  ApprovalInbox: undefined;
  MyRequests: { type: RequestType };
  RequestForm: RequestFormParams;
  RequestDetail: { requestId: string };
  Deputy: undefined;
  ApprovalChains: { unitId: string };
  ApprovalChainEditor: { unitId: string; chain: ApprovalChain };
  UnitAllowances: { unitId: string };
  MemberAllowances: { userId: string };
  MemberRequests: { userId: string };
};

export const approvalsScreens: ScreenMap<ApprovalsParamList> = {
  ApprovalInbox: ApprovalInboxScreen,
  MyRequests: MyRequestsScreen,
  RequestForm: RequestFormScreen,
  RequestDetail: RequestDetailScreen,
  Deputy: DeputyScreen,
  ApprovalChains: restrictToAdmins(ApprovalChainsScreen),
  ApprovalChainEditor: restrictToAdmins(ApprovalChainEditorScreen),
  UnitAllowances: restrictToAdmins(UnitAllowancesScreen),
  MemberAllowances: restrictToAdmins(MemberAllowancesScreen),
  MemberRequests: restrictToAdmins(MemberRequestsScreen)
};
