import {
  containsSeq,
  getUnreadRanges,
  listMessageUserIds,
  type Message
} from "@chancery/shared";
import { EventEmitter } from "../event-emitter";
import type { ChatConversation } from "./chat-conversation";
import type { ChatServices } from "./chat-services";
import {
  evictConversationFiles,
  evictFiles,
  getMessageFiles,
  indexConversationFiles
} from "./conversation-files";

export interface ChatEvents {
  /** An unread message arrived, live or by catch-up. Not emitted for what the first load after sign-in finds. */
  messageReceived: { message: Message; conversation: ChatConversation };
  messageRecalled: {
    conversationId: string;
    messageId: string;
    attachmentUrls: string[];
  };
}

/** The events from which the app shows notifications and refreshes search results. */
export function createChatEvents(
  services: ChatServices
): EventEmitter<ChatEvents> {
  const { replica, people, sync } = services;
  const events = new EventEmitter<ChatEvents>();

  async function announceMessages(
    conversationId: string,
    messages: Message[]
  ): Promise<void> {
    const { hasLoaded } = sync.store.getState();
    await people.loadMissingPeople(messages.flatMap(listMessageUserIds));
    const conversation = replica.getConversation(conversationId);
    if (!hasLoaded || !conversation) return;
    // A message that was read or recalled while its names loaded is no longer in these ranges.
    const unreadRanges = getUnreadRanges(conversation);
    for (const message of messages) {
      if (containsSeq(unreadRanges, message.seq)) {
        events.emit("messageReceived", { message, conversation });
      }
    }
  }

  replica.events.subscribe(
    "messagesAppended",
    ({ conversationId, messages }) => {
      indexConversationFiles(services.stores, conversationId, messages);
      void announceMessages(conversationId, messages);
    }
  );
  replica.events.subscribe(
    "conversationRemoved",
    ({ conversationId }) =>
      void evictConversationFiles(services, conversationId)
  );
  replica.events.subscribe("messageErased", message => {
    const fileNames = getMessageFiles([message]);
    void evictFiles(services, fileNames);
    events.emit("messageRecalled", {
      conversationId: message.conversationId,
      messageId: message.id,
      attachmentUrls: Object.keys(fileNames)
    });
  });
  return events;
}
