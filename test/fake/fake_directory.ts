import {
  hasMinimumRole,
  type User,
  type UserListQuery
} from "@chancery/shared";
import type { FakeContext, FakeModule } from "./fake_context";
import { createFakePage } from "./fake_pagination";

/** Search matches substrings; pinyin and accent folding exist only on the real server. */
export function createFakeDirectory(context: FakeContext): FakeModule {
  const contactKeys = new Set<string>();

  function listUsersByName() {
    return [...context.users.values()].sort((first, second) =>
      first.name.localeCompare(second.name)
    );
  }

  function isWithinUnit(unitId: string, ancestorId: string): boolean {
    const parentId = context.units.get(unitId)?.parentId;
    return (
      unitId === ancestorId ||
      (!!parentId && isWithinUnit(parentId, ancestorId))
    );
  }

  function matchesQuery(user: User, query: UserListQuery) {
    const searchText =
      `${user.name} ${user.workId} ${user.title}`.toLowerCase();
    return (
      (!query.q || searchText.includes(query.q.toLowerCase())) &&
      (!query.ids || query.ids.includes(user.id)) &&
      (!query.unitId || user.unitId === query.unitId) &&
      (!query.withinUnitId || isWithinUnit(user.unitId, query.withinUnitId)) &&
      hasMinimumRole(user.role, query.minimumRole ?? "staff") &&
      (query.includeDisabled || user.status === "active")
    );
  }

  return {
    routes: {
      listUnits: () => ({
        items: [...context.units.values()].map(unit => ({
          ...unit,
          memberCount: listUsersByName().filter(
            user =>
              user.status === "active" && isWithinUnit(user.unitId, unit.id)
          ).length
        }))
      }),
      listUsers: ({ query }) =>
        createFakePage(
          listUsersByName().filter(user => matchesQuery(user, query)),
          query
        ),
      getUser: ({ params }) => context.requireUser(params.id),
      listContacts: ({ actor }) => ({
        items: listUsersByName().filter(user =>
          contactKeys.has(`${actor.id}/${user.id}`)
        )
      }),
      addContact({ actor, params }) {
        contactKeys.add(`${actor.id}/${context.requireUser(params.id).id}`);
      },
      removeContact({ actor, params }) {
        contactKeys.delete(`${actor.id}/${params.id}`);
      }
    }
  };
}
