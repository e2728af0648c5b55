import {
  createIdConflictError,
  createMessageAck,
  type ApiError,
  type Message,
  type MessageAck,
  type SendMessageInput
} from "@chancery/shared";
import type { KnownMessage } from "../../repository/chat/message_writes";
import type {
  SocketRequest,
  SocketSession
} from "../../websocket/socket_connection";
import type { SocketHub } from "../../websocket/socket_hub";

function sendAck({ connection }: SocketSession, message: MessageAck): void {
  connection.sendFrame({
    type: "message.ack",
    data: createMessageAck(message)
  });
}

/** Acknowledges a committed message, and sends it to every other socket of `memberIds`. */
export function deliverMessage(
  hub: SocketHub,
  session: SocketSession,
  message: Message,
  memberIds: string[]
): void {
  hub.sendToUsers(
    memberIds.filter(id => id !== session.userId),
    { type: "message.send", data: message }
  );
  hub.sendToUsers(
    [session.userId],
    { type: "message.send", data: { ...message, readBy: [] } },
    session
  );
  sendAck(session, message);
}

/** Acknowledges a retry again. Returns the refusal if the id belongs to a different message. */
export function acknowledgeRepeatedMessage(
  { session, input }: SocketRequest<SendMessageInput>,
  knownMessage: KnownMessage
): ApiError | null {
  if (
    knownMessage.senderId !== session.userId ||
    knownMessage.conversationId !== input.conversationId
  ) {
    return createIdConflictError(input.id);
  }
  sendAck(session, knownMessage);
  return null;
}
