import {
  createIdConflictError,
  createMessageQuote,
  createNotFoundError,
  getMessageText,
  type Conversation,
  type Message,
  type SendMessageInput
} from "@chancery/shared";
import type { ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import { getViolatedConstraint } from "../../db/errors";
import { lockConversation } from "../../repository/chat/conversations";
import { insertMentions, selectViewerIds } from "../../repository/chat/members";
import {
  insertMessages,
  selectKnownMessages
} from "../../repository/chat/message_writes";
import type { SocketRequest } from "../../websocket/socket_connection";
import { buildSearchVector } from "../search/tokenizer";
import { requireVisibleMessage } from "./access";
import { acknowledgeRepeatedMessage, deliverMessage } from "./delivery";
import { resolveMessageContent } from "./message_content";

type SendRequest = SocketRequest<SendMessageInput>;

async function findQuoteSource(
  transaction: Transaction,
  { session, input }: SendRequest
): Promise<Message | null> {
  if (!input.replyToId) return null;
  const source = await requireVisibleMessage(
    transaction,
    session.userId,
    input.replyToId
  );
  if (source.conversationId !== input.conversationId) {
    throw createNotFoundError("Message", source.id);
  }
  return source;
}

async function storeMessage(
  { clock }: ServerContext,
  transaction: Transaction,
  request: SendRequest,
  { memberIds }: Conversation
): Promise<Message> {
  const { session, input } = request;
  const content = await resolveMessageContent(transaction, {
    ...request,
    now: clock.now()
  });
  const { kind, body, ...contentDetails } = content;
  // Someone may have left while the message was queued, which must not fail it.
  const mentionIds = memberIds.filter(id => input.mentionIds?.includes(id));
  const newMessage = {
    id: input.id,
    conversationId: input.conversationId,
    senderId: session.userId,
    kind,
    body,
    replyToId: input.replyToId,
    searchVector: buildSearchVector(getMessageText(content)),
    details: {
      ...contentDetails,
      ...(mentionIds.length > 0 && { mentionIds }),
      ...(input.forwardedFromId && { isForwarded: true })
    }
  };
  const [inserted] = await insertMessages(
    transaction,
    [newMessage],
    clock.now()
  );
  if (!inserted) throw createIdConflictError(input.id);
  if (mentionIds.length > 0) {
    await insertMentions(transaction, inserted.message, mentionIds);
  }
  return inserted.message;
}

async function sendNewMessage(
  context: ServerContext,
  transaction: Transaction,
  request: SendRequest,
  conversation: Conversation
): Promise<void> {
  const { hub } = context;
  const source = await findQuoteSource(transaction, request);
  const message = await storeMessage(
    context,
    transaction,
    request,
    conversation
  );
  if (!source) {
    transaction.afterCommit(() =>
      deliverMessage(hub, request.session, message, conversation.memberIds)
    );
    return;
  }
  const viewerIds = await selectViewerIds(transaction, source);
  const laterMemberIds = conversation.memberIds.filter(
    id => !viewerIds.includes(id)
  );
  const quote = createMessageQuote(source);
  transaction.afterCommit(() => {
    deliverMessage(hub, request.session, { ...message, quote }, viewerIds);
    hub.sendToUsers(laterMemberIds, {
      type: "message.send",
      data: { ...message, quote: { status: "hidden" } }
    });
  });
}

/** Sends, in its own transaction, a message that refers to a file, a person or another message. */
export async function sendRichMessage(
  context: ServerContext,
  request: SendRequest
): Promise<void> {
  const { session, input } = request;
  try {
    await runInTransaction(context.database, async transaction => {
      const conversation = await lockConversation(
        transaction,
        input.conversationId,
        session.userId
      );
      const [knownMessage] = await selectKnownMessages(transaction, [input.id]);
      if (knownMessage) {
        const error = acknowledgeRepeatedMessage(request, knownMessage);
        if (error) throw error;
        return;
      }
      if (!conversation) {
        throw createNotFoundError("Conversation", input.conversationId);
      }
      await sendNewMessage(context, transaction, request, conversation);
    });
  } catch (error) {
    throw getViolatedConstraint(error) === "messages_pkey"
      ? createIdConflictError(input.id)
      : error;
  }
}
