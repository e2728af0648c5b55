import { routes } from "@chancery/shared";
import { useEffect } from "react";
import { useApiCall } from "./use-api-call";
import { useInvalidateTopic } from "./use-api-mutation";
import { useIsScreenVisible } from "./use-is-screen-visible";

interface RecordQuery {
  data: { id: string; isUnread: boolean } | undefined;
  dataUpdatedAt: number;
}

/** Marks the query's record as read while its screen is visible. The server then dismisses its notification. */
export function useMarkAsRead(
  route: "markAnnouncementRead" | "markWorkLogRead",
  { data, dataUpdatedAt }: RecordQuery
): void {
  const callApi = useApiCall();
  const invalidateTopic = useInvalidateTopic();
  const isVisible = useIsScreenVisible();
  const unreadId = data?.isUnread ? data.id : null;

  useEffect(() => {
    if (!unreadId || !isVisible) return;
    callApi(route, { params: { id: unreadId } })
      .then(() => invalidateTopic(routes[route].topic))
      .catch(() => {
        // The next refetch, such as the one after a reconnect, tries again.
      });
  }, [callApi, invalidateTopic, route, unreadId, isVisible, dataUpdatedAt]);
}
