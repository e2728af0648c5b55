import {
  MAX_CACHED_MESSAGES,
  MAX_IDS_PER_URL,
  splitIntoBatches,
  MAX_CONVERSATIONS_PER_CATCH_UP,
  type CatchUpCursor,
  type ConversationChanges,
  type ConversationState,
  type ConversationSummary,
  type Message,
  type RouteInput
} from "@chancery/shared";
import type { ApiClient } from "../api/api-client";
import type { UserStores } from "../storage/user-stores";
import {
  isBehind,
  mergeState,
  type ChatConversation
} from "./chat-conversation";
import type { ChatPeople } from "./chat-people";
import type { ChatReplica } from "./chat-replica";
import { indexConversationFiles } from "./conversation-files";
import type { MessagePatch } from "./message-patches";
import { SerialTasks } from "./serial-tasks";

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

function needsReceipts({ cursor, receiptRevision }: ChatConversation): boolean {
  return cursor.receiptRevision < receiptRevision;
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
    private readonly stores: UserStores,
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

  /** One step of the catch-up of up to `MAX_CONVERSATIONS_PER_CATCH_UP` conversations. */
  fetchConversationChanges(ids: string[]): Promise<void> {
    const { replica } = this;
    return this.tasks.runSharedTask(ids.join(), () =>
      this.recordPatches(async () => {
        await this.requestChanges(
          ids.flatMap(id => replica.getConversation(id) ?? [])
        );
        await this.requestSummaries(
          ids.filter(id => !replica.getConversation(id))
        );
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
        indexConversationFiles(this.stores, id, messages);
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
      if (!state || isCacheInvalid(conversation, state)) {
        replica.removeConversation(conversation.id);
      } else {
        replica.updateConversation(state.id, current =>
          mergeState(current, state)
        );
      }
    }

    const ids = [...statesById.keys()];
    const unknownIds = ids.filter(id => !replica.getConversation(id));
    const changedIds = ids.filter(id => replica.needsCatchUp(id));
    // If the catch-up needs several requests, the whole list is updated first.
    await this.requestSummaries(
      changedIds.length > MAX_CONVERSATIONS_PER_CATCH_UP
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
  }: ChatConversation): CatchUpCursor["readCounts"] {
    return this.replica
      .readMessages(id, cursor)
      .flatMap(({ seq, readBy, recipientCount }) =>
        readBy && readBy.length < recipientCount
          ? { seq, count: readBy.length }
          : []
      );
  }

  private createCursor(conversation: ChatConversation): CatchUpCursor {
    const { id, cursor, lastSeq } = conversation;
    return {
      id,
      lastSeq: Math.max(cursor.lastSeq, lastSeq - MAX_CACHED_MESSAGES),
      revision: cursor.revision,
      readCounts: needsReceipts(conversation)
        ? this.listReadCounts(conversation)
        : []
    };
  }

  /** Removes each conversation that the user has left or whose cache is invalid. */
  private async requestChanges(
    conversations: ChatConversation[]
  ): Promise<void> {
    if (conversations.length === 0) return;
    const { items, people } = await this.api.call("catchUpConversations", {
      body: {
        cursors: conversations.map(conversation =>
          this.createCursor(conversation)
        )
      }
    });
    this.people.savePeople(people);
    for (const beforeRequest of conversations) {
      const changes = items.find(
        ({ conversation }) => conversation.id === beforeRequest.id
      );
      if (!changes || isCacheInvalid(beforeRequest, changes.conversation)) {
        this.replica.removeConversation(beforeRequest.id);
      } else {
        this.saveChanges(beforeRequest, changes);
      }
    }
  }

  private saveChanges(
    beforeRequest: ChatConversation,
    changes: ConversationChanges
  ): void {
    const { replica } = this;
    const { id } = beforeRequest;
    const cursor = replica.getConversation(id)?.cursor;
    if (!cursor) return;

    const messages = changes.newMessages.map(this.replayPatches);
    replica.updateMessages(id, [...changes.changedMessages, ...messages]);
    this.saveSummary(changes.conversation);
    replica.appendMessages(
      id,
      messages.filter(({ seq }) => seq > cursor.lastSeq)
    );
    replica.updateCursor(id, {
      revision: Math.max(cursor.revision, changes.revision),
      receiptRevision: Math.max(
        cursor.receiptRevision,
        needsReceipts(beforeRequest) ? changes.conversation.receiptRevision : 0
      )
    });
  }
}
