import { resolveApprovalRoute, type RequestType } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, RowGroup, Skeleton } from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { useUsers } from "../../directory";
import { Timeline, TimelineItem } from "../Timeline";
import { REQUEST_TYPE_VIEWS } from "../types";
import { useFormData, type RequestFormProps } from "./form-values";

/** Who would decide the request as it is now filled in. */
export function RoutePreview({
  type,
  ...props
}: RequestFormProps & { type: RequestType }): ReactNode {
  const { t } = useTranslation();
  const plans = useApiQuery("getApprovalPlans");
  const measures = REQUEST_TYPE_VIEWS[type].useMeasures?.(props) ?? {};
  const { approverIds = [] } = useFormData<{ approverIds?: string[] }>(props);
  const usersById = useUsers(approverIds);
  const pickedApprovers = approverIds.flatMap(id => usersById.get(id) ?? []);
  const title = t("approvals.form.route");

  if (plans.isPending) {
    return (
      <RowGroup title={title}>
        <Skeleton rowCount={1} />
      </RowGroup>
    );
  }
  if (!plans.data) {
    return <Banner message={t("approvals.form.routeUnavailable")} />;
  }
  if (pickedApprovers.length < approverIds.length) return null;

  const { approvers, error } = resolveApprovalRoute(
    plans.data[type],
    measures,
    pickedApprovers
  );
  if (error) return <Banner tone="warning" message={t(`errors.${error}`)} />;
  return (
    <Timeline title={title}>
      {approvers.map((approver, index) => (
        <TimelineItem
          key={approver.id}
          person={approver}
          caption={t("approvals.stepNumber", { number: index + 1 })}
          isLast={index === approvers.length - 1}
        />
      ))}
    </Timeline>
  );
}
