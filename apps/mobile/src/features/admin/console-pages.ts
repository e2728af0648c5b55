import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClockCheck from "lucide-react-native/icons/clock-check";
import HardDrive from "lucide-react-native/icons/hard-drive";
import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";
import type { AppNavigation } from "../../navigation";
import type { TileColor } from "../../styles";
import { approvalMemberPages, approvalUnitPages } from "../approvals";

export interface ConsolePage {
  labelKey: TranslationKey;
  icon: IconComponent;
  color: TileColor;
  /** `id` is the unit's or the member's. */
  onPress: (navigation: AppNavigation, id: string) => void;
}

/** Other features' pages for one unit, in display order. */
export const unitPages: ConsolePage[] = [
  {
    labelKey: "attendance.calendar.title",
    icon: CalendarDays,
    color: "coral",
    onPress: (navigation, unitId) =>
      navigation.navigate("WorkCalendar", { unitId })
  },
  {
    labelKey: "attendance.rule.title",
    icon: ClockCheck,
    color: "blue",
    onPress: (navigation, unitId) =>
      navigation.navigate("AttendanceRule", { unitId })
  },
  {
    labelKey: "attendance.report.title",
    icon: ChartColumn,
    color: "green",
    onPress: (navigation, unitId) =>
      navigation.navigate("AttendanceReport", { unitId })
  },
  {
    labelKey: "drive.roles.title",
    icon: HardDrive,
    color: "amber",
    onPress: (navigation, unitId) =>
      navigation.navigate("DriveRoles", { unitId })
  },
  ...approvalUnitPages
];

/** Other features' pages for one member, in display order. */
export const memberPages: ConsolePage[] = [...approvalMemberPages];
