import type { User } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { USER_COLUMNS, USERS_WITH_UNITS } from "./users";

export function selectContacts(
  database: Queryable,
  ownerId: string
): Promise<User[]> {
  return database.any(
    `SELECT ${USER_COLUMNS} FROM ${USERS_WITH_UNITS} JOIN contacts ON contact_id = users.id
     WHERE owner_id = $(ownerId) ORDER BY users.sort_name, users.id`,
    { ownerId }
  );
}

export async function insertContact(
  database: Queryable,
  ownerId: string,
  contactId: string
): Promise<void> {
  await database.none(
    "INSERT INTO contacts (owner_id, contact_id) VALUES ($(ownerId), $(contactId)) ON CONFLICT DO NOTHING",
    { ownerId, contactId }
  );
}

export async function deleteContact(
  database: Queryable,
  ownerId: string,
  contactId: string
): Promise<void> {
  await database.none(
    "DELETE FROM contacts WHERE owner_id = $(ownerId) AND contact_id = $(contactId)",
    { ownerId, contactId }
  );
}
