import {
  listMessageUserIds,
  type ChatPerson,
  type ConversationSummary,
  type Message
} from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { selectChatPeople } from "../../repository/chat/people";

export type PeopleById = Record<string, ChatPerson>;

export async function loadPeopleById(
  database: Queryable,
  ids: string[]
): Promise<PeopleById> {
  const people = await selectChatPeople(database, ids);
  return Object.fromEntries(people.map(person => [person.id, person]));
}

/** Everyone whose name the app needs to show `messages` and `conversations`. */
export function loadReferencedPeople(
  database: Queryable,
  messages: Message[],
  conversations: ConversationSummary[] = []
): Promise<ChatPerson[]> {
  const lastMessages = conversations.flatMap(
    ({ lastMessage }) => lastMessage ?? []
  );
  return selectChatPeople(database, [
    ...[...messages, ...lastMessages].flatMap(listMessageUserIds),
    ...conversations.flatMap(({ previewMemberIds }) => previewMemberIds)
  ]);
}
