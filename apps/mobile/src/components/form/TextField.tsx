import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton, Input, type InputProps } from "../ui";
import { FieldFrame } from "./FieldFrame";
import { useField, type FieldProps } from "./use-field";

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  Omit<InputProps, "ref" | "value" | "onChangeText" | "onBlur">;

/** Other props go to the `TextInput`, such as `multiline` and `inputMode`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const field = useField<string, Values, Output>({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <Input
        ref={field.inputRef}
        label={label}
        value={field.value ?? ""}
        isInvalid={field.error !== undefined}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output> & {
    autoComplete: "current-password" | "new-password";
  }
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="textSecondary"
          label={t(
            isVisible ? "common.hideCharacters" : "common.showCharacters"
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
