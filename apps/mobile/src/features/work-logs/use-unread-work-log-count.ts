import { useApiQuery } from "../../hooks";

export function useUnreadWorkLogCount(): number {
  return useApiQuery("getWorkLogOverview").data?.unreadCount ?? 0;
}
