import SystemPicker, {
  DateTimePickerAndroid
} from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform } from "react-native";
import type { DateTimePickerProps } from "../../components";

/** A day on which no zone changed its clock, so that every time of day exists. */
const TIME_REFERENCE_DAY = "2001-07-10";

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(
    mode === "date" ? `${value}T12:00` : `${TIME_REFERENCE_DAY}T${value}`
  );
}

function formatValue({ mode }: DateTimePickerProps, date: Date): string {
  return lightFormat(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm");
}

function parseBounds({ minimumDate, maximumDate }: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined
  };
}

function InlinePicker(props: DateTimePickerProps): ReactNode {
  return (
    <SystemPicker
      mode={props.mode}
      display={props.mode === "date" ? "inline" : "spinner"}
      value={parseValue(props)}
      {...parseBounds(props)}
      accessibilityLabel={props.accessibilityLabel}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      style={{ alignSelf: "center" }}
      onValueChange={(_event, date) => props.onChange(formatValue(props, date))}
    />
  );
}

/** The library's component reopens its dialog whenever a callback changes, which resets the selection. */
function DialogPicker(props: DateTimePickerProps): ReactNode {
  const { mode } = props;
  const handleChange = useEffectEvent((date: Date) =>
    props.onChange(formatValue(props, date))
  );
  const handleDismiss = useEffectEvent(props.onDismiss);
  const openDialog = useEffectEvent((onClose: () => void) =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(props),
      ...parseBounds(props),
      onValueChange: (_event, date) => {
        onClose();
        handleChange(date);
      },
      onDismiss: () => {
        onClose();
        handleDismiss();
      }
    })
  );

  useEffect(() => {
    let isOpen = true;
    openDialog(() => {
      isOpen = false;
    });
    return () => {
      // `dismiss` closes any dialog of this mode, including one that has been opened since.
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export const DateTimePicker =
  Platform.OS === "android" ? DialogPicker : InlinePicker;
