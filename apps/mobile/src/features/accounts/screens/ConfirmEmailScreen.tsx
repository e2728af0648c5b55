import { accountCodeInputSchema } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Text, useToast } from "../../../components/ui";
import { useConnection } from "../../../hooks";
import { CodeField, LoginField } from "../AccountFields";
import type { SignedOutScreenProps } from "../navigation";

export function ConfirmEmailScreen({
  navigation,
  route
}: SignedOutScreenProps<"ConfirmEmail">): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useConnection().sessionManager;
  const { showToast } = useToast();
  const form = useSchemaForm({
    schema: accountCodeInputSchema,
    defaultValues: { login: route.params.login, code: "" },
    onSubmit: async body => {
      await publicApi.call("confirmEmailChange", { body });
      showToast(t("accounts.confirmEmail.confirmed"));
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      form={form}
      title={t("accounts.confirmEmail.title")}
      submitLabel={t("common.confirm")}
    >
      <Text color="textSecondary">
        {t("accounts.confirmEmail.description")}
      </Text>
      <LoginField control={form.control} name="login" />
      <CodeField
        control={form.control}
        name="code"
        enterKeyHint="go"
        onSubmitEditing={() => void form.submit()}
      />
    </FormScreen>
  );
}
