import {
  RecordStore,
  type ChatClient,
  type Unsubscribe,
  type UserSession
} from "@chancery/client";
import { containsSeq, getUnreadRanges, type Message } from "@chancery/shared";

type MessagePosition = Pick<Message, "conversationId" | "seq">;

/** Records which message each chat's notification shows. It is persistent, because notifications outlive the process. */
export class ChatNotificationTracker {
  private readonly chat: ChatClient;
  private readonly records: RecordStore<MessagePosition>;

  constructor({ chat, stores }: UserSession) {
    this.chat = chat;
    this.records = new RecordStore(stores.cache, "notifications/chat/");
  }

  trackMessage({ conversationId, seq }: MessagePosition): void {
    this.records.saveRecords({ [conversationId]: { conversationId, seq } });
  }

  isTracked({ conversationId, seq }: MessagePosition): boolean {
    return this.records.getRecord(conversationId)?.seq === seq;
  }

  /** Reports each chat whose tracked message is read on any device, recalled, or lost by leaving the chat. */
  subscribeToObsoleteRecords(
    listener: (conversationId: string) => void
  ): Unsubscribe {
    // The session starts before the screens mount, so it may have caught up already.
    this.deleteObsoleteRecords(listener);
    return this.chat.conversationStore.subscribe(() =>
      this.deleteObsoleteRecords(listener)
    );
  }

  private deleteObsoleteRecords(
    listener: (conversationId: string) => void
  ): void {
    const conversationsById = this.chat.conversationStore.getState();
    for (const { conversationId, seq } of this.records.listRecords()) {
      const conversation = conversationsById[conversationId];
      if (conversation && containsSeq(getUnreadRanges(conversation), seq)) {
        continue;
      }
      this.records.deleteRecord(conversationId);
      listener(conversationId);
    }
  }
}
