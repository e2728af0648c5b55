import { useApiQuery, useCurrentUser, type ApiQuery } from "../../hooks";

export function useOwnLeaveLedger({
  isBackground = false
} = {}): ApiQuery<"getLeaveLedger"> {
  const { id } = useCurrentUser();
  return useApiQuery("getLeaveLedger", { params: { id } }, { isBackground });
}
