import type { DriveSortOrder } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import {
  ACCESS_JOIN,
  ACTOR_GRANTEE_IDS,
  buildCanViewSql,
  CAN_VIEW
} from "./access_sql";
import { ITEM_COLUMNS, type ItemRecord } from "./items";

export type SortKey = (string | number | boolean)[];

export interface ListingPage {
  sort: DriveSortOrder;
  /** The values of the order's columns in the last row of the previous page. */
  afterKey: SortKey | null;
  limit: number;
}

const ORDERS: Record<
  DriveSortOrder,
  { columns: string[]; direction: "ASC" | "DESC" }
> = {
  name: { columns: ["sort_name", "id"], direction: "ASC" },
  newest: { columns: ["is_folder", "updated_at", "id"], direction: "DESC" },
  largest: {
    columns: ["is_folder", "size", "updated_at", "id"],
    direction: "DESC"
  }
};

/**
 * Sorts the rows that meet `candidateSql` first, so that access is evaluated only until the page is full.
 * The inner LIMIT is unbounded but unknown to the planner, which then prefers the index that is in order.
 */
function buildListingSql(
  { sort, afterKey }: ListingPage,
  candidateSql: string,
  accessSql: string
): string {
  const { columns, direction } = ORDERS[sort];
  const order = columns.map(column => `item.${column} ${direction}`).join(", ");
  const afterKeySql = afterKey
    ? `(${columns.join(", ")}) ${direction === "ASC" ? ">" : "<"} ($(afterKey:list))`
    : "true";
  return `SELECT ${ITEM_COLUMNS} FROM (
      SELECT * FROM drive_items item
      WHERE ${candidateSql} AND trash_root_id IS NULL AND ${afterKeySql}
      ORDER BY ${order} LIMIT (SELECT NULL::bigint)
    ) item ${ACCESS_JOIN}
    WHERE ${accessSql} ORDER BY ${order} LIMIT $(limit)`;
}

export function selectChildren(
  database: Queryable,
  actor: Actor,
  parentId: string,
  page: ListingPage
): Promise<ItemRecord[]> {
  return database.any(
    buildListingSql(page, "parent_id = $(parentId)", CAN_VIEW),
    { actor, parentId, ...page }
  );
}

/** Items granted to `actor` by name, and items granted to their units that no viewable folder leads to. */
export function selectSharedItems(
  database: Queryable,
  actor: Actor,
  page: ListingPage
): Promise<ItemRecord[]> {
  const candidateSql = `parent_id IS NOT NULL
    AND id = ANY(ARRAY(SELECT item_id FROM drive_grants WHERE grantee_id = ANY(${ACTOR_GRANTEE_IDS})))`;
  const accessSql = `${CAN_VIEW} AND NOT access.is_space_manager AND (
    item.id IN (SELECT item_id FROM drive_grants WHERE grantee_id = $(actor.id))
    OR (SELECT NOT ${buildCanViewSql("parent.id")} FROM (SELECT item.parent_id AS id) parent))`;
  return database.any(buildListingSql(page, candidateSql, accessSql), {
    actor,
    ...page
  });
}
