import type { Mail } from "@chancery/shared";
import { useEffect, useEffectEvent, useRef } from "react";
import {
  useApiCall,
  useInvalidateTopic,
  useIsScreenVisible,
  type ApiPages
} from "../../../hooks";

/** Marks each mail as read when it is first shown, so that marking it unread afterwards lasts. */
export function useMarkRead(
  query: ApiPages<"getMailThread">,
  mails: Mail[]
): void {
  const callApi = useApiCall();
  const invalidateTopic = useInvalidateTopic();
  const shownIdsRef = useRef(new Set<string>());

  const markShownMails = useEffectEvent(async () => {
    const shownIds = shownIdsRef.current;
    const ids = mails
      .filter(({ id, read }) => !read && !shownIds.has(id))
      .map(({ id }) => id);
    mails.forEach(({ id }) => shownIds.add(id));
    if (ids.length === 0) return;
    try {
      await callApi("updateMails", { body: { ids, read: true } });
      await invalidateTopic("mail");
    } catch {
      // The next refetch, such as the one after a reconnect, tries again.
      ids.forEach(id => shownIds.delete(id));
    }
  });

  // The read state in cached data may be out of date.
  const isCurrent = query.isFetchedAfterMount && query.isSuccess;
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isCurrent && isVisible) void markShownMails();
  }, [isCurrent, isVisible, query.dataUpdatedAt]);
}
