import { hasMinimumRole, type InboxTab } from "@chancery/shared";
import { useApiQuery, useCurrentUser, useQueuedRequests } from "../../hooks";

/** Requests that wait for the user's decision, and the user's own that could not be sent. */
export function useInboxBadgeCounts(): Record<InboxTab, number> {
  const isApprover = hasMinimumRole(useCurrentUser().role, "approver");
  const { data } = useApiQuery("countPendingApprovals", isApprover ? {} : null);
  const queuedItems = useQueuedRequests("saveApprovalRequest");
  return {
    pending: data?.count ?? 0,
    processed: 0,
    submitted: queuedItems.filter(item => item.failure).length
  };
}

export function useApprovalsBadgeCount(): number {
  const { pending, submitted } = useInboxBadgeCounts();
  return pending + submitted;
}
