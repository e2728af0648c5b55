import type { Member, MemberState } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { USER_COLUMNS, USERS_WITH_UNITS } from "../directory/users";

const MEMBERS = `${USERS_WITH_UNITS}
  LEFT JOIN login_failures ON login_key = users.id::text AND locked_until > $(now)`;
const STATE = `CASE
  WHEN users.status = 'disabled' THEN 'disabled'
  WHEN password_hash IS NULL THEN 'invited'
  WHEN locked_until IS NOT NULL THEN 'locked'
  ELSE 'active' END`;
const SELECT_MEMBERS = `SELECT ${USER_COLUMNS}, pending_email, locked_until,
  password_hash IS NOT NULL AS is_activated, ${STATE} AS state FROM ${MEMBERS}`;

/** `id` must exist. */
export function selectMember(
  database: Queryable,
  id: string,
  now: Date
): Promise<Member> {
  return database.one(`${SELECT_MEMBERS} WHERE users.id = $(id)`, { id, now });
}

/** Matches regardless of case, in the whole organization. */
export function selectMembersByLogins(
  database: Queryable,
  column: "work_id" | "email",
  logins: string[],
  now: Date
): Promise<Member[]> {
  return database.any(
    `${SELECT_MEMBERS} WHERE lower(users.$(column:name)) = ANY(ARRAY(SELECT lower(unnest($(logins)::text[]))))`,
    { column, logins, now }
  );
}

interface MemberFilter {
  withinUnitId: string;
  unitId?: string;
  state?: MemberState;
  searchQuery?: string;
  afterId?: string;
  limit?: number;
}

export function selectMembers(
  database: Queryable,
  { withinUnitId, unitId, state, searchQuery, afterId, limit }: MemberFilter,
  now: Date
): Promise<Member[]> {
  return database.any(
    `${SELECT_MEMBERS}
     WHERE units.path_ids @> ARRAY[$(withinUnitId)::uuid]
       AND ($(unitId) IS NULL OR users.unit_id = $(unitId))
       AND ($(state) IS NULL OR ${STATE} = $(state))
       AND ($(searchQuery) IS NULL OR users.search_vector @@ $(searchQuery)::tsquery)
       AND ($(afterId) IS NULL OR (sort_name, users.id) > (SELECT sort_name, id FROM users WHERE id = $(afterId)))
     ORDER BY sort_name, users.id
     LIMIT $(limit)`,
    { withinUnitId, unitId, state, searchQuery, afterId, limit, now }
  );
}

export function countMembersByState(
  database: Queryable,
  withinUnitId: string,
  now: Date
): Promise<{ state: MemberState; count: number }[]> {
  return database.any(
    `SELECT ${STATE} AS state, count(*) FROM ${MEMBERS}
     WHERE units.path_ids @> ARRAY[$(withinUnitId)::uuid] GROUP BY state`,
    { withinUnitId, now }
  );
}
