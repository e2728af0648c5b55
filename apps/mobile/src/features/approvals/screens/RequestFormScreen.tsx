import { MAX_REQUEST_ATTACHMENTS } from "@chancery/shared";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "../../../components/form";
import {
  Banner,
  Card,
  useConfirm,
  useConfirmDiscard
} from "../../../components/ui";
import { useApiMutation, useSession } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { AttachmentsField } from "../../files";
import type { RequestFormParams } from "../form/form-values";
import { RoutePreview } from "../form/RoutePreview";
import { getInputKey, useRequestForm } from "../form/use-request-form";
import { REQUEST_TYPE_VIEWS } from "../types";

function RequestEditor({ params }: { params: RequestFormParams }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sendQueue } = useSession();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const deleteMutation = useApiMutation("deleteApprovalDraft");
  const { form, hasRestoredInput, discardInput, saveDraft } =
    useRequestForm(params);
  const { type, source } = params;
  const { Fields } = REQUEST_TYPE_VIEWS[type];

  async function deleteDraft(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t("approvals.form.deleteDraftTitle"),
      confirmLabel: t("common.delete"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync({ params: { id } });
    sendQueue.discardItem(id);
    discardInput();
    navigation.goBack();
  }

  async function resetForm(): Promise<void> {
    if (await confirmDiscard()) discardInput();
  }

  return (
    <FormScreen
      form={form}
      title={t(`approvals.types.${type}`)}
      actions={[
        source?.isCopy === false && {
          icon: Trash,
          label: t("approvals.form.deleteDraft"),
          onPress: () => deleteDraft(source.id)
        }
      ]}
      submitLabel={t("common.submit")}
      secondaryAction={{
        label: t("approvals.form.saveDraft"),
        isDisabled: form.isSubmitting,
        onPress: saveDraft
      }}
    >
      {hasRestoredInput && (
        <Banner
          message={t("approvals.form.restored")}
          action={{ label: t("common.discard"), onPress: resetForm }}
        />
      )}
      <Fields form={form} />
      <Card>
        <AttachmentsField
          control={form.control}
          name="attachments"
          label={t("approvals.attachments")}
          maxCount={MAX_REQUEST_ATTACHMENTS}
        />
      </Card>
      <RoutePreview form={form} type={type} />
    </FormScreen>
  );
}

export function RequestFormScreen({
  route
}: StackScreenProps<"RequestForm">): ReactNode {
  return (
    <RequestEditor key={getInputKey(route.params)} params={route.params} />
  );
}
