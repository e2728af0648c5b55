// The drive's access rule. Every fragment expects a drive_items row aliased `item`,
// and the query parameter `actor`.
import { DRIVE_FLAGS } from "@chancery/shared";
import { pgp } from "../../db/database";

const ALL_FLAGS = pgp.as.array(DRIVE_FLAGS);

/** From the least specific grantee, the root unit, to the most specific, the person. */
export const ACTOR_GRANTEE_IDS =
  "($(actor.unitPathIds)::uuid[] || $(actor.id)::uuid)";

/**
 * The grantee's personal space, the spaces in their admin scope, and those whose root grants them
 * every flag. `adminUnitIdSql` is NULL unless the grantee is an admin.
 */
export function buildManagedSpaceIdsSql(
  granteeIdsSql: string,
  adminUnitIdSql: string
): string {
  return `SELECT id FROM drive_spaces WHERE user_id = ANY(${granteeIdsSql})
    UNION ALL
    SELECT drive_spaces.id FROM drive_spaces JOIN units ON units.id = unit_id
    WHERE ${adminUnitIdSql} IS NOT NULL AND units.path_ids @> ARRAY[${adminUnitIdSql}]
    UNION ALL
    SELECT item_id FROM drive_grants JOIN drive_spaces ON drive_spaces.id = item_id
    WHERE grantee_id = ANY(${granteeIdsSql}) AND flags @> ${ALL_FLAGS}`;
}

const MANAGED_SPACE_IDS = buildManagedSpaceIdsSql(
  ACTOR_GRANTEE_IDS,
  "CASE WHEN $(actor.role) = 'admin' THEN $(actor.unitId)::uuid END"
);

/** A cheap prefilter: the actor can view nothing outside these spaces. */
export const REACHABLE_SPACE_IDS = `${MANAGED_SPACE_IDS}
  UNION ALL
  SELECT (SELECT space_id FROM drive_items WHERE id = item_id)
  FROM drive_grants WHERE grantee_id = ANY(${ACTOR_GRANTEE_IDS})`;

/** Each grantee's nearest grant, looking no further up than the first item that does not inherit. */
export const GRANTS_IN_FORCE = `
  SELECT DISTINCT ON (grantee_id) * FROM drive_grants
  WHERE item_id = ANY(item.path_ids[(
    SELECT coalesce(max(array_position(item.path_ids, ancestor.id)), 1)
    FROM drive_items ancestor WHERE ancestor.id = ANY(item.path_ids) AND NOT ancestor.inherits
  ):])
  ORDER BY grantee_id, array_position(item.path_ids, item_id) DESC`;

/** A query for `flags` of the most specific of `granteeIdsSql` that has a grant. Without view, no flag applies. */
export function buildGrantedFlagsSql(granteeIdsSql: string): string {
  return `SELECT CASE WHEN 'view' = ANY(flags) THEN flags ELSE '{}' END AS flags
    FROM (${GRANTS_IN_FORCE}) grant_in_force
    WHERE array_position(${granteeIdsSql}, grantee_id) IS NOT NULL
    ORDER BY array_position(${granteeIdsSql}, grantee_id) DESC LIMIT 1`;
}

/** In a department space, whoever may upload may also edit and delete their own items. */
const MEMBER_FLAGS = `
  SELECT CASE WHEN item.space_type = 'department' AND item.owner_id = $(actor.id) AND 'upload' = ANY(flags)
    THEN flags || '{edit,delete}' ELSE flags END
  FROM (${buildGrantedFlagsSql(ACTOR_GRANTEE_IDS)}) granted`;

/** Adds `access.flags` and `access.is_space_manager`. OFFSET 0 evaluates each once per row. */
export const ACCESS_JOIN = `CROSS JOIN LATERAL (
  SELECT is_space_manager,
    CASE WHEN is_space_manager THEN ${ALL_FLAGS} ELSE coalesce((${MEMBER_FLAGS}), '{}') END AS flags
  FROM (SELECT item.space_id IN (${MANAGED_SPACE_IDS}) AS is_space_manager OFFSET 0) management
  OFFSET 0
) access`;

/** Requires `ACCESS_JOIN`. */
export const CAN_VIEW = "'view' = ANY(access.flags)";

/** A condition that the actor can view the item in column `idSql`, which must not use the alias `item`. */
export function buildCanViewSql(idSql: string): string {
  return `(SELECT ${CAN_VIEW} FROM drive_items item ${ACCESS_JOIN} WHERE item.id = ${idSql})`;
}
