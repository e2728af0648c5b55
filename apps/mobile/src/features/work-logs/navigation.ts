import type { WorkLogContent } from "@chancery/shared";
import type { ScreenMap } from "../../navigation";
import { WorkLogEditorScreen } from "./screens/WorkLogEditorScreen";
import { WorkLogScreen } from "./screens/WorkLogScreen";
import { WorkLogsScreen } from "./screens/WorkLogsScreen";

export type WorkLogsParamList = {
  WorkLogs: undefined;
  WorkLog: { workLogId: string };
  /** Without `content`, it starts a new log. */
  WorkLogEditor: { workLogId: string; content?: WorkLogContent };
};

export const workLogsScreens: ScreenMap<WorkLogsParamList> = {
  WorkLogs: WorkLogsScreen,
  WorkLog: WorkLogScreen,
  WorkLogEditor: WorkLogEditorScreen
};
