import {
  getConversationTitle,
  getHistoryWindow,
  getMessageText,
  MAX_PAGE_SIZE,
  type CatchUpCursor
} from "@chancery/shared";
import type { FakeChatState } from "./fake_chat_state";
import type { FakeRouteHandlers } from "./fake_context";
import type { FakeConversation } from "./fake_conversation";
import { createFakePage } from "./fake_pagination";

function listChanges(
  conversation: FakeConversation,
  userId: string,
  cursor: CatchUpCursor
) {
  const messages = conversation.listMessages(userId);
  return {
    conversation: conversation.getSummary(userId),
    newMessages: messages
      .filter(({ seq }) => seq > cursor.lastSeq)
      .slice(0, MAX_PAGE_SIZE),
    changedMessages: messages.filter(
      ({ seq, revision }) =>
        seq <= cursor.lastSeq &&
        (revision > cursor.revision ||
          cursor.readCounts.some(entry => entry.seq === seq))
    ),
    revision: conversation.revision
  };
}

/** Search matches substrings, and `after` returns no earlier recalls; the client needs neither. */
export function createHistoryRoutes(state: FakeChatState): FakeRouteHandlers {
  function searchConversation(
    conversation: FakeConversation,
    userId: string,
    query: string
  ) {
    const peopleById = Object.fromEntries(
      state.listPeople().map(person => [person.id, person])
    );
    return conversation
      .listMessages(userId)
      .reverse()
      .flatMap(message => {
        const text = getMessageText(message);
        const start = text.toLowerCase().indexOf(query.toLowerCase());
        if (query === "" || start < 0) return [];
        return {
          ...message,
          snippet: {
            text,
            ranges: [[start, start + query.length] as [number, number]]
          },
          sender: peopleById[message.senderId]!,
          conversationType: conversation.record.type,
          conversationTitle: getConversationTitle(
            conversation.getSummary(userId),
            peopleById
          )
        };
      });
  }

  return {
    listMessages({ actor, params, query }) {
      const conversation = state.requireConversation(actor.id, params.id);
      const anchorId = query.before ?? query.after ?? query.around;
      const anchorSeq = anchorId
        ? state.requireMessage(actor.id, anchorId).message.seq
        : (query.aroundSeq ?? conversation.messages.length);
      const { firstSeq, lastSeq } = getHistoryWindow(query, anchorSeq);
      return {
        items: conversation
          .listMessages(actor.id)
          .filter(({ seq }) => firstSeq <= seq && seq <= lastSeq),
        people: state.listPeople()
      };
    },
    catchUpConversations: ({ actor, body }) => ({
      items: state.listConversations(actor.id).flatMap(conversation => {
        const cursor = body.cursors.find(
          ({ id }) => id === conversation.record.id
        );
        return cursor ? listChanges(conversation, actor.id, cursor) : [];
      }),
      people: state.listPeople()
    }),
    searchMessages: ({ actor, query }) =>
      createFakePage(
        state
          .listConversations(actor.id)
          .filter(
            ({ record }) =>
              !query.conversationId || record.id === query.conversationId
          )
          .flatMap(conversation =>
            searchConversation(conversation, actor.id, query.q)
          ),
        query
      )
  };
}
