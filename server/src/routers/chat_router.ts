import type { chatRoutes } from "@chancery/shared";
import { catchUpConversations } from "../service/chat/catch_up";
import {
  listConversations,
  listConversationStates
} from "../service/chat/conversation_list";
import {
  createConversation,
  getConversation,
  listConversationMembers,
  updateConversationSettings
} from "../service/chat/conversations";
import {
  addGroupMembers,
  removeGroupMember,
  renameGroup
} from "../service/chat/groups";
import { listMessages } from "../service/chat/history";
import { setMessageReaction } from "../service/chat/message_changes";
import { searchMessages } from "../service/chat/message_search";
import { listMessageRecipients } from "../service/chat/read_receipts";
import type { RouteHandlers } from "./http/route_handlers";

export const chatRouter: RouteHandlers<typeof chatRoutes> = {
  listConversations: ({ context, actor, query }) =>
    listConversations(context, actor, query),
  listConversationStates: ({ context, actor }) =>
    listConversationStates(context, actor),
  createConversation: ({ context, actor, body }) =>
    createConversation(context, actor, body),
  getConversation: ({ context, actor, params }) =>
    getConversation(context, actor, params.id),
  renameGroup: ({ context, actor, params, body }) =>
    renameGroup(context, actor, params.id, body.name),
  listConversationMembers: ({ context, actor, params }) =>
    listConversationMembers(context, actor, params.id),
  addGroupMembers: ({ context, actor, params, body }) =>
    addGroupMembers(context, actor, params.id, body.memberIds),
  removeGroupMember: ({ context, actor, params }) =>
    removeGroupMember(context, actor, params.id, params.userId),
  updateConversationSettings: ({ context, actor, params, body }) =>
    updateConversationSettings(context, actor, params.id, body),
  listMessages: ({ context, actor, params, query }) =>
    listMessages(context, actor, params.id, query),
  catchUpConversations: ({ context, actor, body }) =>
    catchUpConversations(context, actor, body),
  searchMessages: ({ context, actor, query }) =>
    searchMessages(context, actor, query),
  listMessageRecipients: ({ context, actor, params }) =>
    listMessageRecipients(context, actor, params.id),
  setMessageReaction: ({ context, actor, params, body }) =>
    setMessageReaction(context, actor, params.id, body)
};
