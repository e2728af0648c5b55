import {
  hashKey,
  keepPreviousData,
  type QueryKey,
  type QueryMeta
} from "@tanstack/react-query";
import type { ResponseCache } from "../session/response-cache";

export interface ApiQueryOptions {
  /** How long, in milliseconds, a newly mounted component reuses the data without a refetch. Defaults to 0. */
  staleTime?: number;
  /** In milliseconds. */
  refetchInterval?: number | false;
  /** Shows the previous input's data while the next loads, as a search does between keystrokes. */
  keepsPreviousData?: boolean;
  /** Whether the data is readable offline after a restart. Defaults to true unless the input has a `query.q`. */
  isPersisted?: boolean;
  /** Marks data that the caller does not show. After a reconnect, it is refetched within 90 seconds instead of at once. */
  isBackground?: boolean;
}

interface QueryDescription
  extends ApiQueryOptions, Required<Pick<QueryMeta, "persistAs">> {
  queryKey: QueryKey;
  input: object | null;
}

interface CacheOptions<Data> extends Pick<
  ApiQueryOptions,
  "staleTime" | "refetchInterval"
> {
  queryKey: QueryKey;
  enabled: boolean;
  placeholderData?: (previousData: Data | undefined) => Data | undefined;
  initialData?: () => Data | undefined;
  initialDataUpdatedAt?: number;
  meta?: QueryMeta;
}

function isSearch(input: { query?: { q?: string } } | null): boolean {
  return Boolean(input?.query?.q);
}

/** The React Query options that plain and paged queries share. */
export function buildCacheOptions<Data>(
  responseCache: ResponseCache,
  {
    input,
    persistAs,
    keepsPreviousData,
    isBackground,
    isPersisted = !isSearch(input),
    ...options
  }: QueryDescription
): CacheOptions<Data> {
  return {
    ...options,
    enabled: input !== null,
    meta: { persistAs: isPersisted ? persistAs : undefined, isBackground },
    ...(keepsPreviousData &&
      input !== null && { placeholderData: keepPreviousData }),
    ...(isPersisted && {
      // Storage is synchronous, so the first render already has the persisted data. It counts as stale.
      initialData: () =>
        responseCache.readResponse<Data>(hashKey(options.queryKey)),
      initialDataUpdatedAt: 0
    })
  };
}
