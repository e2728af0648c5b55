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

/**
 * Those of `userIds` whose account would show something that an admin of `adminUnitId` may not read.
 * A feature that addresses private records to a person adds its table here.
 */
export function selectUserIdsWithPrivateAccess(
  database: Queryable,
  userIds: string[],
  adminUnitId: string
): Promise<string[]> {
  return database.map(
    `WITH other_units AS NOT MATERIALIZED (SELECT id, head_id FROM units WHERE NOT path_ids @> ARRAY[$(adminUnitId)::uuid])
     SELECT member_id FROM unnest($(userIds)::uuid[]) AS member_id
     WHERE EXISTS (SELECT FROM current_members WHERE user_id = member_id)
       OR EXISTS (SELECT FROM mail_copies WHERE user_id = member_id)
       OR EXISTS (SELECT FROM drive_grants WHERE grantee_id = member_id)
       OR EXISTS (SELECT FROM event_participants WHERE user_id = member_id)
       OR EXISTS (SELECT FROM work_log_recipients WHERE user_id = member_id)
       OR EXISTS (SELECT FROM approval_steps WHERE approver_id = member_id)
       OR EXISTS (SELECT FROM approval_delegations WHERE deputy_id = member_id)
       OR EXISTS (SELECT FROM approval_chain_steps JOIN other_units ON other_units.id = unit_id WHERE approver_id = member_id)
       OR EXISTS (SELECT FROM other_units WHERE head_id = member_id)`,
    { userIds, adminUnitId },
    (row: { memberId: string }) => row.memberId
  );
}
