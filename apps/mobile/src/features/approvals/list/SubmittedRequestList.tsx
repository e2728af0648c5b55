import type { RequestType } from "@chancery/shared";
import type { ReactNode } from "react";
import {
  PagedList,
  QueuedItemRow,
  type EmptyStateProps
} from "../../../components/ui";
import { useApiPages, useQueuedRequests } from "../../../hooks";
import { joinParts } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { buildFormParams } from "../form/form-values";
import { REQUEST_TYPE_VIEWS, summarizeUnsubmittedRequest } from "../types";
import { useLocalizer } from "../types/request-type-view";
import { RequestRow } from "./RequestRow";

interface SubmittedRequestListProps {
  type: RequestType | undefined;
  empty: EmptyStateProps;
  header?: ReactNode;
}

/** The user's own requests and drafts, below those that are still on this phone. */
export function SubmittedRequestList({
  type,
  empty,
  header
}: SubmittedRequestListProps): ReactNode {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const query = useApiPages("listApprovalRequests", {
    query: { tab: "submitted", type }
  });
  const queuedItems = useQueuedRequests("saveApprovalRequest").filter(
    item => !type || item.payload.input.body.type === type
  );
  const queuedIds = new Set(queuedItems.map(item => item.id));

  const queuedRows = queuedItems.map(item => {
    const { body } = item.payload.input;
    const { icon, color } = REQUEST_TYPE_VIEWS[body.type];
    const { headline, caption } = summarizeUnsubmittedRequest(body, localizer);
    return (
      <QueuedItemRow
        key={item.id}
        item={item}
        icon={icon}
        iconColor={color}
        title={headline}
        subtitle={joinParts(
          body.status === "draft" && localizer.t("approvals.statuses.draft"),
          caption
        )}
        onEdit={() =>
          navigation.navigate(
            "RequestForm",
            buildFormParams({ ...body, files: item.files })
          )
        }
      />
    );
  });

  return (
    <PagedList
      query={query}
      items={(query.data?.items ?? []).filter(({ id }) => !queuedIds.has(id))}
      header={
        <>
          {header}
          {queuedRows}
        </>
      }
      renderItem={entry => <RequestRow entry={entry} tab="submitted" />}
      empty={queuedItems.length > 0 ? null : empty}
    />
  );
}
