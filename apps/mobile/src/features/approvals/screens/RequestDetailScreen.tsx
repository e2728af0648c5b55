import {
  getDecidableStep,
  getReturnDates,
  isRequestCancellable,
  isRequestWithdrawable,
  type ApprovalRequest
} from "@chancery/shared";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, QueryView, Screen } from "../../../components/ui";
import { useApiQuery, useCurrentUser } from "../../../hooks";
import { toLocalDate } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { useDismissNotification } from "../../notifications";
import { CancelButton, WithdrawButton } from "../detail/ApplicantButtons";
import { DecisionBar } from "../detail/DecisionBar";
import { EndEarlyButton } from "../detail/EndEarlyButton";
import { RequestHistory } from "../detail/RequestHistory";
import { RequestOverview } from "../detail/RequestOverview";
import { buildFormParams } from "../form/form-values";

export function RequestDetailScreen({
  navigation,
  route
}: StackScreenProps<"RequestDetail">): ReactNode {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { requestId } = route.params;
  const query = useApiQuery("getApprovalRequest", {
    params: { id: requestId }
  });
  useDismissNotification({ category: "approval", recordId: requestId }, query);

  function renderFooter(request: ApprovalRequest): ReactNode {
    const step = getDecidableStep(request, userId);
    if (step) {
      return <DecisionBar key={step.id} request={request} step={step} />;
    }
    if (request.applicantId !== userId) return null;
    if (isRequestWithdrawable(request)) {
      return <WithdrawButton requestId={request.id} />;
    }
    if (isRequestCancellable(request, new Date())) {
      return <CancelButton requestId={request.id} />;
    }
    const returnDates = getReturnDates(request, toLocalDate(new Date()));
    if (returnDates) {
      return <EndEarlyButton request={request} returnDates={returnDates} />;
    }
    if (request.status !== "rejected" && request.status !== "withdrawn") {
      return null;
    }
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
