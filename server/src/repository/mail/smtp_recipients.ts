import type { User } from "@chancery/shared";
import type { Queryable } from "../../db/database";

export interface SmtpBatch {
  mailId: string;
  recipientIds: string[];
}

export async function insertPendingRecipients(
  database: Queryable,
  batch: SmtpBatch
): Promise<void> {
  await database.none(
    "INSERT INTO pending_smtp_recipients (mail_id, user_id) SELECT $(mailId), unnest($(recipientIds)::uuid[])",
    batch
  );
}

export function selectPendingRecipients(
  database: Queryable,
  batch: SmtpBatch
): Promise<Pick<User, "id" | "email" | "status">[]> {
  return database.any(
    `SELECT id, email, status FROM pending_smtp_recipients JOIN users ON users.id = user_id
     WHERE mail_id = $(mailId) AND user_id = ANY($(recipientIds)::uuid[])`,
    batch
  );
}

export async function deletePendingRecipients(
  database: Queryable,
  batch: SmtpBatch
): Promise<void> {
  await database.none(
    "DELETE FROM pending_smtp_recipients WHERE mail_id = $(mailId) AND user_id = ANY($(recipientIds)::uuid[])",
    batch
  );
}
