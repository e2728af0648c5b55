import { useEffect } from "react";
import { useApiMutation, useIsOnline, type ApiMutation } from "../../../hooks";

/** Requests one token for the mounted component. A failed request is repeated when the network returns. */
export function useHandoff(appId: string): ApiMutation<"createAppHandoff"> {
  const handoff = useApiMutation("createAppHandoff");
  const isOnline = useIsOnline();
  const { mutateAsync: createHandoff, isSuccess } = handoff;
  useEffect(() => {
    if (isSuccess) return;
    // The caller renders `handoff.error`.
    createHandoff({ params: { id: appId } }).catch(() => undefined);
  }, [appId, createHandoff, isOnline, isSuccess]);
  return handoff;
}
