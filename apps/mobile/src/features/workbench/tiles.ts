import CalendarDays from "lucide-react-native/icons/calendar-days";
import ClockCheck from "lucide-react-native/icons/clock-check";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Megaphone from "lucide-react-native/icons/megaphone";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";
import type { AppNavigation } from "../../navigation";
import type { TileColor } from "../../styles";
import { useUnreadAnnouncementCount } from "../announcements";
import { approvalTiles } from "../approvals";
import { useUnreadMailCount } from "../mail";
import { useUnreadWorkLogCount } from "../work-logs";

export const WORKBENCH_SECTIONS = ["workday", "office", "requests"] as const;

export interface WorkbenchTile {
  section: (typeof WORKBENCH_SECTIONS)[number];
  labelKey: TranslationKey;
  icon: IconComponent;
  color: TileColor;
  useBadgeCount?: () => number;
  onPress: (navigation: AppNavigation) => void;
}

/** In display order within each section. */
export const workbenchTiles: WorkbenchTile[] = [
  {
    section: "workday",
    labelKey: "attendance.title",
    icon: ClockCheck,
    color: "blue",
    onPress: navigation => navigation.navigate("Attendance")
  },
  {
    section: "workday",
    labelKey: "checkIns.title",
    icon: MapPin,
    color: "amber",
    onPress: navigation => navigation.navigate("CheckIns")
  },
  {
    section: "workday",
    labelKey: "calendar.title",
    icon: CalendarDays,
    color: "coral",
    onPress: navigation => navigation.navigate("Calendar")
  },
  {
    section: "workday",
    labelKey: "workLogs.title",
    icon: NotebookPen,
    color: "green",
    useBadgeCount: useUnreadWorkLogCount,
    onPress: navigation => navigation.navigate("WorkLogs")
  },
  ...approvalTiles,
  {
    section: "office",
    labelKey: "announcements.title",
    icon: Megaphone,
    color: "violet",
    useBadgeCount: useUnreadAnnouncementCount,
    onPress: navigation => navigation.navigate("Announcements")
  },
  {
    section: "office",
    labelKey: "mail.title",
    icon: Mail,
    color: "sky",
    useBadgeCount: useUnreadMailCount,
    onPress: navigation => navigation.navigate("Mail")
  },
  {
    section: "office",
    labelKey: "drive.title",
    icon: HardDrive,
    color: "amber",
    onPress: navigation => navigation.navigate("Drive")
  }
];
