import { requestCodeInputSchema } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Button, Text } from "../../../components/ui";
import { useConnection } from "../../../hooks";
import { LoginField } from "../AccountFields";
import type { SignedOutScreenProps } from "../navigation";

export function ForgotPasswordScreen({
  navigation,
  route
}: SignedOutScreenProps<"ForgotPassword">): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useConnection().sessionManager;
  const form = useSchemaForm({
    schema: requestCodeInputSchema,
    defaultValues: { login: route.params.login },
    onSubmit: async body => {
      await publicApi.call("requestPasswordCode", { body });
      openCodeEntry(body.login);
    }
  });

  function openCodeEntry(login: string): void {
    navigation.navigate("SetPassword", { login, purpose: "reset" });
  }

  return (
    <FormScreen
      form={form}
      title={t("accounts.forgotPassword.title")}
      submitLabel={t("accounts.forgotPassword.submit")}
    >
      <Text color="textSecondary">
        {t("accounts.forgotPassword.description")}
      </Text>
      <LoginField
        control={form.control}
        name="login"
        enterKeyHint="send"
        onSubmitEditing={() => void form.submit()}
      />
      <Button
        variant="text"
        label={t("accounts.forgotPassword.enterCode")}
        onPress={() => openCodeEntry(form.getValues("login"))}
      />
    </FormScreen>
  );
}
