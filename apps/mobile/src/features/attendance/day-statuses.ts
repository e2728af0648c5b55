import {
  isOvernightShift,
  type AttendanceDay,
  type AttendanceFigure,
  type DayAbsence
} from "@chancery/shared";
import type { TFunction } from "i18next";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import LogOut from "lucide-react-native/icons/log-out";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Plane from "lucide-react-native/icons/plane";
import TreePalm from "lucide-react-native/icons/tree-palm";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { IconComponent } from "../../components/ui";
import type { Tone } from "../../styles";

interface DayStatus {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

/** Each figure has its own icon, so that no status depends on colour. */
const FIGURE_APPEARANCE: Record<AttendanceFigure, Omit<DayStatus, "label">> = {
  workingDays: { icon: CalendarDays, tone: "neutral" },
  present: { icon: Check, tone: "success" },
  leave: { icon: TreePalm, tone: "info" },
  trip: { icon: Plane, tone: "info" },
  missing: { icon: X, tone: "danger" },
  late: { icon: AlarmClock, tone: "warning" },
  early: { icon: LogOut, tone: "warning" },
  noClockOut: { icon: CircleDashed, tone: "danger" },
  outOfRange: { icon: MapPinOff, tone: "warning" },
  mocked: { icon: TriangleAlert, tone: "danger" },
  restDaysWorked: { icon: CalendarPlus, tone: "success" }
};

/** Most serious first. */
export const IRREGULAR_FIGURES: AttendanceFigure[] = [
  "missing",
  "noClockOut",
  "mocked",
  "late",
  "early",
  "outOfRange"
];

export function getFigureStatus(
  t: TFunction,
  figure: AttendanceFigure
): DayStatus {
  return {
    label: t(`attendance.figures.${figure}`),
    ...FIGURE_APPEARANCE[figure]
  };
}

function getNormalStatus(t: TFunction): DayStatus {
  return { ...FIGURE_APPEARANCE.present, label: t("attendance.normal") };
}

export function listAbsenceStatuses(
  t: TFunction,
  absence: DayAbsence
): DayStatus[] {
  if (absence.morning && absence.morning === absence.afternoon) {
    return [getFigureStatus(t, absence.morning)];
  }
  return (["morning", "afternoon"] as const).flatMap(half => {
    const kind = absence[half];
    if (!kind) return [];
    const status = getFigureStatus(t, kind);
    return {
      ...status,
      label: t(`attendance.halves.${half}`, { label: status.label })
    };
  });
}

export function listDayStatuses(
  t: TFunction,
  { figures, absence }: AttendanceDay
): DayStatus[] {
  const statuses = [...IRREGULAR_FIGURES, "restDaysWorked" as const]
    .filter(figure => figures[figure] > 0)
    .map(figure => getFigureStatus(t, figure));
  if (statuses.length === 0 && figures.present > 0) {
    statuses.push(getNormalStatus(t));
  }
  return [...statuses, ...listAbsenceStatuses(t, absence)];
}

export function describeShift(
  t: TFunction,
  { shift, isHoliday, isWorkingDay }: AttendanceDay
): string {
  if (shift) {
    return t(
      isOvernightShift(shift)
        ? "attendance.overnightShiftHours"
        : "attendance.shiftHours",
      shift
    );
  }
  if (isWorkingDay) return t("attendance.noShift");
  return t(isHoliday ? "attendance.holiday" : "attendance.restDay");
}
