import type { ApiError, DocumentPreview } from "@chancery/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getApiQueryKey, useApiCall } from "../../../hooks";
import type { PreviewSource } from "./preview-source";

const PENDING_RETRY_DELAY_MS = 500;

/** Keeps loading for as long as the server converts. Nothing is cached, because the right to download can change. */
export function usePreviewQuery(
  { route, id }: PreviewSource,
  isEnabled: boolean
): UseQueryResult<DocumentPreview, ApiError> {
  const callApi = useApiCall();
  const input = { params: { id } };
  return useQuery<DocumentPreview, ApiError>({
    queryKey: getApiQueryKey(route, input),
    queryFn: ({ client, queryKey }) => {
      if (route !== "getDrivePreview") return callApi(route, input);
      const isRefresh = client.getQueryData(queryKey) !== undefined;
      return callApi(route, { ...input, query: { isRefresh } });
    },
    enabled: isEnabled,
    gcTime: 0,
    retry: (_failureCount, error) => error.code === "preview_pending",
    retryDelay: PENDING_RETRY_DELAY_MS
  });
}
