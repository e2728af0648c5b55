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

const cursorSchema = z.tuple([idSchema]);

export async function listUsers(
  { database }: ServerContext,
  query: UserListQuery
): Promise<Page<User>> {
  const users = await selectUsers(database, {
    searchQuery: query.q
      ? buildSearchQuery(parseQueryTerms(query.q, "names"))
      : null,
    ids: query.ids ?? null,
    unitId: query.unitId ?? null,
    withinUnitId: query.withinUnitId ?? null,
    roles: roleSchema.options.filter(role =>
      hasMinimumRole(role, query.minimumRole ?? "staff")
    ),
    includeDisabled: query.includeDisabled,
    afterId: decodeCursor(query.cursor, cursorSchema)?.[0] ?? null,
    limit: query.limit + 1
  });
  return createPage(users, query.limit, user => [user.id]);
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
