export { v4 as createId } from "uuid";
export type * from "./adapters";
export * from "./api/api-client";
export * from "./api/errors";
export * from "./api/server-health";
export * from "./api/upload-attachment";
export * from "./backoff";
export * from "./chat/chat-client";
export type { ChatConversation } from "./chat/chat-conversation";
export type { ChatEvents } from "./chat/chat-events";
export {
  isQueuedMessage,
  type ChatMessage,
  type MessageReference
} from "./chat/chat-outbox";
export type * from "./chat/chat-timeline";
export type { OutgoingContent } from "./chat/outgoing-content";
export * from "./chat/serial-tasks";
export * from "./drive/drive-uploads";
export * from "./event-emitter";
export * from "./files/draft-uploads";
export * from "./files/file-cache";
export * from "./files/file-references";
export * from "./realtime/realtime-connection";
export * from "./send-queue/queue-item";
export type { QueueState } from "./send-queue/queue-store";
export * from "./send-queue/queued-requests";
export * from "./send-queue/send-queue";
export * from "./session/session-manager";
export * from "./session/user-session";
export * from "./storage/json-store";
export * from "./storage/record-store";
