import { once } from "node:events";
import {
  SOCKET_PATH,
  type ServerEvents,
  type ServerFrame
} from "@chancery/shared";
import { WebSocket } from "ws";
import { waitUntil } from "./wait_until";

/** A raw WebSocket that records the frames it receives. */
export class TestSocket {
  /** Received frames that `takeFrame` has not returned. */
  readonly frames: ServerFrame[] = [];
  closeCode: number | null = null;

  constructor(readonly socket: WebSocket) {
    socket.on("message", payload =>
      this.frames.push(JSON.parse(String(payload)))
    );
    socket.on("close", code => (this.closeCode = code));
    socket.on("error", () => socket.terminate());
  }

  sendFrame(type: string, data: unknown) {
    this.socket.send(JSON.stringify({ type, data }));
  }

  async takeFrame<Type extends keyof ServerEvents>(type: Type) {
    const frame = await waitUntil(() => {
      const index = this.frames.findIndex(candidate => candidate.type === type);
      return index >= 0 && this.frames.splice(index, 1)[0];
    });
    return (frame as ServerFrame).data as ServerEvents[Type];
  }

  /** After one round trip, every frame that the server sent earlier has arrived. */
  async flushFrames() {
    this.sendFrame("session.ping", {});
    await this.takeFrame("session.pong");
  }

  waitForClose() {
    return waitUntil(() => this.closeCode);
  }
}

/** With `accessToken`, it also authenticates. */
export async function openTestSocket(serverUrl: string, accessToken?: string) {
  const testSocket = new TestSocket(
    new WebSocket(serverUrl.replace(/^http/, "ws") + SOCKET_PATH)
  );
  await once(testSocket.socket, "open");
  if (accessToken) {
    testSocket.sendFrame("session.open", { token: accessToken });
    await testSocket.takeFrame("session.ready");
  }
  return testSocket;
}
