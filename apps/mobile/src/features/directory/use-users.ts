import type { User } from "@chancery/shared";
import { useApiQueries, useSession } from "../../hooks";
import { DIRECTORY_STALE_TIME_MS } from "./unit-tree";

/** Keeps a request's URL under the 8 KB that proxies allow by default. */
const IDS_PER_REQUEST = 100;
const CACHE_KEY_PREFIX = "users/";

/** Stores picked people for `useUsers`, so that a draft that is reopened offline still names them. */
export function useCacheUsers(): (users: User[]) => void {
  const { cache } = useSession().stores;
  return users =>
    users.forEach(user => cache.writeValue(CACHE_KEY_PREFIX + user.id, user));
}

/** Looks up people by id, disabled ones included. An id is absent from the result until it has loaded. */
export function useUsers(ids: readonly string[]): Map<string, User> {
  const { cache } = useSession().stores;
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
  const users = inputs.flatMap(
    ({ query }, index) =>
      queries[index]?.data?.items ??
      query.ids.flatMap(
        id => cache.readValue<User>(CACHE_KEY_PREFIX + id) ?? []
      )
  );
  return new Map(users.map(user => [user.id, user]));
}

/** Undefined for a null `id`, and until the person has loaded. */
export function useUser(id: string | null): User | undefined {
  const [user] = useUsers(id ? [id] : []).values();
  return user;
}
