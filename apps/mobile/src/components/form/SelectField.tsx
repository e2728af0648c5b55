import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useActionSheet, type SheetAction } from "../ui";
import { FieldFrame } from "./FieldFrame";
import { PickerButton, type PickerButtonProps } from "./PickerButton";
import { useField, type FieldProps } from "./use-field";

interface SelectOption extends Pick<
  SheetAction,
  "label" | "description" | "icon"
> {
  value: string | number | null;
}

interface SelectFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<PickerButtonProps, "placeholder" | "isDisabled"> {
  options: readonly SelectOption[];
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  ...buttonProps
}: SelectFieldProps<Values, Output>): ReactNode {
  const field = useField<SelectOption["value"], Values, Output>({
    control,
    name
  });
  const showActionSheet = useActionSheet();

  function showOptions(): void {
    showActionSheet({
      title: label,
      actions: options.map(({ value, ...option }) => ({
        ...option,
        isSelected: value === field.value,
        onPress: () => field.onChange(value)
      }))
    });
  }

  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <PickerButton
        label={label}
        valueText={options.find(({ value }) => value === field.value)?.label}
        isInvalid={field.error !== undefined}
        onPress={showOptions}
        {...buttonProps}
      />
    </FieldFrame>
  );
}
