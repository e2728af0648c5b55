import type { PropsWithChildren, ReactNode } from "react";
import { useConnection } from "../hooks";
import { useSessionContext } from "../session/SessionProvider";
import { ErrorBoundary } from "./ErrorBoundary";

/**
 * Deletes the persisted responses after a render error, and passes the error on. A screen renders
 * its persisted response before it refetches, so one that crashes it would never be replaced.
 */
export function CacheResetBoundary({ children }: PropsWithChildren): ReactNode {
  const { network } = useConnection();
  const { responseCache } = useSessionContext();

  function handleError(error: unknown): void {
    // Offline, nothing could replace them.
    if (network.isOnline()) responseCache.deleteAllResponses();
    throw error;
  }

  return (
    <ErrorBoundary onError={handleError} renderFallback={() => null}>
      {children}
    </ErrorBoundary>
  );
}
