import type { NetworkMonitor } from "@chancery/client";

export const networkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    addEventListener("online", () => listener(true), { signal });
    addEventListener("offline", () => listener(false), { signal });
    return () => subscription.abort();
  }
};
