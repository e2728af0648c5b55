import {
  createListSchema,
  createPageSchema,
  defineRoutes,
  idParamsSchema,
  idSchema
} from "../core";
import {
  addGroupMembersInputSchema,
  catchUpInputSchema,
  catchUpResultSchema,
  conversationListQuerySchema,
  conversationPageSchema,
  conversationSchema,
  conversationSettingsInputSchema,
  conversationStateSchema,
  createConversationInputSchema,
  messageSearchQuerySchema,
  messageSearchResultSchema,
  renameGroupInputSchema
} from "./conversation-schemas";
import {
  chatPersonSchema,
  messageHistoryQuerySchema,
  messageHistorySchema,
  messageRecipientSchema,
  messageSchema,
  reactionInputSchema
} from "./message-schemas";

export const chatRoutes = defineRoutes("chat", {
  listConversations: {
    summary: "List the caller's conversations, most recently active first",
    method: "GET",
    path: "/conversations",
    access: "staff",
    query: conversationListQuerySchema,
    response: conversationPageSchema
  },
  listConversationStates: {
    summary: "List the counters and settings of all the caller's conversations",
    method: "GET",
    path: "/conversations/states",
    access: "staff",
    response: createListSchema(conversationStateSchema)
  },
  createConversation: {
    summary: "Create a group, or get or create a pair's direct chat",
    method: "POST",
    path: "/conversations",
    access: "staff",
    body: createConversationInputSchema,
    response: conversationSchema
  },
  getConversation: {
    summary: "Get a conversation",
    method: "GET",
    path: "/conversations/{id}",
    access: "staff",
    params: idParamsSchema,
    response: conversationSchema
  },
  renameGroup: {
    summary: "Rename a group that the caller owns",
    method: "PATCH",
    path: "/conversations/{id}",
    access: "staff",
    params: idParamsSchema,
    body: renameGroupInputSchema,
    response: conversationSchema
  },
  listConversationMembers: {
    summary:
      "List a conversation's members: the owner, then the others by name",
    method: "GET",
    path: "/conversations/{id}/members",
    access: "staff",
    params: idParamsSchema,
    response: createListSchema(chatPersonSchema)
  },
  addGroupMembers: {
    summary: "Add people to a group",
    method: "POST",
    path: "/conversations/{id}/members",
    access: "staff",
    params: idParamsSchema,
    body: addGroupMembersInputSchema,
    response: conversationSchema
  },
  removeGroupMember: {
    summary:
      "Leave a group, or remove a member from a group that the caller owns",
    method: "DELETE",
    path: "/conversations/{id}/members/{userId}",
    access: "staff",
    params: idParamsSchema.extend({ userId: idSchema })
  },
  updateConversationSettings: {
    summary: "Pin or mute a conversation, or clear its badge, for the caller",
    method: "PATCH",
    path: "/conversations/{id}/settings",
    access: "staff",
    params: idParamsSchema,
    body: conversationSettingsInputSchema,
    response: conversationStateSchema
  },
  listMessages: {
    summary: "List one page of a conversation's messages, oldest first",
    method: "GET",
    path: "/conversations/{id}/messages",
    access: "staff",
    params: idParamsSchema,
    query: messageHistoryQuerySchema,
    response: messageHistorySchema
  },
  catchUpConversations: {
    summary:
      "Get the messages, recalls, reactions and reads that a phone has missed",
    method: "POST",
    path: "/conversations/catch-up",
    access: "staff",
    body: catchUpInputSchema,
    response: catchUpResultSchema
  },
  searchMessages: {
    summary: "Search the messages that the caller may see, newest first",
    method: "GET",
    path: "/messages/search",
    access: "staff",
    query: messageSearchQuerySchema,
    response: createPageSchema(messageSearchResultSchema)
  },
  listMessageRecipients: {
    summary: "List who has and has not read one of the caller's messages",
    method: "GET",
    path: "/messages/{id}/recipients",
    access: "staff",
    params: idParamsSchema,
    response: createListSchema(messageRecipientSchema)
  },
  setMessageReaction: {
    summary: "Add or remove one of the caller's reactions",
    method: "PUT",
    path: "/messages/{id}/reaction",
    access: "staff",
    params: idParamsSchema,
    body: reactionInputSchema,
    response: messageSchema
  }
});
