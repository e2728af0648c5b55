import { useCallback, useSyncExternalStore } from "react";
import { ConnectionContext, type Connection } from "../session/connection";
import { useRequiredContext } from "./use-required-context";

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, "ConnectionContext");
}

export function useIsOnline(): boolean {
  const { network } = useConnection();
  return useSyncExternalStore(
    useCallback(listener => network.subscribe(listener), [network]),
    () => network.isOnline()
  );
}
