import { appInputSchema } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { useApiMutation, useCurrentUser } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { AppFields } from "../editor/AppFields";
import { useSecretDialog } from "../editor/use-secret-dialog";

export function AdminRegisterAppScreen({
  navigation
}: StackScreenProps<"AdminRegisterApp">): ReactNode {
  const { t } = useTranslation();
  const { unitId } = useCurrentUser();
  const registerApp = useApiMutation("registerApp");
  const showSecret = useSecretDialog();
  const form = useSchemaForm({
    schema: appInputSchema,
    defaultValues: {
      name: "",
      iconUrl: "",
      entryUrl: "",
      allowedUnitIds: [unitId],
      enabled: true
    },
    onSubmit: async body => {
      await showSecret(await registerApp.mutateAsync({ body }));
      navigation.goBack();
    }
  });
  return (
    <FormScreen
      form={form}
      title={t("apps.register")}
      submitLabel={t("apps.form.submit")}
    >
      <AppFields control={form.control} />
    </FormScreen>
  );
}
