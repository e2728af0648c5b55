import type {
  NetworkMonitor,
  QueuedRequest,
  Unsubscribe,
  UserSession
} from "@chancery/client";
import { ApiError, routes, type RouteName, type Topic } from "@chancery/shared";
import {
  QueryCache,
  QueryClient,
  type InfiniteData,
  type QueryKey
} from "@tanstack/react-query";
import { AppState } from "react-native";
import type { ResponseCache } from "./response-cache";

const MAX_PERSISTED_PAGES = 5;
const API_KEY_PREFIX = "api";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { persistAs?: "response" | "pages" };
  }
}

export function getApiQueryKey(
  name: RouteName,
  input: object | null = {}
): QueryKey {
  return [API_KEY_PREFIX, routes[name].topic, name, input];
}

export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status);
}

function truncatePages({
  pages,
  pageParams
}: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES)
  };
}

export function createQueryClient(responseCache: ResponseCache): QueryClient {
  return new QueryClient({
    // Nothing pauses or retries in the background: screens show the failure, and a reconnect refetches.
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnWindowFocus: false
      },
      mutations: { networkMode: "always", gcTime: 0 }
    },
    queryCache: new QueryCache({
      onSuccess: (data, { meta, queryHash }) => {
        if (!meta?.persistAs) return;
        responseCache.writeResponse(
          queryHash,
          meta.persistAs === "pages"
            ? truncatePages(data as InfiniteData<unknown>)
            : data
        );
      },
      onError: (error, query) => {
        if (!isAccessError(error)) return;
        responseCache.deleteResponse(query.queryHash);
        query.setState({ data: undefined });
      }
    })
  });
}

/** Refetches the mounted queries of `topic`, or of every topic, and marks the others stale. */
export async function invalidateTopic(
  queryClient: QueryClient,
  topic?: Topic
): Promise<void> {
  const filters = {
    queryKey: topic ? [API_KEY_PREFIX, topic] : [API_KEY_PREFIX]
  };
  // Invalidation alone lets a first fetch finish, although its response may predate the change.
  await queryClient.cancelQueries({ ...filters, type: "active" });
  await queryClient.invalidateQueries(filters);
}

/** Invalidates queries on every event after which their data may be stale. */
export function subscribeToInvalidations(
  queryClient: QueryClient,
  { realtime, sendQueue }: UserSession,
  network: NetworkMonitor
): Unsubscribe {
  const invalidate = (topic?: Topic): void =>
    void invalidateTopic(queryClient, topic);

  const appStateSubscription = AppState.addEventListener("change", state => {
    if (state !== "active") return;
    realtime.checkConnection();
    invalidate();
  });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    realtime.events.subscribe("topic.change", ({ topic }) => invalidate(topic)),
    realtime.events.subscribe("session.ready", () => invalidate()),
    realtime.events.subscribe("session.resync", () => invalidate()),
    network.subscribe(isOnline => {
      if (isOnline) invalidate();
    }),
    sendQueue.events.subscribe("sent", ({ kind, payload }) => {
      if (kind === "request")
        invalidate(routes[(payload as QueuedRequest).route].topic);
    })
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
