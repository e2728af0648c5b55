import {
  changePasswordInputSchema,
  MIN_PASSWORD_LENGTH
} from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FormScreen,
  PasswordField,
  useSchemaForm
} from "../../../components/form";
import {
  Card,
  GlobalHeaderActionContext,
  useToast
} from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { PasswordErrorBanner } from "../../accounts";

export function ChangePasswordScreen({
  navigation
}: StackScreenProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const changePassword = useApiMutation("changePassword");
  const form = useSchemaForm({
    schema: changePasswordInputSchema,
    defaultValues: { currentPassword: "", password: "" },
    onSubmit: async body => {
      await changePassword.mutateAsync({ body });
      showToast(t("accounts.passwordSaved"));
      navigation.goBack();
    }
  });

  return (
    <GlobalHeaderActionContext value={null}>
      <FormScreen
        form={form}
        title={t("profile.password.title")}
        submitLabel={t("common.save")}
      >
        {changePassword.error?.code === "account_locked" && (
          <PasswordErrorBanner error={changePassword.error} />
        )}
        <Card footnote={t("profile.password.description")}>
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t("profile.password.current")}
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t("accounts.newPassword")}
            hint={t("accounts.newPasswordHint", { limit: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            enterKeyHint="go"
            onSubmitEditing={() => void form.submit()}
          />
        </Card>
      </FormScreen>
    </GlobalHeaderActionContext>
  );
}
