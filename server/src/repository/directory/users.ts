import type { CreateUserInput, Role, User, UserStatus } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { recordMembershipChanges } from "../attendance/memberships";

export const USER_COLUMNS = `users.id, users.work_id, users.name, users.unit_id, units.name AS unit_name,
  users.title, users.phone, users.email, users.role, users.status, users.avatar_url`;
export const USERS_WITH_UNITS = "users JOIN units ON units.id = users.unit_id";

/** A SQL expression for the `UserSummary` of `userIdColumn`, or NULL. */
export function buildUserSummarySql(userIdColumn: string): string {
  return `(SELECT json_build_object('id', summary.id, 'name', summary.name, 'avatarUrl', summary.avatar_url)
    FROM users summary WHERE summary.id = ${userIdColumn})`;
}

export interface UserIndexFields {
  sortName: string;
  searchVector: string;
}

export type UserRow = CreateUserInput &
  UserIndexFields & { id: string; status: UserStatus };

const USER_RECORDSET = `jsonb_to_recordset($(users:json)) AS input (id uuid, "workId" text, name text, email text,
  "unitId" uuid, title text, phone text, role text, status text, "sortName" text, "searchVector" tsvector)`;

export async function insertUsers(
  database: Queryable,
  users: UserRow[],
  createdAt: Date
): Promise<void> {
  await database.none(
    `INSERT INTO users (id, work_id, name, email, unit_id, title, phone, role, status, sort_name, search_vector, created_at)
     SELECT input.*, $(createdAt)::timestamptz FROM ${USER_RECORDSET}`,
    { users, createdAt }
  );
  await recordMembershipChanges(database, createdAt, {
    userIds: users.map(user => user.id)
  });
}

/** Leaves `email` alone: only the e-mail change flow writes it. */
export async function updateUsers(
  database: Queryable,
  users: UserRow[]
): Promise<void> {
  await database.none(
    `UPDATE users SET work_id = input."workId", name = input.name, unit_id = input."unitId",
       title = input.title, phone = input.phone, role = input.role, status = input.status,
       sort_name = input."sortName", search_vector = input."searchVector"
     FROM ${USER_RECORDSET} WHERE users.id = input.id`,
    { users }
  );
}

export function selectUser(
  database: Queryable,
  id: string
): Promise<User | null> {
  return database.oneOrNone(
    `SELECT ${USER_COLUMNS} FROM ${USERS_WITH_UNITS} WHERE users.id = $(id)`,
    { id }
  );
}

export function selectUsersByIds(
  database: Queryable,
  ids: readonly string[]
): Promise<User[]> {
  return database.any(
    `SELECT ${USER_COLUMNS} FROM ${USERS_WITH_UNITS}
     WHERE users.id = ANY($(ids)::uuid[]) ORDER BY users.sort_name, users.id`,
    { ids }
  );
}

interface UserFilter {
  searchQuery: string | null;
  sortNamePrefix: string;
  /** Selects either the users whose sort name starts with `sortNamePrefix`, or the others. */
  hasPrefix: boolean;
  ids: string[] | null;
  unitId: string | null;
  withinUnitId: string | null;
  roles: Role[];
  includeDisabled: boolean;
  afterId: string | null;
  limit: number;
}

export function selectUsers(
  database: Queryable,
  filter: UserFilter
): Promise<User[]> {
  return database.any(
    `SELECT ${USER_COLUMNS} FROM ${USERS_WITH_UNITS}
     WHERE ($(searchQuery) IS NULL OR users.search_vector @@ $(searchQuery)::tsquery)
       AND (users.sort_name ^@ $(sortNamePrefix)) = $(hasPrefix)
       AND ($(ids) IS NULL OR users.id = ANY($(ids)::uuid[]))
       AND ($(unitId) IS NULL OR users.unit_id = $(unitId))
       AND ($(withinUnitId) IS NULL OR units.path_ids @> ARRAY[$(withinUnitId)::uuid])
       AND users.role = ANY($(roles))
       AND ($(includeDisabled) OR users.status = 'active')
       AND ($(afterId) IS NULL
         OR (users.sort_name, users.id) > (SELECT sort_name, id FROM users WHERE id = $(afterId)))
     ORDER BY users.sort_name, users.id
     LIMIT $(limit)`,
    filter
  );
}

/** Active users in these units and their descendants. */
export function selectUserIdsWithinUnits(
  database: Queryable,
  unitIds: readonly string[]
): Promise<string[]> {
  return database.map(
    `SELECT users.id FROM ${USERS_WITH_UNITS}
     WHERE units.path_ids && $(unitIds)::uuid[] AND users.status = 'active'`,
    { unitIds },
    (row: { id: string }) => row.id
  );
}
