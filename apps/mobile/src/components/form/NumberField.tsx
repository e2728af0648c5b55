import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform, StyleSheet, type KeyboardTypeOptions } from "react-native";
import { spacing } from "../../styles";
import { Input, Text } from "../ui";
import { FieldFrame } from "./FieldFrame";
import { parseNumber } from "./parse-number";
import { useField, type FieldProps } from "./use-field";

const KEYBOARD_TYPES = {
  integer: "number-pad",
  decimal: "decimal-pad",
  // The numeric keypads of iOS have no minus sign.
  signed: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric"
} satisfies Record<string, KeyboardTypeOptions>;

interface NumberFieldProps<
  Values extends FieldValues,
  Output
> extends FieldProps<Values, Output> {
  keypad?: keyof typeof KEYBOARD_TYPES;
  /** Shown after the number, such as "m". */
  unit?: string;
  placeholder?: string;
}

/** The value is a number, or null while the input is blank. */
export function NumberField<Values extends FieldValues, Output>({
  label,
  hint,
  keypad = "decimal",
  unit,
  placeholder,
  ...binding
}: NumberFieldProps<Values, Output>): ReactNode {
  const { value = null, ...field } = useField<number, Values, Output>(binding);
  const [typedText, setTypedText] = useState("");
  // Shows "1." or "1.50" as typed, unless the form has since set another value.
  const text = Object.is(parseNumber(typedText), value)
    ? typedText
    : String(value ?? "");

  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <Input
        ref={field.inputRef}
        label={label}
        value={text}
        placeholder={placeholder}
        keyboardType={KEYBOARD_TYPES[keypad]}
        isInvalid={field.error !== undefined}
        accessory={
          unit && (
            <Text color="textSecondary" style={styles.unit}>
              {unit}
            </Text>
          )
        }
        onChangeText={newText => {
          setTypedText(newText);
          field.onChange(parseNumber(newText));
        }}
        onBlur={field.onBlur}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: spacing.md } });
