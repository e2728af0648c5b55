import type { SocketFactory } from "@chancery/client";
import {
  ApiError,
  clientEventSchemas,
  parseInput,
  SocketCloseCode,
  type ClientFrame,
  type ServerFrame
} from "@chancery/shared";
import type {
  FakeConnection,
  FakeContext,
  FakeFrameHandlers
} from "./fake_context";

/** Uses a promise instead of a timer, so that frames also arrive under fake timers. */
function deferCallback(callback: () => void) {
  void Promise.resolve().then(callback);
}

/** The fake server's `/ws`. */
export function createFakeSocketEndpoint(
  context: FakeContext,
  handlers: FakeFrameHandlers
): SocketFactory {
  return (_url, { onOpen, onMessage, onClose }) => {
    let connection: FakeConnection | null = null;
    let isOpen = true;

    function sendFrame(frame: ServerFrame) {
      const text = JSON.stringify(frame);
      deferCallback(() => onMessage(text));
    }

    function close(code = 1000) {
      if (!isOpen) return;
      isOpen = false;
      if (connection) context.connections.delete(connection);
      deferCallback(() => onClose(code));
    }

    function openSession(frame: ClientFrame) {
      const token = frame.type === "session.open" ? frame.data.token : null;
      const session = [...context.sessions].find(
        ({ accessToken }) => accessToken === token
      );
      if (!session) return close(SocketCloseCode.unauthorized);
      connection = { session, sendFrame, close };
      context.connections.add(connection);
      sendFrame({
        type: "session.ready",
        data: { serverTime: context.getTime().toISOString() }
      });
    }

    function dispatchFrame(frame: ClientFrame) {
      if (!connection) {
        openSession(frame);
      } else if (frame.type === "session.ping") {
        sendFrame({
          type: "session.pong",
          data: { serverTime: context.getTime().toISOString() }
        });
      } else {
        handlers[frame.type]?.(
          connection,
          parseInput(clientEventSchemas[frame.type], frame.data) as never
        );
      }
    }

    function receiveText(text: string) {
      if (!isOpen) return;
      const frame = JSON.parse(text);
      try {
        dispatchFrame(frame);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { status, code, message, details } = error;
        sendFrame({
          type: "error",
          data: { status, code, message, id: frame.data.id, ...details }
        });
      }
    }

    deferCallback(onOpen);
    return { send: text => deferCallback(() => receiveText(text)), close };
  };
}
