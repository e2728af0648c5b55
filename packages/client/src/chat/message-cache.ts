import type { Message, SeqWindow } from "@chancery/shared";
import type { JsonStore } from "../storage/json-store";
import type { MessagePatch } from "./message-patches";

const CHUNK_SIZE = 25;

function getChunkKey(conversationId: string, seq: number): string {
  return `chat/messages/${conversationId}/${Math.floor(seq / CHUNK_SIZE)}`;
}

function listChunkKeys(
  conversationId: string,
  { firstSeq, lastSeq }: SeqWindow
): string[] {
  const keys: string[] = [];
  for (
    let seq = firstSeq;
    seq <= lastSeq;
    seq += CHUNK_SIZE - (seq % CHUNK_SIZE)
  ) {
    keys.push(getChunkKey(conversationId, seq));
  }
  return keys;
}

function isInWindow(
  { seq }: Message,
  { firstSeq, lastSeq }: SeqWindow
): boolean {
  return firstSeq <= seq && seq <= lastSeq;
}

/** Messages in storage, in chunks of consecutive `seq`, so that a change rewrites only its own chunk. */
export class MessageCache {
  constructor(private readonly cacheStore: JsonStore) {}

  readMessages(conversationId: string, window: SeqWindow): Message[] {
    return listChunkKeys(conversationId, window)
      .flatMap(key => this.readChunk(key))
      .filter(message => isInWindow(message, window));
  }

  writeMessages(conversationId: string, messages: Message[]): void {
    const keys = new Set(
      messages.map(({ seq }) => getChunkKey(conversationId, seq))
    );
    for (const key of keys) {
      const newMessages = messages.filter(
        ({ seq }) => getChunkKey(conversationId, seq) === key
      );
      const messagesBySeq = new Map(
        [...this.readChunk(key), ...newMessages].map(message => [
          message.seq,
          message
        ])
      );
      this.writeChunk(
        key,
        [...messagesBySeq.values()].sort(
          (first, second) => first.seq - second.seq
        )
      );
    }
  }

  patchMessages(
    conversationId: string,
    window: SeqWindow,
    patch: MessagePatch
  ): void {
    for (const key of listChunkKeys(conversationId, window)) {
      const messages = this.readChunk(key);
      const patchedMessages = messages.map(patch);
      if (
        patchedMessages.some((message, index) => message !== messages[index])
      ) {
        this.writeChunk(key, patchedMessages);
      }
    }
  }

  deleteMessages(conversationId: string, window: SeqWindow): void {
    for (const key of listChunkKeys(conversationId, window)) {
      this.writeChunk(
        key,
        this.readChunk(key).filter(message => !isInWindow(message, window))
      );
    }
  }

  private readChunk(key: string): Message[] {
    return this.cacheStore.readValue(key) ?? [];
  }

  private writeChunk(key: string, messages: Message[]): void {
    if (messages.length === 0) this.cacheStore.deleteValue(key);
    else this.cacheStore.writeValue(key, messages);
  }
}
