import {
  ApiError,
  clientEventSchemas,
  parseInput,
  type ClientEventType
} from "@chancery/shared";
import type { z } from "zod";
import type { ServerContext } from "../context";
import type { FrameEnvelope } from "./frame_parser";
import type { SocketSession } from "./socket_connection";

type FrameHandler<Data> = (
  context: ServerContext,
  session: SocketSession,
  data: Data
) => Promise<void> | void;

const frameHandlers: {
  [Type in ClientEventType]: FrameHandler<
    z.output<(typeof clientEventSchemas)[Type]>
  >;
} = {
  "session.open": () => {
    throw new ApiError(
      400,
      "malformed_request",
      "session.open is only valid as the first frame"
    );
  },
  "session.ping": ({ clock }, { connection }) =>
    connection.sendFrame({
      type: "session.pong",
      data: { serverTime: clock.now().toISOString() }
    })
};

export async function dispatchFrame(
  context: ServerContext,
  session: SocketSession,
  { type, data }: FrameEnvelope
): Promise<void> {
  await context.userRateLimiter.consume(session.userId);
  const handleFrame = frameHandlers[type] as FrameHandler<unknown>;
  await handleFrame(
    context,
    session,
    parseInput(clientEventSchemas[type], data)
  );
}
