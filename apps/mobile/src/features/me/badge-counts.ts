import { useStore } from "zustand";
import { useSession } from "../../hooks";

export function useFailedItemCount(): number {
  return useStore(
    useSession().sendQueue.store,
    ({ items }) => items.filter(item => item.failure).length
  );
}

/** The Me tab's badge: the items that failed to send, and a pending e-mail change. */
export function useMeBadgeCount(): number {
  const pendingEmail = useStore(
    useSession().userStore,
    account => account.pendingEmail
  );
  return useFailedItemCount() + (pendingEmail ? 1 : 0);
}
