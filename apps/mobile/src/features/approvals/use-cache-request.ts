import type { ApprovalRequest } from "@chancery/shared";
import { useQueryClient } from "@tanstack/react-query";
import { getApiQueryKey } from "../../hooks";

/** Shows a write's response on the detail page without waiting for the refetch. */
export function useCacheRequest(): (request: ApprovalRequest) => void {
  const queryClient = useQueryClient();
  return request => {
    queryClient.setQueryData(
      getApiQueryKey("getApprovalRequest", { params: { id: request.id } }),
      request
    );
  };
}
