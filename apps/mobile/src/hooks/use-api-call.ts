import { createNetworkError } from "@chancery/client";
import type { RouteInput, RouteName, RouteResponse } from "@chancery/shared";
import { useCallback } from "react";
import { useConnection } from "./use-connection";
import { useSession } from "./use-session";

type CallApi = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>
) => Promise<RouteResponse<Name>>;

/** An uncached call. While offline it rejects at once instead of waiting for a timeout. */
export function useApiCall(): CallApi {
  const { api } = useSession();
  const { network } = useConnection();
  return useCallback(
    async (name, input) => {
      if (!network.isOnline()) throw createNetworkError();
      return (await api.callUntypedRoute(name, input)) as RouteResponse<
        typeof name
      >;
    },
    [api, network]
  );
}
