import {
  containsSeq,
  getUnreadRanges,
  listMessageUserIds,
  type Message
} from "@chancery/shared";
import { EventEmitter } from "../event-emitter";
import { resolveFileSource } from "../files/file-references";
import type { ChatConversation } from "./chat-conversation";
import type { ChatServices } from "./chat-services";

export interface ChatEvents {
  /** An unread message arrived, live or by catch-up. Not emitted for what the first load after sign-in finds. */
  messageReceived: { message: Message; conversation: ChatConversation };
  /** The badge decreased: by a read on any device, a recall, a cleared badge or leaving. */
  messagesRead: { conversationId: string; unreadCount: number };
  messageRecalled: {
    conversationId: string;
    messageId: string;
    attachmentUrls: string[];
  };
}

function listAttachmentUrls({ attachmentUrl, media }: Message): string[] {
  return [attachmentUrl, media?.thumbnailUrl].flatMap(url => url ?? []);
}

/** The events from which the app shows and removes notifications. */
export function createChatEvents({
  replica,
  people,
  sync,
  fileCache
}: ChatServices): EventEmitter<ChatEvents> {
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
      if (containsSeq(unreadRanges, message.seq))
        events.emit("messageReceived", { message, conversation });
    }
  }

  replica.events.subscribe(
    "messagesAppended",
    ({ conversationId, messages }) =>
      void announceMessages(conversationId, messages)
  );
  replica.events.subscribe("unreadCountDecreased", event =>
    events.emit("messagesRead", event)
  );
  replica.events.subscribe("messageErased", message => {
    const attachmentUrls = listAttachmentUrls(message);
    for (const url of attachmentUrls) {
      const name =
        url === message.attachmentUrl ? message.media?.name : undefined;
      void fileCache.evictAttachment(
        resolveFileSource(url, name ?? "poster.jpg")
      );
    }
    events.emit("messageRecalled", {
      conversationId: message.conversationId,
      messageId: message.id,
      attachmentUrls
    });
  });
  return events;
}
