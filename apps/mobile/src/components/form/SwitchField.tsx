import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { SwitchRow, type SwitchRowProps } from "../ui";
import { FieldErrorText } from "./FieldFrame";
import { useField, type FieldProps } from "./use-field";

type SwitchFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  Pick<SwitchRowProps, "icon" | "iconColor" | "isDisabled">;

/** A row, so it belongs in a `RowGroup`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...rowProps
}: SwitchFieldProps<Values, Output>): ReactNode {
  const { value, error, onChange } = useField<boolean, Values, Output>({
    control,
    name
  });
  return (
    <SwitchRow
      title={label}
      subtitle={error ? <FieldErrorText error={error} /> : hint}
      isOn={value ?? false}
      onChange={onChange}
      {...rowProps}
    />
  );
}
