import {
  createFieldError,
  createNotFoundError,
  hasMinimumRole,
  idSchema,
  roleSchema,
  type Page,
  type User,
  type UserListQuery
} from "@chancery/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  selectUser,
  selectUsers,
  selectUsersByIds
} from "../../repository/directory/users";
import { buildSearchQuery, parseQueryTerms } from "../search/tokenizer";
import { buildSortName } from "./user_index";

/** The last user's id, and whether their name starts with the search text. */
const cursorSchema = z.tuple([idSchema, z.boolean()]);

/**
 * Names that start with `q` precede the other matches. They are one range of the name index,
 * so a search for "z" does not first pass over every name from A to Y.
 */
export async function listUsers(
  { database }: ServerContext,
  query: UserListQuery
): Promise<Page<User>> {
  const [afterId, hasPrefix] = decodeCursor(query.cursor, cursorSchema) ?? [
    null,
    true
  ];
  const filter = {
    searchQuery: query.q
      ? buildSearchQuery(parseQueryTerms(query.q, "names"))
      : null,
    sortNamePrefix: buildSortName(query.q ?? ""),
    hasPrefix,
    ids: query.ids ?? null,
    unitId: query.unitId ?? null,
    withinUnitId: query.withinUnitId ?? null,
    roles: roleSchema.options.filter(role =>
      hasMinimumRole(role, query.minimumRole ?? "staff")
    ),
    includeDisabled: query.includeDisabled,
    afterId,
    limit: query.limit + 1
  };
  const users = await selectUsers(database, filter);
  const remainingCount = filter.limit - users.length;
  const otherMatches =
    query.q && hasPrefix && remainingCount > 0
      ? await selectUsers(database, {
          ...filter,
          hasPrefix: false,
          afterId: null,
          limit: remainingCount
        })
      : [];
  return createPage([...users, ...otherMatches], query.limit, user => [
    user.id,
    hasPrefix && users.includes(user)
  ]);
}

export async function getUser(
  { database }: ServerContext,
  id: string
): Promise<User> {
  const user = await selectUser(database, id);
  if (!user) throw createNotFoundError("User", id);
  return user;
}

/** Loads the users named in the request's `field`; an unknown or disabled one is a field error. */
export async function requireActiveUsers(
  database: Queryable,
  ids: readonly string[],
  field: string
): Promise<User[]> {
  const users = await selectUsersByIds(database, ids);
  if (users.length !== new Set(ids).size) {
    throw createFieldError(field, "unknown_user");
  }
  if (users.some(user => user.status === "disabled")) {
    throw createFieldError(field, "user_disabled");
  }
  return users;
}
