import type { CheckIn, CheckInListQuery } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { LOCATION_ACCESS_CONDITION } from "../attendance/supervision";
import { buildUserSummarySql, USERS_WITH_UNITS } from "../directory/users";
import { buildAttachmentListSql } from "../files/attachments";

export type CheckInRow = Omit<CheckIn, "photoUrls">;

const SELECT_CHECK_INS = `SELECT id, user_id, at, received_at, lat, lng, is_mocked, address, note,
    ${buildUserSummarySql("check_ins.user_id")} AS user, ${buildAttachmentListSql("check_in", "check_ins.id")} AS photos
  FROM check_ins`;

const CONDITIONS_BY_SCOPE: Record<CheckInListQuery["scope"], string> = {
  own: "user_id = $(actor.id)",
  team: `user_id IN (SELECT users.id FROM ${USERS_WITH_UNITS} WHERE users.id <> $(actor.id) AND ${LOCATION_ACCESS_CONDITION})`
};

/** Returns false if the id already exists. */
export async function insertCheckIn(
  transaction: Queryable,
  checkIn: Omit<CheckInRow, "user" | "photos">
): Promise<boolean> {
  const { rowCount } = await transaction.result(
    `INSERT INTO check_ins (id, user_id, at, received_at, lat, lng, is_mocked, address, note)
     VALUES ($(id), $(userId), $(at), $(receivedAt), $(lat), $(lng), $(isMocked), $(address), $(note))
     ON CONFLICT DO NOTHING`,
    checkIn
  );
  return rowCount > 0;
}

export function selectCheckIn(
  database: Queryable,
  id: string
): Promise<CheckInRow | null> {
  return database.oneOrNone(`${SELECT_CHECK_INS} WHERE id = $(id)`, { id });
}

interface CheckInFilter extends Pick<CheckInListQuery, "scope" | "limit"> {
  actor: Actor;
  before: [at: string, id: string] | null;
}

export function selectCheckIns(
  database: Queryable,
  filter: CheckInFilter
): Promise<CheckInRow[]> {
  return database.any(
    `${SELECT_CHECK_INS}
     WHERE ${CONDITIONS_BY_SCOPE[filter.scope]} ${filter.before ? "AND (at, id) < ($(before:list))" : ""}
     ORDER BY at DESC, id DESC LIMIT $(limit)`,
    filter
  );
}
