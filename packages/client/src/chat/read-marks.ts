import {
  ApiError,
  containsSeq,
  MAX_MESSAGE_IDS_PER_READ,
  type Message
} from "@chancery/shared";
import { v4 as createId } from "uuid";
import { isTransientError } from "../api/errors";
import { sendSocketRequest } from "../realtime/socket-request";
import { RecordStore } from "../storage/record-store";
import type { MessageReference } from "./chat-outbox";
import type { ChatServices } from "./chat-services";
import { receiveSeenSeqs } from "./live-events";
import { RetryTimer } from "./retry-timer";
import { SerialTasks } from "./serial-tasks";

/** Read marks count on this phone at once, and stay in storage until the server has acknowledged them. */
export class ReadMarks {
  private readonly pendingMarks: RecordStore<MessageReference[]>;
  private readonly tasks = new SerialTasks();
  private readonly retryTimer = new RetryTimer(() => this.scheduleFlush());

  constructor(private readonly services: ChatServices) {
    this.pendingMarks = new RecordStore(
      services.stores.unsent,
      "chat/readMarks/"
    );
    services.realtime.store.subscribe(() => {
      this.retryTimer.reset();
      this.scheduleFlush();
    });
  }

  markMessagesRead(conversationId: string, messages: Message[]): void {
    const conversation = this.services.replica.getConversation(conversationId);
    if (!conversation) return;
    const marks = messages
      .filter(
        ({ senderId, kind, seq }) =>
          senderId !== this.services.userId &&
          kind !== "system" &&
          !containsSeq(conversation.seenRanges, seq)
      )
      .map(({ id, seq }) => ({ id, seq }));
    if (marks.length === 0) return;

    this.saveMarks(conversationId, [
      ...this.listMarks(conversationId),
      ...marks
    ]);
    receiveSeenSeqs(
      this.services,
      conversationId,
      marks.map(({ seq }) => seq)
    );
    this.scheduleFlush();
  }

  private listMarks(conversationId: string): MessageReference[] {
    return this.pendingMarks.getRecord(conversationId) ?? [];
  }

  private saveMarks(conversationId: string, marks: MessageReference[]): void {
    if (marks.length === 0) this.pendingMarks.deleteRecord(conversationId);
    else this.pendingMarks.saveRecords({ [conversationId]: marks });
  }

  private scheduleFlush(): void {
    const { realtime } = this.services;
    if (!realtime.isReady) return;
    this.tasks
      .runSharedTask("flush", () => this.flushMarks())
      .catch(() => {
        if (realtime.isReady) this.retryTimer.scheduleRetry();
      });
  }

  private async flushMarks(): Promise<void> {
    for (const conversationId of Object.keys(
      this.pendingMarks.store.getState()
    )) {
      while (this.listMarks(conversationId).length > 0) {
        await this.sendOldestMarks(conversationId);
      }
    }
    this.retryTimer.recordSuccess();
  }

  private async sendOldestMarks(conversationId: string): Promise<void> {
    const marks = this.listMarks(conversationId).slice(
      0,
      MAX_MESSAGE_IDS_PER_READ
    );
    const data = {
      id: createId(),
      conversationId,
      messageIds: marks.map(({ id }) => id)
    };
    try {
      await sendSocketRequest(
        this.services.realtime,
        { type: "message.read", data },
        "read.ack"
      );
    } catch (error) {
      // A refusal means that the user has left the conversation, so the marks are dropped.
      if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    }
    // The marks outlive an expired session's cache, which may have been refilled without them.
    receiveSeenSeqs(
      this.services,
      conversationId,
      marks.map(({ seq }) => seq)
    );
    this.saveMarks(
      conversationId,
      this.listMarks(conversationId).slice(marks.length)
    );
  }
}
