import KeyRound from "lucide-react-native/icons/key-round";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "../../components/form";

type AccountFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps<Values, Output>,
  "label"
>;

export function LoginField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("accounts.login")}
      icon={UserRound}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("accounts.code")}
      placeholder="XXXX-XXXX-XXXX"
      icon={KeyRound}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
