import {
  getDecidableStep,
  isRequestWithdrawable,
  type ApprovalRequest
} from "@chancery/shared";
import Copy from "lucide-react-native/icons/copy";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, QueryView, Screen, useConfirm } from "../../../components/ui";
import { useApiMutation, useApiQuery, useCurrentUser } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { DecisionBar } from "../detail/DecisionBar";
import { RequestHistory } from "../detail/RequestHistory";
import { RequestOverview } from "../detail/RequestOverview";
import { buildFormParams } from "../form/form-values";
import { useCacheRequest } from "../use-cache-request";

function WithdrawButton({ requestId }: { requestId: string }): ReactNode {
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

export function RequestDetailScreen({
  navigation,
  route
}: StackScreenProps<"RequestDetail">): ReactNode {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const query = useApiQuery("getApprovalRequest", {
    params: { id: route.params.requestId }
  });

  function renderFooter(request: ApprovalRequest): ReactNode {
    const step = getDecidableStep(request, userId);
    if (step)
      return <DecisionBar key={step.id} request={request} step={step} />;
    if (request.applicantId !== userId) return null;
    if (isRequestWithdrawable(request))
      return <WithdrawButton requestId={request.id} />;
    if (request.status !== "rejected" && request.status !== "withdrawn")
      return null;
    return (
      <Button
        icon={Copy}
        label={t("approvals.detail.copyToDraft")}
        onPress={() =>
          navigation.navigate(
            "RequestForm",
            buildFormParams(request, { isCopy: true })
          )
        }
      />
    );
  }

  return (
    <Screen
      isScrollable
      title={t(
        query.data ? `approvals.types.${query.data.type}` : "approvals.title"
      )}
      footer={query.data && renderFooter(query.data)}
      onRefresh={() => query.refetch()}
    >
      <QueryView query={query}>
        {request => (
          <>
            <RequestOverview key={request.id} request={request} />
            <RequestHistory request={request} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
