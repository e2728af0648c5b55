import { hasMinimumRole, type List, type User } from "@chancery/shared";
import type { ListQueryState } from "../../../components/ui";
import { useApiPages, useSession } from "../../../hooks";
import { matchesName } from "../name-filter";
import { listCachedUsers } from "../use-users";
import type { BrowserListProps } from "./browser-options";

/** Searches on the server, or among the people cached on this phone if the server is unreachable. */
export function usePeopleSearch(
  q: string,
  { options, tree, rootUnit }: BrowserListProps
): ListQueryState<List<User>> {
  const { renderPerson, withinUnitId, minimumRole } = options;
  const { cache } = useSession().stores;
  const query = useApiPages(
    "listUsers",
    renderPerson ? { query: { q, withinUnitId, minimumRole } } : null,
    { keepsPreviousData: true }
  );
  if (query.data || query.error?.code !== "network_error") return query;

  const items = listCachedUsers(cache).filter(
    user =>
      user.status === "active" &&
      hasMinimumRole(user.role, minimumRole ?? "staff") &&
      tree.isWithin(user.unitId, rootUnit.id) &&
      matchesName(`${user.name} ${user.workId} ${user.title}`, q)
  );
  if (items.length === 0) return query;
  return { data: { items }, error: query.error, refetch: query.refetch };
}
