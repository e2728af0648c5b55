import type { DateTimePickerProps } from "@chancery/mobile/platform";
import type { ReactNode } from "react";

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <input
      className="date-time-picker"
      type={props.mode}
      required
      // Uncontrolled, because a partly typed value is invalid and is not reported.
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      lang={props.locale}
      aria-label={props.accessibilityLabel}
      style={{
        colorScheme: props.colorScheme,
        outlineColor: props.accentColor
      }}
      onChange={({ target }) => {
        if (target.validity.valid) props.onChange(target.value);
      }}
    />
  );
}
