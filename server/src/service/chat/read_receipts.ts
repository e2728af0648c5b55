import {
  createForbiddenError,
  createNotFoundError,
  groupBy,
  type List,
  type MessageRecipient,
  type ReadMessagesInput,
  type ServerFrame
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { selectMessageRecipients } from "../../repository/chat/people";
import {
  insertReadMarks,
  type ReadResult
} from "../../repository/chat/read_marks";
import type { BatchErrors } from "../../websocket/batch_lanes";
import type { SocketRequest } from "../../websocket/socket_connection";
import { requireVisibleMessage } from "./access";

type ReadRequest = SocketRequest<ReadMessagesInput>;

function createReadFrame(
  { session, input }: ReadRequest,
  results: ReadResult[],
  receiptRevision?: number
): ServerFrame {
  return {
    type: "message.read",
    data: {
      conversationId: input.conversationId,
      userId: session.userId,
      messageIds: results.map(result => result.messageId),
      seqs: results.map(result => result.seq),
      receiptRevision
    }
  };
}

/** Tells the reader's other devices about every read, and each sender about their own messages only. */
function publishReads(
  { hub }: ServerContext,
  request: ReadRequest,
  newReads: ReadResult[]
): void {
  if (newReads.length === 0) return;
  const { session } = request;
  hub.sendToUsers(
    [session.userId],
    createReadFrame(request, newReads),
    session
  );
  for (const [senderId, receipts] of groupBy(newReads, read => read.senderId)) {
    const visibleReceipts = receipts.filter(
      receipt => receipt.receiptRevision !== null
    );
    const receiptRevision = visibleReceipts.at(-1)?.receiptRevision;
    if (receiptRevision) {
      hub.sendToUsers(
        [senderId],
        createReadFrame(request, visibleReceipts, receiptRevision)
      );
    }
  }
}

/** Commits a lane's batch with one statement. A request with an unknown id is refused, but its other ids still count. */
export async function markMessagesRead(
  context: ServerContext,
  requests: ReadRequest[]
): Promise<BatchErrors<ReadRequest>> {
  const allResults = await insertReadMarks(
    context.database,
    requests.map(({ session, input }) => ({ ...input, userId: session.userId }))
  );
  const resultsByIndex = groupBy(allResults, result => result.index);

  const errors: BatchErrors<ReadRequest> = new Map();
  requests.forEach((request, index) => {
    const { id, messageIds } = request.input;
    const results = resultsByIndex.get(index) ?? [];
    publishReads(
      context,
      request,
      results.filter(result => result.isNew)
    );
    const visibleIds = new Set(results.map(result => result.messageId));
    const unknownId = messageIds.find(messageId => !visibleIds.has(messageId));
    if (unknownId) {
      errors.set(request, createNotFoundError("Message", unknownId));
    } else if (id) {
      request.session.connection.sendFrame({ type: "read.ack", data: { id } });
    }
  });
  return errors;
}

export async function listMessageRecipients(
  { database }: ServerContext,
  actor: Actor,
  messageId: string
): Promise<List<MessageRecipient>> {
  const message = await requireVisibleMessage(database, actor.id, messageId);
  if (!message.readBy) {
    throw createForbiddenError(
      `Message ${messageId} has no read list for the caller`
    );
  }
  return { items: await selectMessageRecipients(database, message) };
}
