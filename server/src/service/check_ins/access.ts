import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { canSeeLocations } from "../../repository/attendance/supervision";
import { selectCheckIn } from "../../repository/check_ins/check_ins";

export async function canReadCheckIn(
  database: Queryable,
  actor: Actor,
  checkInId: string
): Promise<boolean> {
  const checkIn = await selectCheckIn(database, checkInId);
  return checkIn !== null && canSeeLocations(database, actor, checkIn.userId);
}
