import {
  getRequestFormSchema,
  type ApprovalRequest,
  type RequestType
} from "@chancery/shared";
import { correctionView } from "./CorrectionForm";
import { documentView } from "./DocumentForm";
import { expenseView } from "./ExpenseForm";
import { leaveView } from "./LeaveForm";
import type {
  Localizer,
  RequestSummary,
  RequestTypeView
} from "./request-type-view";
import { tripView } from "./TripForm";

export const REQUEST_TYPE_VIEWS: Record<RequestType, RequestTypeView> = {
  leave: leaveView,
  expense: expenseView,
  trip: tripView,
  document: documentView,
  correction: correctionView
};

/** For a draft or an unsent request, whose form may be incomplete. */
export function summarizeUnsubmittedRequest(
  { type, formData }: Pick<ApprovalRequest, "type" | "formData">,
  localizer: Localizer
): RequestSummary {
  const { t } = localizer;
  const { success, data } = getRequestFormSchema(type).safeParse(formData);
  return success
    ? REQUEST_TYPE_VIEWS[type].summarizeForm(
        { ...formData, ...data },
        localizer
      )
    : {
        headline: t(`approvals.types.${type}`),
        caption: t("approvals.list.incomplete")
      };
}
