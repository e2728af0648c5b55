import {
  ApiError,
  clientEventSchemas,
  isPlainMessage,
  parseInput,
  type ClientEventType,
  type ReadMessagesInput,
  type SendMessageInput
} from "@chancery/shared";
import { z } from "zod";
import type { ServerContext } from "../context";
import { recallMessage } from "../service/chat/message_changes";
import { sendPlainMessages } from "../service/chat/plain_messages";
import { markMessagesRead } from "../service/chat/read_receipts";
import { sendRichMessage } from "../service/chat/rich_messages";
import { BatchLanes } from "./batch_lanes";
import type { FrameEnvelope } from "./frame_parser";
import type { SocketRequest, SocketSession } from "./socket_connection";

type FrameHandler<Input> = (
  request: SocketRequest<Input>
) => Promise<void> | void;

type FrameHandlers = {
  [Type in ClientEventType]: FrameHandler<
    z.output<(typeof clientEventSchemas)[Type]>
  >;
};

/** The schemas of the frequent frames are compiled, which makes them several times faster. */
const frameSchemas = {
  ...clientEventSchemas,
  "message.send": z.compile(clientEventSchemas["message.send"]),
  "message.read": z.compile(clientEventSchemas["message.read"])
};

/** Rate-limits and validates the frames of authenticated sockets, and binds each type to its service. */
export class FrameDispatcher {
  private readonly messageLanes = new BatchLanes<
    SocketRequest<SendMessageInput>
  >(requests => sendPlainMessages(this.context, requests));
  private readonly readLanes = new BatchLanes<SocketRequest<ReadMessagesInput>>(
    requests => markMessagesRead(this.context, requests)
  );

  private readonly handlers: FrameHandlers = {
    "session.open": () => {
      throw new ApiError(
        400,
        "malformed_request",
        "session.open is only valid as the first frame"
      );
    },
    "session.ping": ({ session }) =>
      session.connection.sendFrame({
        type: "session.pong",
        data: { serverTime: this.context.clock.now().toISOString() }
      }),
    "message.send": request => {
      const { conversationId } = request.input;
      return isPlainMessage(request.input)
        ? this.messageLanes.submitRequest(conversationId, request)
        : this.messageLanes.runTask(conversationId, () =>
            sendRichMessage(this.context, request)
          );
    },
    "message.read": request =>
      this.readLanes.submitRequest(request.input.conversationId, request),
    "message.recall": async ({ session, input }) => {
      // The frame names no conversation, and its message may still be waiting in any lane.
      await this.messageLanes.drainLanes();
      await recallMessage(this.context, session.userId, input.id);
    }
  };

  constructor(private readonly context: ServerContext) {}

  async dispatchFrame(
    session: SocketSession,
    { type, data }: FrameEnvelope
  ): Promise<void> {
    await this.context.userRateLimiter.consumeQuota(session.userId);
    const handleFrame = this.handlers[type] as FrameHandler<unknown>;
    await handleFrame({
      session,
      input: parseInput(frameSchemas[type], data)
    });
  }

  async drainLanes(): Promise<void> {
    await Promise.all([
      this.messageLanes.drainLanes(),
      this.readLanes.drainLanes()
    ]);
  }
}
