import { useApiQuery } from "../../hooks";

export function useUnreadMailCount(): number {
  return useApiQuery("countUnreadMail").data?.count ?? 0;
}
