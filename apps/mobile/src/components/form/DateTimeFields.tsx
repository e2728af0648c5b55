import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toLocalDate, toLocalTime, useFormatters } from "../../i18n";
import { spacing } from "../../styles";
import { FieldFrame } from "./FieldFrame";
import { PickerButton, type PickerButtonProps } from "./PickerButton";
import {
  useDateTimePicker,
  type DateTimePickerOptions
} from "./use-date-time-picker";
import { useField, type FieldProps } from "./use-field";

const DEFAULT_TIME = "09:00";

type DateLimits = Pick<DateTimePickerOptions, "minimumDate" | "maximumDate">;

interface DateTimeButtonProps
  extends
    Omit<DateTimePickerOptions, "title">,
    Omit<PickerButtonProps, "valueText" | "onPress"> {
  onChange: (value: string) => void;
}

/** A date or time input that is not bound to a form. */
function DateTimeButton({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...buttonProps
}: DateTimeButtonProps): ReactNode {
  const { formatDateWithWeekday } = useFormatters();
  const pickDateTime = useDateTimePicker();

  async function openPicker(): Promise<void> {
    const newValue = await pickDateTime({
      title: buttonProps.label,
      mode,
      value,
      minimumDate,
      maximumDate
    });
    if (newValue) onChange(newValue);
  }

  return (
    <PickerButton
      icon={mode === "date" ? Calendar : Clock}
      valueText={
        value && mode === "date"
          ? formatDateWithWeekday(value)
          : (value ?? undefined)
      }
      onPress={openPicker}
      {...buttonProps}
    />
  );
}

interface SingleFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    DateLimits,
    Pick<PickerButtonProps, "placeholder" | "isDisabled"> {
  /** Lets the user set the value to null. */
  isClearable?: boolean;
}

function SingleField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  isClearable,
  ...buttonProps
}: SingleFieldProps<Values, Output> &
  Pick<DateTimePickerOptions, "mode">): ReactNode {
  const { value, error, onChange } = useField<string, Values, Output>({
    control,
    name
  });
  return (
    <FieldFrame label={buttonProps.label} hint={hint} error={error}>
      <DateTimeButton
        value={value}
        isInvalid={error !== undefined}
        onChange={onChange}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...buttonProps}
      />
    </FieldFrame>
  );
}

/** The value is `yyyy-MM-dd`. */
export function DateField<Values extends FieldValues, Output>(
  props: SingleFieldProps<Values, Output>
): ReactNode {
  return <SingleField mode="date" {...props} />;
}

/** The value is `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>(
  props: Omit<SingleFieldProps<Values, Output>, keyof DateLimits>
): ReactNode {
  return <SingleField mode="time" {...props} />;
}

interface DateTimeFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, DateLimits {
  /** Sets the value in place of the field, for a change that affects other fields too. */
  onChange?: (value: string) => void;
}

/** The value is an instant in ISO 8601 and UTC, edited in the phone's time zone. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChange,
  ...limits
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const field = useField<string, Values, Output>({
    control,
    name
  });
  const { value, error } = field;
  const setValue = onChange ?? field.onChange;
  const [date, time] = value
    ? [toLocalDate(parseISO(value)), toLocalTime(parseISO(value))]
    : [];

  function setDateTime(newDate?: string, newTime?: string): void {
    const localValue = `${newDate || toLocalDate(new Date())}T${newTime || DEFAULT_TIME}`;
    setValue(parseISO(localValue).toISOString());
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateTimeButton
            mode="date"
            label={t("common.dateOf", { label })}
            value={date}
            isInvalid={error !== undefined}
            onChange={newDate => setDateTime(newDate, time)}
            {...limits}
          />
        </View>
        <View style={styles.time}>
          <DateTimeButton
            mode="time"
            label={t("common.timeOf", { label })}
            value={time}
            isInvalid={error !== undefined}
            onChange={newTime => setDateTime(date, newTime)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The time moves below the date where the date would not fit on one line.
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  date: { flexGrow: 3, flexBasis: 156 },
  time: { flexGrow: 2, flexBasis: 108 }
});
