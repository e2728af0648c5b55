import { chatPersonSchema, createNotFoundError } from "@chancery/shared";
import type { FakeContext } from "./fake_context";
import type { FakeConversation } from "./fake_conversation";

export class FakeChatState {
  readonly conversations: FakeConversation[] = [];

  constructor(readonly context: FakeContext) {}

  listConversations(userId: string) {
    return this.conversations
      .filter(({ memberships }) => memberships.has(userId))
      .sort((first, second) =>
        second.record.lastMessageAt.localeCompare(first.record.lastMessageAt)
      );
  }

  requireConversation(userId: string, id: string) {
    const conversation = this.listConversations(userId).find(
      ({ record }) => record.id === id
    );
    if (!conversation) throw createNotFoundError("Conversation", id);
    return conversation;
  }

  findMessage(id: string) {
    return this.conversations
      .flatMap(({ messages }) => messages)
      .find(message => message.id === id);
  }

  requireMessage(userId: string, id: string) {
    const message = this.findMessage(id);
    const conversation =
      message && this.requireConversation(userId, message.conversationId);
    if (!message || !conversation?.canSeeMessage(userId, message)) {
      throw createNotFoundError("Message", id);
    }
    return { conversation, message };
  }

  listPeople(ids = [...this.context.users.keys()]) {
    return ids.map(id => chatPersonSchema.parse(this.context.requireUser(id)));
  }
}
