import { createId } from "@chancery/client";
import {
  addSeqs,
  createMessageQuote,
  GROUP_PREVIEW_MEMBER_COUNT,
  type Conversation,
  type ConversationState,
  type ConversationSummary,
  type Message,
  type ServerFrame,
  type SystemLine
} from "@chancery/shared";
import type { FakeConnection, FakeContext } from "./fake_context";

type Membership = Omit<
  ConversationState,
  "id" | "lastSeq" | "revision" | "seenRanges"
>;

/** Unlike a viewer's copy, it always has `readBy` while it has content, and never has `quote`. */
type StoredMessage = Message & { replyToId?: string };

/** One conversation of the fake server. */
export class FakeConversation {
  readonly messages: StoredMessage[] = [];
  readonly memberships = new Map<string, Membership>();
  revision = 0;

  constructor(
    private readonly context: FakeContext,
    readonly record: Conversation
  ) {
    this.updateRecord({});
  }

  /** Starts and ends memberships to match `memberIds`. */
  updateRecord(changes: Partial<Conversation>) {
    const previousIds = [...this.memberships.keys()];
    const { memberIds } = Object.assign(this.record, changes);
    const lastSeq = this.messages.length;
    for (const id of previousIds.filter(id => !memberIds.includes(id))) {
      this.memberships.delete(id);
    }
    for (const id of memberIds.filter(id => !previousIds.includes(id))) {
      this.memberships.set(id, {
        joinedSeq: lastSeq + 1,
        badgeClearedSeq: lastSeq,
        receiptRevision: 0,
        settingsRevision: 0,
        isPinned: false,
        isMuted: false
      });
    }
    this.revision += 1;
    this.context.sendToUsers([...previousIds, ...memberIds], {
      type: "conversation.update",
      data: this.record
    });
  }

  appendMessage(
    fields: Partial<StoredMessage> & Pick<Message, "senderId" | "kind">,
    origin?: FakeConnection
  ) {
    const message: StoredMessage = {
      id: createId(),
      conversationId: this.record.id,
      seq: this.messages.length + 1,
      body: "",
      sentAt: this.context.getTime().toISOString(),
      state: "sent",
      recipientCount: this.memberships.size - 1,
      revision: 0,
      ...fields
    };
    this.messages.push(message);
    this.record.lastMessageAt = message.sentAt;
    for (const userId of this.record.memberIds) {
      this.context.sendToUsers(
        [userId],
        { type: "message.send", data: this.createViewerCopy(userId, message) },
        origin
      );
    }
    return message;
  }

  appendSystemLine(senderId: string, system: SystemLine) {
    this.appendMessage({ senderId, kind: "system", system });
  }

  canSeeMessage(userId: string, { seq }: Message) {
    return seq >= (this.memberships.get(userId)?.joinedSeq ?? Infinity);
  }

  sendToViewers(message: Message, frame: ServerFrame) {
    this.context.sendToUsers(
      this.record.memberIds.filter(id => this.canSeeMessage(id, message)),
      frame
    );
  }

  createViewerCopy(
    userId: string,
    { replyToId, readBy, ...message }: StoredMessage
  ): Message {
    const source = replyToId
      ? this.messages.find(({ id }) => id === replyToId)
      : undefined;
    return {
      ...message,
      readBy: message.senderId === userId ? readBy : undefined,
      quote:
        source &&
        createMessageQuote(source, this.memberships.get(userId)?.joinedSeq)
    };
  }

  listMessages(userId: string) {
    return this.messages
      .filter(message => this.canSeeMessage(userId, message))
      .map(message => this.createViewerCopy(userId, message));
  }

  hasSeenMessage(userId: string, { senderId, readBy }: StoredMessage) {
    return senderId === userId || !readBy || readBy.includes(userId);
  }

  getSummary(userId: string): ConversationSummary {
    const { memberIds, ...record } = this.record;
    const otherIds = memberIds.filter(id => id !== userId);
    const selectRanges = (isSelected: (message: Message) => unknown) =>
      addSeqs(
        [],
        this.messages.filter(isSelected).map(({ seq }) => seq)
      );
    return {
      ...record,
      ...this.memberships.get(userId)!,
      lastSeq: this.messages.length,
      revision: this.revision,
      seenRanges: selectRanges(message => this.hasSeenMessage(userId, message)),
      mentionRanges: selectRanges(
        message =>
          message.mentionIds?.includes(userId) &&
          !this.hasSeenMessage(userId, message)
      ),
      memberCount: memberIds.length,
      previewMemberIds:
        otherIds.length > 0
          ? otherIds.slice(0, GROUP_PREVIEW_MEMBER_COUNT)
          : memberIds,
      lastMessage: this.listMessages(userId).at(-1) ?? null
    };
  }
}
