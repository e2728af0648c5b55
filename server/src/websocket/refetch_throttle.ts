import type { ServerFrame } from "@chancery/shared";
import type { SocketConnection } from "./socket_connection";

export const REFETCH_BATCH_SIZE = 50;
export const REFETCH_BATCH_INTERVAL_MS = 100;

/** Whether an app answers `frame` with requests. Repeating such a frame adds no information. */
export function isRefetchFrame({ type }: ServerFrame): boolean {
  return type === "topic.change" || type === "session.resync";
}

/** Spreads a large audience's refetch frames over time, so that thousands of apps do not send their requests at once. */
export class RefetchThrottle {
  /** Serialized frames, by connection in order of arrival. */
  private readonly pendingFrames = new Map<SocketConnection, Set<string>>();

  sendFrame(connections: SocketConnection[], frame: ServerFrame): void {
    if (connections.length <= REFETCH_BATCH_SIZE) {
      for (const connection of connections) connection.sendFrame(frame);
      return;
    }

    if (this.pendingFrames.size === 0) this.scheduleBatch();
    const json = JSON.stringify(frame);
    for (const connection of connections) {
      const frames = this.pendingFrames.get(connection) ?? new Set();
      this.pendingFrames.set(connection, frames.add(json));
    }
  }

  private scheduleBatch(): void {
    setTimeout(() => this.sendBatch(), REFETCH_BATCH_INTERVAL_MS).unref();
  }

  private sendBatch(): void {
    let sentCount = 0;
    for (const [connection, frames] of this.pendingFrames) {
      if (sentCount === REFETCH_BATCH_SIZE) return this.scheduleBatch();
      for (const json of frames) connection.sendSerialized(Buffer.from(json));
      this.pendingFrames.delete(connection);
      sentCount += 1;
    }
  }
}
