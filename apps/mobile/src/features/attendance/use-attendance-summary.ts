import { findCountedPunches, type AttendanceToday } from "@chancery/shared";
import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../hooks";
import { useAppNavigation } from "../../navigation";
import type { TodaySummary } from "../workbench";
import { describeShift, listAbsenceStatuses } from "./day-statuses";

function describePunchState(
  t: TFunction,
  { day, rule }: AttendanceToday
): string {
  const punches = findCountedPunches(day.punches);
  const lastPunch = punches.out ?? punches.in;
  if (lastPunch) {
    return t(`attendance.punchTypes.${lastPunch.type}`, {
      time: lastPunch.localTime.slice(0, "HH:mm".length)
    });
  }
  if (!rule || !day.shift) return t("attendance.summary.notRequired");

  const absenceLabels = listAbsenceStatuses(t, day.absence).map(
    status => status.label
  );
  const isAbsentAllDay = day.absence.morning && day.absence.afternoon;
  return (
    isAbsentAllDay
      ? absenceLabels
      : [t("attendance.summary.notClockedIn"), ...absenceLabels]
  ).join(" · ");
}

export function useAttendanceSummary(now: Date): TodaySummary {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: today } = useApiQuery("getAttendanceToday", {});
  const onPress = (): void => navigation.navigate("Attendance");

  // A cached response from an earlier date must not be shown as today's.
  if (!today || !isSameDay(today.now, now)) {
    return {
      title: t("attendance.summary.title"),
      subtitle: t("workbench.tapToCheck"),
      onPress
    };
  }
  return {
    title: describePunchState(t, today),
    subtitle: describeShift(t, today.day),
    onPress
  };
}
