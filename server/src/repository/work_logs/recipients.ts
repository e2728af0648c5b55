import type { Queryable } from "../../db/database";

/** A recipient who remains keeps their read state. */
export async function replaceRecipients(
  transaction: Queryable,
  workLogId: string,
  userIds: string[],
  now: Date
): Promise<void> {
  await transaction.none(
    `DELETE FROM work_log_recipients WHERE work_log_id = $(workLogId) AND user_id <> ALL($(userIds)::uuid[]);
     INSERT INTO work_log_recipients (work_log_id, user_id, sort_order, received_at)
     SELECT $(workLogId), user_id, sort_order, $(now) FROM unnest($(userIds)::uuid[]) WITH ORDINALITY AS input (user_id, sort_order)
     ON CONFLICT (work_log_id, user_id) DO UPDATE SET sort_order = excluded.sort_order`,
    { workLogId, userIds, now }
  );
}

export async function resetReadStates(
  transaction: Queryable,
  workLogId: string,
  now: Date
): Promise<void> {
  await transaction.none(
    "UPDATE work_log_recipients SET is_read = false, received_at = $(now) WHERE work_log_id = $(workLogId)",
    { workLogId, now }
  );
}

/** A null `workLogId` matches every log. Returns the logs that were unread. */
export function updateReadStates(
  database: Queryable,
  userId: string,
  workLogId: string | null
): Promise<{ id: string; authorId: string }[]> {
  return database.any(
    `UPDATE work_log_recipients SET is_read = true FROM work_logs
     WHERE work_logs.id = work_log_id AND user_id = $(userId) AND NOT is_read
       AND ($(workLogId) IS NULL OR work_log_id = $(workLogId))
     RETURNING work_logs.id, work_logs.author_id`,
    { userId, workLogId }
  );
}
