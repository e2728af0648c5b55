import {
  applyReaction,
  assertMessageHasContent,
  assertRecallAllowed,
  createForbiddenError,
  createIdConflictError,
  createMessageAck,
  createMessageChange,
  createRecalledMessage,
  getMessageContent,
  type SendMessageInput
} from "@chancery/shared";
import { createConversationRoutes } from "./fake_chat_conversations";
import { createHistoryRoutes } from "./fake_chat_history";
import { FakeChatState } from "./fake_chat_state";
import type {
  FakeConnection,
  FakeContext,
  FakeFrameHandlers,
  FakeModule
} from "./fake_context";

// Uploads do not pass through the fake server, so it knows no file's real name, size or type.
const UNKNOWN_FILE = {
  name: "attachment",
  size: 0,
  mime: "application/octet-stream"
};

function appendMessage(
  state: FakeChatState,
  connection: FakeConnection,
  {
    forwardedFromId,
    attachmentUrl,
    cardUserId,
    media,
    ...fields
  }: SendMessageInput
) {
  const senderId = connection.session.userId;
  const source = forwardedFromId
    ? state.requireMessage(senderId, forwardedFromId).message
    : undefined;
  if (source) assertMessageHasContent(source);
  return state
    .requireConversation(senderId, fields.conversationId)
    .appendMessage(
      {
        ...fields,
        senderId,
        readBy: [],
        ...(cardUserId && { cardUserId }),
        ...(attachmentUrl && {
          attachmentUrl,
          media: { ...UNKNOWN_FILE, ...media }
        }),
        ...(source && { ...getMessageContent(source), isForwarded: true })
      },
      connection
    );
}

function markMessageRead(
  state: FakeChatState,
  connection: FakeConnection,
  id: string
) {
  const { userId } = connection.session;
  const { conversation, message } = state.requireMessage(userId, id);
  if (conversation.hasSeenMessage(userId, message)) return;
  message.readBy = [...message.readBy!, userId].sort();
  const data = {
    conversationId: message.conversationId,
    userId,
    messageIds: [id],
    seqs: [message.seq]
  };
  state.context.sendToUsers(
    [userId],
    { type: "message.read", data },
    connection
  );
  if (!conversation.canSeeMessage(message.senderId, message)) return;
  const receiptRevision = ++conversation.memberships.get(message.senderId)!
    .receiptRevision;
  state.context.sendToUsers([message.senderId], {
    type: "message.read",
    data: { ...data, receiptRevision }
  });
}

function createFrameHandlers(state: FakeChatState): FakeFrameHandlers {
  return {
    "message.send"(connection, input) {
      const message =
        state.findMessage(input.id) ?? appendMessage(state, connection, input);
      if (message.senderId !== connection.session.userId) {
        throw createIdConflictError(input.id);
      }
      connection.sendFrame({
        type: "message.ack",
        data: createMessageAck(message)
      });
    },
    "message.read"(connection, { id, messageIds }) {
      for (const messageId of messageIds) {
        markMessageRead(state, connection, messageId);
      }
      if (id) connection.sendFrame({ type: "read.ack", data: { id } });
    },
    "message.recall"({ session }, { id }) {
      const { conversation, message } = state.requireMessage(
        session.userId,
        id
      );
      assertRecallAllowed(message, session.userId, state.context.getTime());
      const recalledMessage = createRecalledMessage(
        message,
        message.state === "recalled"
          ? message.revision
          : ++conversation.revision
      );
      conversation.messages[message.seq - 1] = recalledMessage;
      conversation.sendToViewers(message, {
        type: "message.recall",
        data: createMessageChange(recalledMessage)
      });
    }
  };
}

export function createFakeChat(context: FakeContext): FakeModule {
  const state = new FakeChatState(context);

  return {
    routes: {
      ...createConversationRoutes(state),
      ...createHistoryRoutes(state),
      listMessageRecipients({ actor, params }) {
        const { conversation, message } = state.requireMessage(
          actor.id,
          params.id
        );
        if (message.senderId !== actor.id) {
          throw createForbiddenError("The caller is not the sender");
        }
        const recipientIds = conversation.record.memberIds.filter(
          id => id !== actor.id && conversation.canSeeMessage(id, message)
        );
        return {
          items: state.listPeople(recipientIds).map(person => ({
            ...person,
            hasRead: conversation.hasSeenMessage(person.id, message),
            hasLeft: false
          }))
        };
      },
      setMessageReaction({ actor, params, body }) {
        const { conversation, message } = state.requireMessage(
          actor.id,
          params.id
        );
        assertMessageHasContent(message);
        const reactions = applyReaction(
          message.reactions ?? [],
          actor.id,
          body
        );
        Object.assign(message, {
          reactions,
          revision: ++conversation.revision
        });
        conversation.sendToViewers(message, {
          type: "message.reaction",
          data: { ...createMessageChange(message), reactions }
        });
        return conversation.createViewerCopy(actor.id, message);
      }
    },
    frames: createFrameHandlers(state)
  };
}
