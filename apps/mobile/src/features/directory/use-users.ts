import type { User } from "@chancery/shared";
import { useApiQueries } from "../../hooks";
import { DIRECTORY_STALE_TIME_MS } from "./unit-tree";

/** Keeps a request's URL under the 8 KB that proxies allow by default. */
const IDS_PER_REQUEST = 100;

/** Looks up people by id, disabled ones included. An id is absent from the result until it has loaded. */
export function useUsers(ids: readonly string[]): Map<string, User> {
  const sortedIds = [...new Set(ids)].sort();
  const inputs = Array.from(
    { length: Math.ceil(sortedIds.length / IDS_PER_REQUEST) },
    (_, index) => ({
      query: {
        ids: sortedIds.slice(
          index * IDS_PER_REQUEST,
          (index + 1) * IDS_PER_REQUEST
        ),
        limit: IDS_PER_REQUEST,
        includeDisabled: true
      }
    })
  );
  const queries = useApiQueries("listUsers", inputs, {
    staleTime: DIRECTORY_STALE_TIME_MS
  });
  return new Map(
    queries
      .flatMap(query => query.data?.items ?? [])
      .map(user => [user.id, user])
  );
}
