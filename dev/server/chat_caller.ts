import { randomUUID } from "node:crypto";
import { on, once } from "node:events";
import {
  ApiError,
  SOCKET_PATH,
  type ClientEvents,
  type ClientFrame,
  type MessageAck,
  type ServerFrame
} from "@chancery/shared";
import { WebSocket } from "ws";

type MessageFields = Partial<ClientEvents["message.send"]>;

/** Chat's socket requests as promises, for scripts and tests. Each rejects with an `ApiError` for a refusal. */
export class ChatCaller {
  constructor(private readonly socket: WebSocket) {}

  /** `content` is a text, or the fields that differ from an empty text message's. */
  sendMessage(
    conversationId: string,
    content: string | MessageFields
  ): Promise<MessageAck> {
    const fields = typeof content === "string" ? { body: content } : content;
    const data = {
      id: randomUUID(),
      conversationId,
      kind: "text" as const,
      ...fields
    };
    return this.sendRequest(
      { type: "message.send", data },
      "message.ack"
    ) as Promise<MessageAck>;
  }

  async markRead(conversationId: string, messageIds: string[]): Promise<void> {
    await this.sendRequest(
      {
        type: "message.read",
        data: { id: randomUUID(), conversationId, messageIds }
      },
      "read.ack"
    );
  }

  async recallMessage(id: string): Promise<void> {
    await this.sendRequest(
      { type: "message.recall", data: { id } },
      "message.recall"
    );
  }

  close(): void {
    this.socket.close();
  }

  private async sendRequest(
    request: ClientFrame & { data: { id: string } },
    responseType: ServerFrame["type"]
  ): Promise<unknown> {
    this.socket.send(JSON.stringify(request));
    for await (const [payload] of on(this.socket, "message", {
      close: ["close"]
    })) {
      const frame = JSON.parse(String(payload)) as ServerFrame;
      if (!("id" in frame.data) || frame.data.id !== request.data.id) continue;
      if (frame.type === "error") {
        const { status, code, message, fields } = frame.data;
        throw new ApiError(status, code, message, { fields });
      }
      if (frame.type === responseType) return frame.data;
    }
    throw new Error(`The socket closed before ${responseType}`);
  }
}

export async function openChatCaller(
  serverUrl: string,
  token: string
): Promise<ChatCaller> {
  const socket = new WebSocket(serverUrl.replace(/^http/, "ws") + SOCKET_PATH);
  await once(socket, "open");
  socket.send(
    JSON.stringify({
      type: "session.open",
      data: { token }
    } satisfies ClientFrame)
  );
  await once(socket, "message");
  return new ChatCaller(socket);
}
