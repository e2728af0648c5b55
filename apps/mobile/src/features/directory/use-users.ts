import type { JsonStore } from "@chancery/client";
import { MAX_IDS_PER_URL, splitIntoBatches, type User } from "@chancery/shared";
import { useApiQueries, useSession } from "../../hooks";
import { DIRECTORY_STALE_TIME_MS } from "./unit-tree";

const CACHE_KEY_PREFIX = "users/";

/** Stores people, so that a draft still names them and a search still finds them offline. */
export function useCacheUsers(): (users: User[]) => void {
  const { cache } = useSession().stores;
  return users =>
    users.forEach(user => cache.writeValue(CACHE_KEY_PREFIX + user.id, user));
}

export function listCachedUsers(cache: JsonStore): User[] {
  return cache
    .listKeys(CACHE_KEY_PREFIX)
    .flatMap(key => cache.readValue<User>(key) ?? []);
}

/** Looks up people by id, disabled ones included. An id is absent from the result until it has loaded. */
export function useUsers(ids: readonly string[]): Map<string, User> {
  const { cache } = useSession().stores;
  const sortedIds = [...new Set(ids)].sort();
  const inputs = splitIntoBatches(sortedIds, MAX_IDS_PER_URL).map(batch => ({
    query: { ids: batch, limit: MAX_IDS_PER_URL, includeDisabled: true }
  }));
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
