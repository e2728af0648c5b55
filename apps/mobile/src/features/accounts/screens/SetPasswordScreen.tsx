import { MIN_PASSWORD_LENGTH, setPasswordInputSchema } from "@chancery/shared";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FormScreen,
  PasswordField,
  useSchemaForm
} from "../../../components/form";
import { Button, Text, useToast } from "../../../components/ui";
import { useConnection } from "../../../hooks";
import { CodeField, LoginField } from "../AccountFields";
import type { SignedOutScreenProps } from "../navigation";

/** Activates an account or resets a password with a mailed code, and then signs in. */
export function SetPasswordScreen({
  navigation,
  route
}: SignedOutScreenProps<"SetPassword">): ReactNode {
  const { login, purpose } = route.params;
  const { t } = useTranslation();
  const { sessionManager } = useConnection();
  const { showToast } = useToast();
  const form = useSchemaForm({
    schema: setPasswordInputSchema,
    defaultValues: { login, code: "", password: "" },
    onSubmit: async ({ code, ...credentials }) => {
      await sessionManager.publicApi.call("setPassword", {
        body: { code, ...credentials }
      });
      // The code is now used, so a failed sign-in is repeated from the sign-in screen.
      await sessionManager
        .signIn(credentials)
        .catch(() => navigation.popToTop());
      showToast(t("accounts.passwordSaved"));
    }
  });

  async function requestNewCode(): Promise<void> {
    if (!(await form.trigger("login"))) return;
    await sessionManager.publicApi.call("requestPasswordCode", {
      body: { login: form.getValues("login") }
    });
    showToast(t("accounts.codeRequested"));
  }

  return (
    <FormScreen
      form={form}
      title={t(`accounts.${purpose}.title`)}
      submitLabel={t(`accounts.${purpose}.submit`)}
    >
      <Text color="textSecondary">{t(`accounts.${purpose}.description`)}</Text>
      <LoginField control={form.control} name="login" />
      <CodeField control={form.control} name="code" />
      <PasswordField
        control={form.control}
        name="password"
        label={t("accounts.newPassword")}
        hint={t("accounts.newPasswordHint", { limit: MIN_PASSWORD_LENGTH })}
        icon={LockKeyhole}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => void form.submit()}
      />
      <Button
        variant="text"
        label={t("accounts.requestNewCode")}
        onPress={requestNewCode}
      />
    </FormScreen>
  );
}
