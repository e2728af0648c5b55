import { createNotFoundError, type SendMessageInput } from "@chancery/shared";
import type { ServerContext } from "../../context";
import {
  insertMessages,
  selectKnownMessages,
  type NewMessage
} from "../../repository/chat/message_writes";
import type { BatchErrors } from "../../websocket/batch_lanes";
import type { SocketRequest } from "../../websocket/socket_connection";
import { buildSearchVector } from "../search/tokenizer";
import { acknowledgeRepeatedMessage, deliverMessage } from "./delivery";

type SendRequest = SocketRequest<SendMessageInput>;

function convertToNewMessage({ session, input }: SendRequest): NewMessage {
  const { id, conversationId, kind, body } = input;
  return {
    id,
    conversationId,
    senderId: session.userId,
    kind,
    body,
    searchVector: buildSearchVector(body)
  };
}

/** Each of `requests` has a known id, or else a sender who is not a member. */
async function resolveSkippedRequests(
  { database }: ServerContext,
  requests: SendRequest[]
): Promise<BatchErrors<SendRequest>> {
  const errors: BatchErrors<SendRequest> = new Map();
  if (requests.length === 0) return errors;
  const knownMessages = await selectKnownMessages(
    database,
    requests.map(({ input }) => input.id)
  );
  for (const request of requests) {
    const knownMessage = knownMessages.find(
      ({ id }) => id === request.input.id
    );
    const error = knownMessage
      ? acknowledgeRepeatedMessage(request, knownMessage)
      : createNotFoundError("Conversation", request.input.conversationId);
    if (error) errors.set(request, error);
  }
  return errors;
}

/** Commits a lane's batch with one statement, then delivers it. */
export async function sendPlainMessages(
  context: ServerContext,
  requests: SendRequest[]
): Promise<BatchErrors<SendRequest>> {
  const firstRequestsById = new Map<string, SendRequest>();
  for (const request of requests) {
    if (!firstRequestsById.has(request.input.id)) {
      firstRequestsById.set(request.input.id, request);
    }
  }
  const insertedMessages = await insertMessages(
    context.database,
    [...firstRequestsById.values()].map(convertToNewMessage),
    context.clock.now()
  );

  const skippedRequests = new Set(requests);
  for (const { message, memberIds } of insertedMessages) {
    const request = firstRequestsById.get(message.id) as SendRequest;
    skippedRequests.delete(request);
    deliverMessage(context.hub, request.session, message, memberIds);
  }
  return resolveSkippedRequests(context, [...skippedRequests]);
}
