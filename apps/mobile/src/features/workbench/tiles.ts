import type { Role } from "@chancery/shared";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ClockCheck from "lucide-react-native/icons/clock-check";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Megaphone from "lucide-react-native/icons/megaphone";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ComponentType } from "react";
import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";
import type { AppNavigation } from "../../navigation";
import type { TileColor } from "../../styles";
import { useUnreadAnnouncementCount } from "../announcements";
import { AppsSection } from "../apps";
import { approvalTiles } from "../approvals";
import { useUnreadMailCount } from "../mail";
import { useUnreadWorkLogCount } from "../work-logs";

export const WORKBENCH_SECTIONS = [
  "workday",
  "requests",
  "office",
  "management"
] as const;

export interface WorkbenchTile {
  section: (typeof WORKBENCH_SECTIONS)[number];
  labelKey: TranslationKey;
  icon: IconComponent;
  color: TileColor;
  minimumRole?: Role;
  useBadgeCount?: () => number;
  onPress: (navigation: AppNavigation) => void;
}

/** In display order within each section. */
export const workbenchTiles: WorkbenchTile[] = [
  ...approvalTiles,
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
    color: "coral",
    onPress: navigation => navigation.navigate("CheckIns")
  },
  {
    section: "workday",
    labelKey: "workLogs.title",
    icon: NotebookPen,
    color: "green",
    useBadgeCount: useUnreadWorkLogCount,
    onPress: navigation => navigation.navigate("WorkLogs")
  },
  {
    section: "workday",
    labelKey: "announcements.title",
    icon: Megaphone,
    color: "amber",
    useBadgeCount: useUnreadAnnouncementCount,
    onPress: navigation => navigation.navigate("Announcements")
  },
  {
    section: "office",
    labelKey: "mail.title",
    icon: Mail,
    color: "blue",
    useBadgeCount: useUnreadMailCount,
    onPress: navigation => navigation.navigate("Mail")
  },
  {
    section: "office",
    labelKey: "calendar.title",
    icon: CalendarDays,
    color: "coral",
    onPress: navigation => navigation.navigate("Calendar")
  },
  {
    section: "office",
    labelKey: "drive.title",
    icon: HardDrive,
    color: "amber",
    onPress: navigation => navigation.navigate("Drive")
  },
  {
    section: "management",
    labelKey: "admin.title",
    icon: ShieldCheck,
    color: "violet",
    minimumRole: "admin",
    onPress: navigation => navigation.navigate("AdminConsole")
  }
];

/** Rendered below the built-in sections, for tiles that come from the server. */
export const dynamicSections: ComponentType[] = [AppsSection];
