import type { ChatPerson, Message, MessageRecipient } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import {
  ID_ARRAY_PARAMETER,
  prepareStatement
} from "../../db/prepared_statements";
import { USERS_WITH_UNITS } from "../directory/users";

const PERSON_COLUMNS =
  "users.id, users.name, users.avatar_url, users.title, units.name AS unit_name, users.status";

const bindChatPeople = prepareStatement<{ ids: string[] }>(
  "select_chat_people",
  `SELECT ${PERSON_COLUMNS} FROM ${USERS_WITH_UNITS}
   WHERE users.id = ANY(${ID_ARRAY_PARAMETER}) ORDER BY users.sort_name, users.id`
);

export function selectChatPeople(
  database: Queryable,
  ids: string[]
): Promise<ChatPerson[]> {
  return database.any(bindChatPeople({ ids: [...new Set(ids)] }));
}

/** The other members at the time that `message` was sent. */
export function selectMessageRecipients(
  database: Queryable,
  message: Message
): Promise<MessageRecipient[]> {
  return database.any(
    `SELECT ${PERSON_COLUMNS}, users.id = ANY(reader_ids) AS has_read, users.id <> ALL(member_ids) AS has_left
     FROM (
       SELECT array_agg(user_id) AS recipient_ids,
         coalesce(array_agg(user_id) FILTER (WHERE seen_seqs @> $(seq)::bigint), '{}') AS reader_ids,
         coalesce(array_agg(user_id) FILTER (WHERE left_seq IS NULL), '{}') AS member_ids
       FROM conversation_members
       WHERE conversation_id = $(conversationId) AND user_id <> $(senderId)
         AND joined_seq <= $(seq) AND (left_seq IS NULL OR left_seq >= $(seq))
     ) recipients, ${USERS_WITH_UNITS}
     WHERE users.id = ANY(recipient_ids)
     ORDER BY users.sort_name, users.id`,
    message
  );
}
