import {
  getLocalMonth,
  getLocalWeekday,
  isWorkingDay,
  listLocalDates,
  type WorkCalendar
} from "@chancery/shared";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  FieldErrorText,
  FieldFrame,
  useFieldErrorMessage
} from "../../../components/form";
import {
  Card,
  Chip,
  ChipGroup,
  MonthGrid,
  MonthSwitcher,
  Text,
  useToast
} from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import { COMPACT_FONT_SCALE, spacing } from "../../../styles";

/** Any Monday to Sunday, for the weekdays' names. */
const REFERENCE_WEEK = listLocalDates("2024-01-01", "2024-01-07");

interface CalendarFieldProps {
  control: Control<WorkCalendar, unknown, WorkCalendar>;
}

function setMembership<Value>(
  values: Value[],
  value: Value,
  isIncluded: boolean
): Value[] {
  const others = values.filter(other => other !== value);
  return isIncluded ? [...others, value].sort() : others;
}

export function WeekdaysField({ control }: CalendarFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { field, fieldState } = useController({ control, name: "weekdays" });
  const error = useFieldErrorMessage(fieldState.error);
  return (
    <FieldFrame label={t("attendance.calendar.weekdays")} error={error}>
      <ChipGroup>
        {REFERENCE_WEEK.map(date => {
          const weekday = getLocalWeekday(date);
          const isSelected = field.value.includes(weekday);
          return (
            <Chip
              key={date}
              label={formatWeekday(date)}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(setMembership(field.value, weekday, !isSelected))
              }
            />
          );
        })}
      </ChipGroup>
    </FieldFrame>
  );
}

/** A month in which a press switches a date between worked and not worked. */
export function DateExceptionsField({
  control,
  today
}: CalendarFieldProps & { today: string }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [month, setMonth] = useState(getLocalMonth(today));
  const weekdays = useController({ control, name: "weekdays" }).field.value;
  const holidays = useController({ control, name: "holidays" });
  const extraWorkdays = useController({ control, name: "extraWorkdays" });
  const error = useFieldErrorMessage(
    holidays.fieldState.error ?? extraWorkdays.fieldState.error
  );
  const calendar = {
    weekdays,
    holidays: holidays.field.value,
    extraWorkdays: extraWorkdays.field.value
  };

  function toggleDate(date: string): void {
    if (date < today) {
      return showToast(t("attendance.calendar.pastDate"), { tone: "info" });
    }
    const isWorked = !isWorkingDay(calendar, date);
    const isWorkingWeekday = weekdays.includes(getLocalWeekday(date));
    holidays.field.onChange(
      setMembership(calendar.holidays, date, isWorkingWeekday && !isWorked)
    );
    extraWorkdays.field.onChange(
      setMembership(calendar.extraWorkdays, date, !isWorkingWeekday && isWorked)
    );
  }

  return (
    <Card
      title={t("attendance.calendar.exceptions")}
      footnote={t("attendance.calendar.exceptionsHint")}
      contentStyle={styles.month}
    >
      <MonthSwitcher month={month} onChange={setMonth} />
      <MonthGrid
        month={month}
        today={today}
        selectedDate={null}
        onSelectDate={toggleDate}
        renderDay={date => <DayMark calendar={calendar} date={date} />}
        describeDay={date => describeDay(t, calendar, date)}
      />
      <FieldErrorText error={error} />
    </Card>
  );
}

type WorkingDays = Pick<
  WorkCalendar,
  "weekdays" | "holidays" | "extraWorkdays"
>;

interface DayMarkProps {
  calendar: WorkingDays;
  date: string;
}

function DayMark({ calendar, date }: DayMarkProps): ReactNode {
  const { t } = useTranslation();
  const textProps = {
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    numberOfLines: 1
  };
  if (calendar.holidays.includes(date)) {
    return (
      <Text variant="label" color="danger" {...textProps}>
        {t("attendance.calendar.holidayMark")}
      </Text>
    );
  }
  if (calendar.extraWorkdays.includes(date)) {
    return (
      <Text variant="label" color="accent" {...textProps}>
        {t("attendance.calendar.extraWorkdayMark")}
      </Text>
    );
  }
  if (isWorkingDay(calendar, date)) return null;
  return (
    <Text variant="footnote" color="textSecondary" {...textProps}>
      {t("attendance.calendar.restDayMark")}
    </Text>
  );
}

function describeDay(
  t: TFunction,
  calendar: WorkingDays,
  date: string
): string {
  if (calendar.holidays.includes(date)) return t("attendance.holiday");
  if (calendar.extraWorkdays.includes(date)) {
    return t("attendance.calendar.extraWorkday");
  }
  return t(
    isWorkingDay(calendar, date)
      ? "attendance.calendar.workingDay"
      : "attendance.restDay"
  );
}

const styles = StyleSheet.create({
  month: { gap: 0, padding: spacing.xs, paddingBottom: spacing.md }
});
