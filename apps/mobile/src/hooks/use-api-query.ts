import type {
  ApiError,
  RouteInput,
  RouteName,
  RouteResponse
} from "@chancery/shared";
import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult
} from "@tanstack/react-query";
import { getApiQueryKey } from "../session/query-client";
import { useSessionContext } from "../session/SessionProvider";
import { buildCacheOptions, type ApiQueryOptions } from "./api-query-options";
import { useApiCall } from "./use-api-call";

export type ApiQuery<Name extends RouteName> = UseQueryResult<
  RouteResponse<Name>,
  ApiError
>;

type QueryArguments<Name extends RouteName> =
  keyof RouteInput<Name> extends never
    ? [input?: RouteInput<Name> | null, options?: ApiQueryOptions]
    : [input: RouteInput<Name> | null, options?: ApiQueryOptions];

type BuildQueryOptions = (
  name: RouteName,
  input: object | null,
  options?: ApiQueryOptions
) => UseQueryOptions<unknown, ApiError>;

function useQueryOptionsBuilder(): BuildQueryOptions {
  const { responseCache } = useSessionContext();
  const callApi = useApiCall();
  return (name, input, options) => ({
    ...buildCacheOptions(responseCache, {
      ...options,
      input,
      queryKey: getApiQueryKey(name, input),
      persistAs: "response"
    }),
    queryFn: (): Promise<unknown> => callApi(name, input ?? {})
  });
}

/** Reads a route and keeps the result current. A null `input` disables the query. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  ...[input, options]: QueryArguments<Name>
): ApiQuery<Name> {
  const buildQueryOptions = useQueryOptionsBuilder();
  return useQuery(
    buildQueryOptions(name, input === undefined ? {} : input, options)
  ) as ApiQuery<Name>;
}

/** One `useApiQuery` for each element of `inputs`. */
export function useApiQueries<Name extends RouteName>(
  name: Name,
  inputs: RouteInput<Name>[],
  options?: ApiQueryOptions
): ApiQuery<Name>[] {
  const buildQueryOptions = useQueryOptionsBuilder();
  const queries: UseQueryResult<unknown, ApiError>[] = useQueries({
    queries: inputs.map(input => buildQueryOptions(name, input, options))
  });
  return queries as ApiQuery<Name>[];
}
