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
  type Query,
  type QueryFilters,
  type QueryKey
} from "@tanstack/react-query";
import { subscribeToAppState } from "../hooks/use-app-state";
import type { ResponseCache } from "./response-cache";

const MAX_PERSISTED_PAGES = 5;
const API_KEY_PREFIX = "api";
const MIN_BACKGROUND_DELAY_MS = 30_000;
const BACKGROUND_JITTER_MS = 60_000;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { persistAs?: "response" | "pages"; isBackground?: boolean };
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

async function invalidateMatches(
  queryClient: QueryClient,
  filters: QueryFilters
): Promise<void> {
  // Invalidation alone lets a first fetch finish, although its response may predate the change.
  await queryClient.cancelQueries({ ...filters, type: "active" });
  await queryClient.invalidateQueries(filters);
}

/** Refetches the mounted queries of `topic`, or of every topic, and marks the others stale. */
export function invalidateTopic(
  queryClient: QueryClient,
  topic?: Topic
): Promise<void> {
  return invalidateMatches(queryClient, {
    queryKey: topic ? [API_KEY_PREFIX, topic] : [API_KEY_PREFIX]
  });
}

function isBackgroundObserver({
  options
}: Query["observers"][number]): boolean {
  return options.meta?.isBackground ?? false;
}

function hasBackgroundObserver({ observers }: Query): boolean {
  return observers.some(isBackgroundObserver);
}

function canDeferRefetch(query: Query): boolean {
  return (
    query.state.status === "success" &&
    hasBackgroundObserver(query) &&
    query.observers.every(isBackgroundObserver)
  );
}

/** After a server restart all phones reconnect at once, so background queries wait until the chats have caught up. */
function subscribeToReconnects(
  queryClient: QueryClient,
  realtime: UserSession["realtime"]
): Unsubscribe {
  let hasConnected = realtime.isReady;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refetchBackgroundQueries(): void {
    timer = undefined;
    void invalidateMatches(queryClient, { predicate: hasBackgroundObserver });
  }

  function handleReconnect(): void {
    void invalidateMatches(queryClient, {
      queryKey: [API_KEY_PREFIX],
      predicate: query => !canDeferRefetch(query)
    });
    timer ??= setTimeout(
      refetchBackgroundQueries,
      MIN_BACKGROUND_DELAY_MS + Math.random() * BACKGROUND_JITTER_MS
    );
  }

  const unsubscribe = realtime.events.subscribe("session.ready", () => {
    if (hasConnected) handleReconnect();
    else void invalidateTopic(queryClient);
    hasConnected = true;
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Invalidates queries on every event after which their data may be stale. */
export function subscribeToInvalidations(
  queryClient: QueryClient,
  { realtime, sendQueue }: UserSession,
  network: NetworkMonitor
): Unsubscribe {
  const invalidateQueries = (topic?: Topic): void =>
    void invalidateTopic(queryClient, topic);

  const unsubscribers = [
    subscribeToAppState(state => {
      if (state !== "active") return;
      realtime.checkConnection();
      invalidateQueries();
    }),
    realtime.events.subscribe("topic.change", ({ topic }) =>
      invalidateQueries(topic)
    ),
    subscribeToReconnects(queryClient, realtime),
    realtime.events.subscribe("session.resync", () => invalidateQueries()),
    network.subscribe(isOnline => {
      if (isOnline) invalidateQueries();
    }),
    sendQueue.events.subscribe("sent", ({ kind, payload }) => {
      if (kind === "request") {
        invalidateQueries(routes[(payload as QueuedRequest).route].topic);
      }
    })
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
