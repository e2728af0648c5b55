import type { Server } from "node:http";
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_FRAME_BYTES,
  SOCKET_PATH,
  SocketCloseCode
} from "@chancery/shared";
import { WebSocketServer } from "ws";
import type { ServerContext } from "../context";
import { openDatabase } from "../db/database";
import { LANE_COUNT } from "./batch_lanes";
import { FrameDispatcher } from "./frame_dispatcher";
import { handleSocket } from "./socket_lifecycle";

const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;
// One connection for each message lane and read lane, and one for recalls.
const FRAME_POOL_SIZE = 2 * LANE_COUNT + 1;

interface SocketServer {
  close(): Promise<void>;
}

export function attachSocketServer(
  context: ServerContext,
  listener: Server
): SocketServer {
  // Frames have their own pool, so chat continues while requests hold every other connection, as they can behind an import's lock.
  const database = openDatabase(context.settings.DATABASE_URL, FRAME_POOL_SIZE);
  const dispatcher = new FrameDispatcher({ ...context, database });
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES
  });
  listener.on("upgrade", (request, stream, head) => {
    // TCP keep-alive detects a peer that disappeared without closing.
    request.socket.setKeepAlive(true, 2 * HEARTBEAT_INTERVAL_MS);
    server.handleUpgrade(request, stream, head, socket =>
      handleSocket(context, dispatcher, socket, stream)
    );
  });

  return {
    async close() {
      server.clients.forEach(socket =>
        socket.close(SocketCloseCode.serverShutdown)
      );
      const deadline = setTimeout(
        () => server.clients.forEach(socket => socket.terminate()),
        CLOSE_HANDSHAKE_TIMEOUT_MS
      );
      await new Promise(resolve => server.close(resolve));
      clearTimeout(deadline);
      await dispatcher.drainLanes();
      await database.$pool.end();
    }
  };
}
