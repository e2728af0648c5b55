import type { NetworkMonitor, UserSession } from "@chancery/client";
import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useEffect, useState, type ReactNode } from "react";
import type { StoreApi } from "zustand";
import { useRequiredContext } from "../hooks/use-required-context";
import { DraftStore } from "./draft-store";
import { createQueryClient, subscribeToInvalidations } from "./query-client";
import { ResponseCache } from "./response-cache";
import { createUserSettingsStore, type UserSettings } from "./user-settings";

interface SessionContextValue {
  session: UserSession;
  responseCache: ResponseCache;
  draftStore: DraftStore;
  settingsStore: StoreApi<UserSettings>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

interface SessionProviderProps {
  /** Must not change while the provider is mounted. */
  session: UserSession;
  network: NetworkMonitor;
  children: ReactNode;
}

export function SessionProvider({
  session,
  network,
  children
}: SessionProviderProps): ReactNode {
  const [value] = useState(() => ({
    session,
    responseCache: new ResponseCache(session.stores.cache),
    draftStore: new DraftStore(session.stores.unsent),
    settingsStore: createUserSettingsStore(session.stores.unsent)
  }));
  const [queryClient] = useState(() => createQueryClient(value.responseCache));

  useEffect(
    () => subscribeToInvalidations(queryClient, session, network),
    [queryClient, session, network]
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSessionContext(): SessionContextValue {
  return useRequiredContext(SessionContext, "SessionProvider");
}
