import {
  hasMinimumRole,
  inboxTabSchema,
  requestTypeSchema,
  type InboxTab,
  type RequestType
} from "@chancery/shared";
import CheckCheck from "lucide-react-native/icons/check-check";
import Plus from "lucide-react-native/icons/plus";
import Stamp from "lucide-react-native/icons/stamp";
import UserCheck from "lucide-react-native/icons/user-check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  PagedList,
  Screen,
  SegmentedTabs,
  useActionSheet
} from "../../../components/ui";
import { useApiPages, useCurrentUser } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { useInboxBadgeCounts } from "../badge-counts";
import { DelegationBanners } from "../list/DelegationBanners";
import { RequestRow } from "../list/RequestRow";
import { RequestTypeFilter } from "../list/RequestTypeFilter";
import { SubmittedRequestList } from "../list/SubmittedRequestList";
import { REQUEST_TYPE_VIEWS } from "../types";

interface ApproverListProps {
  tab: Exclude<InboxTab, "submitted">;
  type: RequestType | undefined;
  onChangeTab: (tab: InboxTab) => void;
}

function ApproverList({
  tab,
  type,
  onChangeTab
}: ApproverListProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiPages("listApprovalRequests", { query: { tab, type } });
  return (
    <PagedList
      query={query}
      header={tab === "pending" && <DelegationBanners />}
      renderItem={entry => <RequestRow entry={entry} tab={tab} />}
      empty={{
        icon: CheckCheck,
        message: t(`approvals.inbox.empty.${type ? "ofType" : tab}`),
        action: {
          label: t(`approvals.inbox.emptyAction.${tab}`),
          onPress: () =>
            onChangeTab(tab === "pending" ? "processed" : "pending")
        }
      }}
    />
  );
}

export function ApprovalInboxScreen({
  navigation
}: StackScreenProps<"ApprovalInbox">): ReactNode {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const isApprover = hasMinimumRole(useCurrentUser().role, "approver");
  const badgeCounts = useInboxBadgeCounts();
  const [selectedTab, setSelectedTab] = useState<InboxTab>("pending");
  const [typeFilter, setTypeFilter] = useState<RequestType>();
  const tab = isApprover ? selectedTab : "submitted";

  const newRequestAction = {
    label: t("approvals.newRequest"),
    onPress: () =>
      showActionSheet({
        title: t("approvals.newRequest"),
        actions: requestTypeSchema.options.map(type => ({
          label: t(`approvals.types.${type}`),
          icon: REQUEST_TYPE_VIEWS[type].icon,
          onPress: () => navigation.navigate("RequestForm", { type })
        }))
      })
  };
  const tabs = inboxTabSchema.options.map(value => ({
    value,
    label: t(`approvals.inbox.tabs.${value}`),
    badgeCount: badgeCounts[value]
  }));

  return (
    <Screen
      title={t("approvals.title")}
      subtitle={isApprover ? undefined : t("approvals.inbox.tabs.submitted")}
      actions={[
        isApprover && {
          icon: UserCheck,
          label: t("approvals.deputy.title"),
          onPress: () => navigation.navigate("Deputy")
        },
        { icon: Plus, ...newRequestAction }
      ]}
      toolbar={
        <>
          {isApprover && (
            <SegmentedTabs tabs={tabs} value={tab} onChange={setSelectedTab} />
          )}
          <RequestTypeFilter value={typeFilter} onChange={setTypeFilter} />
        </>
      }
    >
      {tab === "submitted" ? (
        <SubmittedRequestList
          key={typeFilter}
          type={typeFilter}
          empty={{
            icon: Stamp,
            message: t(`approvals.inbox.empty.${typeFilter ? "ofType" : tab}`),
            action: newRequestAction
          }}
        />
      ) : (
        <ApproverList
          key={`${tab} ${typeFilter}`}
          tab={tab}
          type={typeFilter}
          onChangeTab={setSelectedTab}
        />
      )}
    </Screen>
  );
}
