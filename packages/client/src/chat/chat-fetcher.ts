import {
  ApiError,
  MAX_CACHED_MESSAGES,
  MAX_IDS_PER_URL,
  splitIntoBatches,
  type CatchUpInput,
  type ConversationState,
  type ConversationSummary,
  type Message,
  type RouteInput
} from "@chancery/shared";
import type { ApiClient } from "../api/api-client";
import {
  isBehind,
  mergeState,
  type ChatConversation
} from "./chat-conversation";
import type { ChatPeople } from "./chat-people";
import type { ChatReplica } from "./chat-replica";
import type { MessagePatch } from "./message-patches";
import { SerialTasks } from "./serial-tasks";

// With more changed conversations, one request updates the whole list before each is caught up.
const MAX_CHANGES_WITHOUT_LIST_REQUEST = 2;

export type HistoryQuery = RouteInput<"listMessages">["query"];

/** True if the user has left and rejoined, or the server was restored from a backup. */
function isCacheInvalid(
  beforeRequest: ChatConversation,
  state: ConversationState
): boolean {
  return (
    state.joinedSeq !== beforeRequest.joinedSeq ||
    isBehind(state, beforeRequest)
  );
}

/**
 * Fetches from the server into the replica, one request at a time, so responses never overtake each other.
 * A response may still be older than live events that arrived meanwhile; their patches are replayed on it.
 */
export class ChatFetcher {
  private readonly tasks = new SerialTasks();
  private patchesDuringRequest: MessagePatch[] | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly replica: ChatReplica,
    private readonly people: ChatPeople
  ) {
    replica.events.subscribe("messagesPatched", ({ patch }) =>
      this.patchesDuringRequest?.push(patch)
    );
  }

  /** Adds and removes conversations, and reveals which ones need a catch-up. */
  fetchConversationList(): Promise<void> {
    return this.tasks.runSharedTask("list", () =>
      this.recordPatches(() => this.requestStates())
    );
  }

  /** One step of a conversation's catch-up. */
  fetchConversationChanges(id: string): Promise<void> {
    return this.tasks.runSharedTask(id, () =>
      this.recordPatches(async () => {
        const conversation = this.replica.getConversation(id);
        try {
          await (conversation
            ? this.requestChanges(conversation)
            : this.requestSummaries([id]));
        } catch (error) {
          if (!(error instanceof ApiError && error.code === "not_found"))
            throw error;
          this.replica.removeConversation(id);
        }
      })
    );
  }

  /** `onPage` runs synchronously with the replay, so no live event can fall between the two. */
  fetchHistoryPage(
    id: string,
    query: HistoryQuery,
    onPage: (messages: Message[]) => void
  ): Promise<void> {
    return this.tasks.runTask(() =>
      this.recordPatches(async () => {
        const { items, people } = await this.api.call("listMessages", {
          params: { id },
          query
        });
        const messages = items.map(this.replayPatches);
        this.people.savePeople(people);
        onPage(messages);
      })
    );
  }

  private async recordPatches(sendRequest: () => Promise<void>): Promise<void> {
    this.patchesDuringRequest = [];
    try {
      await sendRequest();
    } finally {
      this.patchesDuringRequest = null;
    }
  }

  private readonly replayPatches: MessagePatch = message =>
    (this.patchesDuringRequest ?? []).reduce(
      (result, patch) => patch(result),
      message
    );

  private saveSummary({ lastMessage, ...summary }: ConversationSummary): void {
    this.replica.saveSummary({
      ...summary,
      lastMessage: lastMessage && this.replayPatches(lastMessage)
    });
  }

  private async requestStates(): Promise<void> {
    const { replica } = this;
    const conversations = replica.conversations.listRecords();
    const { items } = await this.api.call("listConversationStates");
    const statesById = new Map(items.map(state => [state.id, state]));
    for (const conversation of conversations) {
      const state = statesById.get(conversation.id);
      if (!state || isCacheInvalid(conversation, state))
        replica.removeConversation(conversation.id);
      else
        replica.updateConversation(state.id, current =>
          mergeState(current, state)
        );
    }

    const ids = [...statesById.keys()];
    const unknownIds = ids.filter(id => !replica.getConversation(id));
    const changedIds = ids.filter(id => replica.needsCatchUp(id));
    await this.requestSummaries(
      changedIds.length > MAX_CHANGES_WITHOUT_LIST_REQUEST
        ? [...changedIds, ...unknownIds]
        : unknownIds
    );
  }

  private async requestSummaries(conversationIds: string[]): Promise<void> {
    for (const ids of splitIntoBatches(conversationIds, MAX_IDS_PER_URL)) {
      const { items, people } = await this.api.call("listConversations", {
        query: { ids, limit: ids.length }
      });
      this.people.savePeople(people);
      for (const summary of items) this.saveSummary(summary);
    }
  }

  private listReadCounts({
    id,
    cursor
  }: ChatConversation): CatchUpInput["readCounts"] {
    return this.replica
      .readMessages(id, cursor)
      .flatMap(({ seq, readBy, recipientCount }) =>
        readBy && readBy.length < recipientCount
          ? { seq, count: readBy.length }
          : []
      );
  }

  private async requestChanges(beforeRequest: ChatConversation): Promise<void> {
    const { replica } = this;
    const { id } = beforeRequest;
    const needsReceipts =
      beforeRequest.cursor.receiptRevision < beforeRequest.receiptRevision;
    const result = await this.api.call("catchUpConversation", {
      params: { id },
      body: {
        lastSeq: Math.max(
          beforeRequest.cursor.lastSeq,
          beforeRequest.lastSeq - MAX_CACHED_MESSAGES
        ),
        revision: beforeRequest.cursor.revision,
        readCounts: needsReceipts ? this.listReadCounts(beforeRequest) : []
      }
    });
    if (isCacheInvalid(beforeRequest, result.conversation))
      replica.removeConversation(id);
    const cursor = replica.getConversation(id)?.cursor;
    if (!cursor) return this.requestSummaries([id]);

    const messages = result.newMessages.map(this.replayPatches);
    this.people.savePeople(result.people);
    replica.updateMessages(id, [...result.changedMessages, ...messages]);
    this.saveSummary(result.conversation);
    replica.appendMessages(
      id,
      messages.filter(({ seq }) => seq > cursor.lastSeq)
    );
    replica.updateCursor(id, {
      revision: Math.max(cursor.revision, result.revision),
      receiptRevision: Math.max(
        cursor.receiptRevision,
        needsReceipts ? result.conversation.receiptRevision : 0
      )
    });
  }
}
