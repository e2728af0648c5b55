import type { ScreenMap } from "../../navigation";
import type { LocalDraft } from "./drafts/local-draft";
import { MailEditorScreen } from "./screens/MailEditorScreen";
import { MailScreen } from "./screens/MailScreen";
import { MailThreadScreen } from "./screens/MailThreadScreen";

export type MailParamList = {
  Mail: { searchText: string } | undefined;
  MailThread: { mailId: string };
  MailEditor: { draft: LocalDraft };
};

export const mailScreens: ScreenMap<MailParamList> = {
  Mail: MailScreen,
  MailThread: MailThreadScreen,
  MailEditor: MailEditorScreen
};
