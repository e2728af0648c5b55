import CalendarX from "lucide-react-native/icons/calendar-x";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, useConfirm } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import { useCacheRequest } from "../use-cache-request";

export function WithdrawButton({
  requestId
}: {
  requestId: string;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const mutation = useApiMutation("withdrawApprovalRequest", {
    onSuccess: useCacheRequest()
  });

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("approvals.detail.withdrawQuestion"),
      message: t("approvals.detail.withdrawMessage"),
      confirmLabel: t("approvals.detail.withdraw"),
      isDestructive: true
    });
    if (isConfirmed) await mutation.mutateAsync({ params: { id: requestId } });
  }

  return (
    <Button
      variant="secondary"
      icon={Undo2}
      label={t("approvals.detail.withdraw")}
      onPress={withdrawRequest}
    />
  );
}

export function CancelButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const mutation = useApiMutation("cancelApprovalRequest", {
    invalidates: ["attendance"],
    onSuccess: useCacheRequest()
  });

  async function cancelRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("approvals.detail.cancelQuestion"),
      message: t("approvals.detail.cancelMessage"),
      confirmLabel: t("approvals.detail.cancel"),
      cancelLabel: t("approvals.detail.keep"),
      isDestructive: true
    });
    if (isConfirmed) await mutation.mutateAsync({ params: { id: requestId } });
  }

  return (
    <Button
      variant="secondary"
      icon={CalendarX}
      label={t("approvals.detail.cancel")}
      onPress={cancelRequest}
    />
  );
}
