import { useApiQuery, useIsScreenVisible, type ApiQuery } from "../../hooks";

const POLL_INTERVAL_MS = 15_000;

/** The server pushes no change when a recipient reads, so a visible screen polls. */
export function useReceiptPolling(): { refetchInterval: number | false } {
  return { refetchInterval: useIsScreenVisible() && POLL_INTERVAL_MS };
}

export function useReceipts(id: string): ApiQuery<"getAnnouncementReceipts"> {
  return useApiQuery(
    "getAnnouncementReceipts",
    { params: { id } },
    useReceiptPolling()
  );
}
