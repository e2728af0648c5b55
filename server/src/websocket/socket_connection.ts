import type { ServerFrame } from "@chancery/shared";
import { WebSocket } from "ws";

// A disconnected slow reader loses nothing: it catches up from PostgreSQL.
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** The sending side of one WebSocket. */
export class SocketConnection {
  constructor(private readonly socket: WebSocket) {}

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  sendFrame(frame: ServerFrame): void {
    this.sendSerialized(JSON.stringify(frame));
  }

  sendSerialized(serializedFrame: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES)
      this.socket.terminate();
    else if (this.isOpen) this.socket.send(serializedFrame);
  }

  close(code: number): void {
    this.socket.close(code);
  }
}

/** An authenticated connection. */
export interface SocketSession {
  userId: string;
  sessionId: string;
  connection: SocketConnection;
}
