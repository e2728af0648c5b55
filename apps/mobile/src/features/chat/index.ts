export * from "./chat-visibility";
export * from "./ConversationAvatar";
export * from "./LinkedText";
export * from "./list/use-conversation-list";
export { describeContent, describeMessage } from "./message-descriptions";
export * from "./picker/use-conversation-picker";
export * from "./picker/use-send-to-chats";
export {
  useConversationSubtitle,
  useConversationTitle,
  useUnreadMessageCount
} from "./use-chat-records";
export { messagePersonAction } from "./use-start-chat";
