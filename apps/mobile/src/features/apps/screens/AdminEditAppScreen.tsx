import { appInputSchema } from "@chancery/shared";
import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FormScreen,
  pickChangedFields,
  useSchemaForm
} from "../../../components/form";
import { Row, RowGroup, useConfirm, useToast } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { AppFields } from "../editor/AppFields";
import { CopyableRow } from "../editor/CopyableRow";
import { useSecretDialog } from "../editor/use-secret-dialog";

export function AdminEditAppScreen({
  navigation,
  route
}: StackScreenProps<"AdminEditApp">): ReactNode {
  const { t } = useTranslation();
  const { id, ...original } = route.params.app;
  const { name } = original;
  const params = { id };
  const confirm = useConfirm();
  const { showToast } = useToast();
  const showSecret = useSecretDialog();
  const updateApp = useApiMutation("updateApp");
  const rotateSecret = useApiMutation("rotateAppSecret");
  const removeApp = useApiMutation("removeApp");
  const form = useSchemaForm({
    schema: appInputSchema,
    defaultValues: original,
    onSubmit: async values => {
      const body = pickChangedFields(values, original);
      await updateApp.mutateAsync({ params, body });
      showToast(t("apps.form.saved"));
      navigation.goBack();
    }
  });

  async function confirmSecretRotation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("apps.credentials.rotateTitle"),
      message: t("apps.credentials.rotateMessage", { name }),
      confirmLabel: t("apps.credentials.rotateConfirm"),
      isDestructive: true
    });
    if (isConfirmed) {
      await showSecret(await rotateSecret.mutateAsync({ params }));
    }
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("apps.removeTitle", { name }),
      message: t("apps.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await removeApp.mutateAsync({ params });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t("apps.form.editTitle")}
      submitLabel={t("common.save")}
    >
      <AppFields control={form.control} />
      <RowGroup title={t("apps.credentials.title")}>
        <CopyableRow label={t("apps.credentials.appId")} value={id} />
        <Row
          title={t("apps.credentials.rotate")}
          icon={KeyRound}
          iconColor="amber"
          isDisabled={rotateSecret.isPending}
          onPress={confirmSecretRotation}
        />
      </RowGroup>
      <RowGroup>
        <Row
          isDestructive
          title={t("apps.remove")}
          icon={Trash}
          onPress={confirmRemoval}
        />
      </RowGroup>
    </FormScreen>
  );
}
