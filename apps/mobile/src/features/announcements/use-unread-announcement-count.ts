import { useApiQuery } from "../../hooks";

export function useUnreadAnnouncementCount(): number {
  return useApiQuery("countUnreadAnnouncements").data?.count ?? 0;
}
