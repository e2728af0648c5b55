import { randomUUID } from "node:crypto";
import {
  createIdConflictError,
  createNotFoundError,
  resolveInitialMemberIds,
  type ChatPerson,
  type Conversation,
  type ConversationSettingsInput,
  type ConversationState,
  type CreateConversationInput,
  type List
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { updateMemberSettings } from "../../repository/chat/conversation_states";
import {
  insertConversation,
  selectConversation,
  selectEquivalentConversation
} from "../../repository/chat/conversations";
import { insertMembers } from "../../repository/chat/members";
import { selectChatPeople } from "../../repository/chat/people";
import { requireActiveUsers } from "../directory/users";
import { appendSystemLine } from "./system_lines";

export function createConversation(
  context: ServerContext,
  actor: Actor,
  input: CreateConversationInput
): Promise<Conversation> {
  const memberIds = resolveInitialMemberIds(actor.id, input);
  const conversation: Conversation = {
    id: input.id ?? randomUUID(),
    type: input.type,
    name: input.type === "group" && input.name ? input.name : null,
    memberIds,
    ownerId: actor.id,
    lastMessageAt: context.clock.now().toISOString()
  };

  return runInTransaction(context.database, async transaction => {
    if (!(await insertConversation(transaction, conversation))) {
      const existing = await selectEquivalentConversation(
        transaction,
        conversation
      );
      if (!existing) throw createIdConflictError(conversation.id);
      return existing;
    }
    await requireActiveUsers(transaction, memberIds, "memberIds");
    await insertMembers(transaction, conversation.id, memberIds);
    transaction.afterCommit(() =>
      context.hub.sendToUsers(memberIds, {
        type: "conversation.update",
        data: conversation
      })
    );
    if (conversation.type === "group") {
      await appendSystemLine(context, transaction, conversation, actor.id, {
        type: "group_created"
      });
    }
    return conversation;
  });
}

export async function getConversation(
  { database }: ServerContext,
  actor: Actor,
  id: string
): Promise<Conversation> {
  const conversation = await selectConversation(database, id, actor.id);
  if (!conversation) throw createNotFoundError("Conversation", id);
  return conversation;
}

export async function listConversationMembers(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<List<ChatPerson>> {
  const { memberIds, ownerId } = await getConversation(context, actor, id);
  const members = await selectChatPeople(context.database, memberIds);
  return {
    items: [
      ...members.filter(member => member.id === ownerId),
      ...members.filter(member => member.id !== ownerId)
    ]
  };
}

export async function updateConversationSettings(
  { database, hub }: ServerContext,
  actor: Actor,
  id: string,
  input: ConversationSettingsInput
): Promise<ConversationState> {
  const state = await updateMemberSettings(database, id, actor.id, input);
  if (!state) throw createNotFoundError("Conversation", id);
  hub.sendToUsers([actor.id], { type: "conversation.state", data: state });
  return state;
}
