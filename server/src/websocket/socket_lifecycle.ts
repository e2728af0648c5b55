import type { Duplex } from "node:stream";
import {
  ApiError,
  clientEventSchemas,
  parseInput,
  SocketCloseCode
} from "@chancery/shared";
import type { WebSocket } from "ws";
import type { ServerContext } from "../context";
import { convertToApiError } from "../convert_error";
import { authenticateToken } from "../service/accounts/sessions";
import type { FrameDispatcher } from "./frame_dispatcher";
import {
  getRequestId,
  parseFrameEnvelope,
  type FrameEnvelope
} from "./frame_parser";
import { SocketConnection, type SocketSession } from "./socket_connection";

const AUTHENTICATION_TIMEOUT_MS = 10_000;

/** Authenticates a new socket by its first frame, then dispatches the frames that follow. */
export function handleSocket(
  context: ServerContext,
  dispatcher: FrameDispatcher,
  socket: WebSocket,
  stream: Duplex
): void {
  const connection = new SocketConnection(socket, stream);
  const authenticationTimer = setTimeout(
    () => connection.close(SocketCloseCode.authenticationTimeout),
    AUTHENTICATION_TIMEOUT_MS
  );
  let session: SocketSession | null = null;
  let isAuthenticating = false;

  async function openSession({ type, data }: FrameEnvelope): Promise<void> {
    if (type !== "session.open" || isAuthenticating) {
      throw new ApiError(
        401,
        "unauthorized",
        `Received ${type} before session.ready`
      );
    }
    isAuthenticating = true;
    clearTimeout(authenticationTimer);
    const { token } = parseInput(clientEventSchemas[type], data);
    session = await context.hub.addSession(async () => {
      const actor = await authenticateToken(context, token);
      return { userId: actor.id, sessionId: actor.sessionId, connection };
    });
    connection.sendFrame({
      type: "session.ready",
      data: { serverTime: context.clock.now().toISOString() }
    });
  }

  async function receiveFrame(payload: Buffer): Promise<void> {
    if (!connection.isOpen) return;
    let envelope: FrameEnvelope | null = null;
    try {
      envelope = parseFrameEnvelope(payload);
      await (session
        ? dispatcher.dispatchFrame(session, envelope)
        : openSession(envelope));
    } catch (error) {
      const { status, code, message, details } = convertToApiError(
        error,
        context.logger
      );
      connection.sendFrame({
        type: "error",
        data: { status, code, message, id: getRequestId(envelope), ...details }
      });
      if (!session) {
        connection.close(
          status >= 500
            ? SocketCloseCode.serverError
            : SocketCloseCode.unauthorized
        );
      }
    }
  }

  socket.on("message", (payload: Buffer) => void receiveFrame(payload));
  // ws closes the socket itself after a protocol error; an unhandled event would end the process.
  socket.on("error", error => context.logger.debug({ error }, "Socket error"));
  socket.on("close", () => {
    clearTimeout(authenticationTimer);
    if (session) context.hub.removeSession(session);
  });
}
