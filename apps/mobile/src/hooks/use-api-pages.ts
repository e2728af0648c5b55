import type {
  ApiError,
  Page,
  RouteInput,
  RouteName,
  RouteResponse
} from "@chancery/shared";
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult
} from "@tanstack/react-query";
import { getApiQueryKey } from "../session/query-client";
import { useSessionContext } from "../session/SessionProvider";
import { buildCacheOptions, type ApiQueryOptions } from "./api-query-options";
import { useApiCall } from "./use-api-call";

type PagedRouteName = {
  [Name in RouteName]: RouteResponse<Name> extends Page<unknown> ? Name : never;
}[RouteName];

export type ApiPages<Name extends PagedRouteName> = UseInfiniteQueryResult<
  RouteResponse<Name>,
  ApiError
>;

type Cursor = string | null;
type Pages = InfiniteData<Page<unknown>, Cursor>;

function mergePages({ pages }: Pages): Page<unknown> {
  return {
    ...pages[0],
    items: pages.flatMap(page => page.items),
    nextCursor: pages.at(-1)?.nextCursor ?? null
  };
}

function addCursor(input: { query?: object } | null, cursor: Cursor): object {
  return { ...input, query: { ...input?.query, cursor } };
}

/**
 * Reads a cursor-paged route. `data` is the first page's response with the `items` of every loaded page.
 * A null `input` disables the query.
 */
export function useApiPages<Name extends PagedRouteName>(
  name: Name,
  input: RouteInput<Name> | null,
  options?: ApiQueryOptions
): ApiPages<Name> {
  const { responseCache } = useSessionContext();
  const callApi = useApiCall();
  return useInfiniteQuery<Page<unknown>, ApiError, unknown, QueryKey, Cursor>({
    ...buildCacheOptions<Pages>(responseCache, {
      ...options,
      input,
      queryKey: [...getApiQueryKey(name, input), "pages"],
      persistAs: "pages"
    }),
    queryFn: ({ pageParam }) =>
      callApi<RouteName>(name, addCursor(input, pageParam)) as Promise<
        Page<unknown>
      >,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages
  }) as ApiPages<Name>;
}
