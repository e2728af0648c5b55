import type {
  Message,
  MessageChange,
  MessageReadEvent
} from "@chancery/shared";
import {
  markSeqsSeen,
  mergeState,
  recordCounterChange,
  setLastMessage,
  type CounterChange
} from "./chat-conversation";
import type { ChatServices } from "./chat-services";
import {
  createReactionPatch,
  createRecallPatch,
  createReceiptPatch,
  eraseQuoteIfRecalled,
  type MessagePatch
} from "./message-patches";

/** An event for an unknown conversation, or one that skips a number, shows that another was missed. */
function catchUpAfterGap({ replica, sync }: ChatServices, id: string): void {
  if (!replica.getConversation(id) || replica.needsCatchUp(id)) {
    sync.scheduleCatchUp(id);
  }
}

/**
 * Accepts a live message only if it is newer than anything that this phone has observed.
 * Any other may have changed since it was sent, so catch-up fetches it instead.
 */
export function receiveLiveMessage(
  services: ChatServices,
  liveMessage: Message
): void {
  const { replica, userId } = services;
  const { conversationId: id, seq } = liveMessage;
  const conversation = replica.getConversation(id);
  if (conversation && seq > conversation.lastSeq) {
    const message = eraseQuoteIfRecalled(
      liveMessage,
      source => replica.readMessage(id, source.seq)?.state === "recalled"
    );
    replica.updateConversation(id, current =>
      setLastMessage(current, message, userId)
    );
    if (seq === conversation.cursor.lastSeq + 1) {
      replica.appendMessages(id, [message]);
    }
  }
  catchUpAfterGap(services, id);
}

export function receiveSeenSeqs(
  services: ChatServices,
  id: string,
  seqs: number[]
): void {
  services.replica.updateConversation(id, current =>
    markSeqsSeen(current, seqs)
  );
  catchUpAfterGap(services, id);
}

function receiveChange(
  services: ChatServices,
  id: string,
  change: CounterChange,
  patch: MessagePatch
): void {
  services.replica.patchMessages(id, Math.min(...change.seqs), patch);
  services.replica.updateConversation(id, current =>
    recordCounterChange(current, change)
  );
  catchUpAfterGap(services, id);
}

function receiveRevision(
  services: ChatServices,
  { conversationId, seq, revision }: MessageChange,
  patch: MessagePatch
): void {
  receiveChange(
    services,
    conversationId,
    { counter: "revision", value: revision, seqs: [seq] },
    patch
  );
}

function receiveRead(services: ChatServices, event: MessageReadEvent): void {
  const { conversationId, seqs, receiptRevision } = event;
  if (receiptRevision === undefined) {
    receiveSeenSeqs(services, conversationId, seqs);
  } else {
    receiveChange(
      services,
      conversationId,
      { counter: "receiptRevision", value: receiptRevision, seqs },
      createReceiptPatch(event)
    );
  }
}

/** Applies the socket's chat events to the replica. */
export function subscribeToLiveEvents(services: ChatServices): void {
  const {
    realtime: { events },
    replica,
    sync,
    userId
  } = services;

  events.subscribe("message.send", message =>
    receiveLiveMessage(services, message)
  );
  events.subscribe("message.read", event => receiveRead(services, event));
  events.subscribe("message.reaction", event =>
    receiveRevision(services, event, createReactionPatch(event))
  );
  events.subscribe("message.recall", event => {
    receiveRevision(services, event, createRecallPatch(event));
    receiveSeenSeqs(services, event.conversationId, [event.seq]);
  });
  events.subscribe("conversation.state", state => {
    replica.updateConversation(state.id, current => mergeState(current, state));
    catchUpAfterGap(services, state.id);
  });
  events.subscribe("conversation.update", ({ id, memberIds }) => {
    if (!memberIds.includes(userId)) replica.removeConversation(id);
    sync.scheduleCatchUp(id);
  });
}
