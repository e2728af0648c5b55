import type { Duplex } from "node:stream";
import type { ServerFrame } from "@chancery/shared";
import { WebSocket } from "ws";

// A disconnected slow reader loses nothing: it catches up from PostgreSQL.
const MAX_BUFFERED_BYTES = 1024 * 1024;
const TEXT_FRAME = { binary: false };

export function serializeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

function uncorkStream(stream: Duplex): void {
  stream.uncork();
}

/** The sending side of one WebSocket. */
export class SocketConnection {
  constructor(
    private readonly socket: WebSocket,
    private readonly stream: Duplex
  ) {
    // ws answers each protocol ping itself, which also fills the buffer of a peer that does not read.
    socket.on("ping", () => this.terminateIfStalled());
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  sendFrame(frame: ServerFrame): void {
    this.sendSerialized(serializeFrame(frame));
  }

  /** Corks the stream until the next tick, so that all the frames of a batch leave in one system call. */
  sendSerialized(serializedFrame: Buffer): void {
    if (!this.isOpen) return;
    if (this.stream.writableCorked === 0) {
      if (this.terminateIfStalled()) return;
      this.stream.cork();
      process.nextTick(uncorkStream, this.stream);
    }
    this.socket.send(serializedFrame, TEXT_FRAME);
  }

  close(code: number): void {
    this.socket.close(code);
  }

  private terminateIfStalled(): boolean {
    const isStalled = this.socket.bufferedAmount > MAX_BUFFERED_BYTES;
    if (isStalled) this.socket.terminate();
    return isStalled;
  }
}

/** An authenticated connection. */
export interface SocketSession {
  userId: string;
  sessionId: string;
  connection: SocketConnection;
}

/** A validated frame and the session that sent it. */
export interface SocketRequest<Input> {
  session: SocketSession;
  input: Input;
}
