import type { Announcement } from "@chancery/shared";
import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "../admin";
import { AnnouncementEditorScreen } from "./screens/AnnouncementEditorScreen";
import { AnnouncementReceiptsScreen } from "./screens/AnnouncementReceiptsScreen";
import { AnnouncementScreen } from "./screens/AnnouncementScreen";
import { AnnouncementsScreen } from "./screens/AnnouncementsScreen";

export type AnnouncementsParamList = {
  Announcements: undefined;
  Announcement: { announcementId: string };
  AnnouncementReceipts: { announcementId: string };
  /** `source` is a withdrawn announcement to copy. */
  AnnouncementEditor: { source: Announcement } | undefined;
};

export const announcementsScreens: ScreenMap<AnnouncementsParamList> = {
  Announcements: AnnouncementsScreen,
  Announcement: AnnouncementScreen,
  AnnouncementReceipts: AnnouncementReceiptsScreen,
  AnnouncementEditor: restrictToAdmins(AnnouncementEditorScreen)
};
