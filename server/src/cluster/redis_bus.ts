import { randomUUID } from "node:crypto";
import { Redis, type RedisOptions } from "ioredis";
import type { Logger } from "pino";
import { PEER_TIMEOUT_MS, PeerTracker } from "./peer_tracker";

const HEARTBEAT_INTERVAL_MS = 1000;

// Publications are dropped during an outage, not queued: a resync replaces them.
const REDIS_OPTIONS = {
  enableOfflineQueue: false,
  autoResendUnfulfilledCommands: false,
  socketTimeout: PEER_TIMEOUT_MS,
  commandTimeout: PEER_TIMEOUT_MS
} satisfies RedisOptions;

interface Publication<Event> {
  serverId: string;
  sequence: number;
  events: Event[];
  /** True for the last publication of a server that shuts down cleanly. */
  isFinal: boolean;
}

interface RedisBusOptions<Event> {
  url: string;
  channel: string;
  logger: Logger;
  onEvent: (event: Event) => void;
  /** Called when events may have been lost, and on every heartbeat while Redis is unreachable. */
  onPossibleLoss: () => void;
}

/** Broadcasts events to the other servers over Redis pub/sub, and reports every possible loss. */
export class RedisBus<Event> {
  private readonly serverId = randomUUID();
  private readonly peers = new PeerTracker();
  private readonly publisher: Redis;
  private readonly subscriber: Redis;
  private readonly heartbeatTimer = setInterval(
    () => this.runHeartbeat(),
    HEARTBEAT_INTERVAL_MS
  );
  private pendingEvents: Event[] = [];
  private sequence = 0;
  private lastEchoAtMs = performance.now();

  constructor(private readonly options: RedisBusOptions<Event>) {
    const logError = (error: unknown): void =>
      options.logger.warn({ error }, "Redis is unreachable");
    this.publisher = new Redis(options.url, REDIS_OPTIONS).on(
      "error",
      logError
    );
    this.subscriber = new Redis(options.url, REDIS_OPTIONS).on(
      "error",
      logError
    );
    this.subscriber.on(
      "ready",
      () => void this.subscriber.subscribe(options.channel).catch(logError)
    );
    this.subscriber.on("message", (_channel, json) =>
      this.receivePublication(JSON.parse(json) as Publication<Event>)
    );
  }

  /** The events of one tick share a publication. */
  publishEvent(event: Event): void {
    if (this.pendingEvents.length === 0) {
      process.nextTick(() => void this.publishPendingEvents(false));
    }
    this.pendingEvents.push(event);
  }

  async close(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    this.subscriber.disconnect();
    await this.publishPendingEvents(true);
    this.publisher.disconnect();
  }

  /** A failed publication still uses its sequence number, which is how the peers notice it. */
  private async publishPendingEvents(isFinal: boolean): Promise<void> {
    this.sequence += 1;
    const publication: Publication<Event> = {
      serverId: this.serverId,
      sequence: this.sequence,
      events: this.pendingEvents,
      isFinal
    };
    this.pendingEvents = [];
    await this.publisher
      .publish(this.options.channel, JSON.stringify(publication))
      .catch(() => undefined);
  }

  private receivePublication({
    serverId,
    sequence,
    events,
    isFinal
  }: Publication<Event>): void {
    if (serverId === this.serverId) {
      this.lastEchoAtMs = performance.now();
      return;
    }
    if (!this.peers.recordPublication(serverId, sequence, performance.now())) {
      this.options.onPossibleLoss();
    }
    if (isFinal) this.peers.removePeer(serverId);
    for (const event of events) this.options.onEvent(event);
  }

  private runHeartbeat(): void {
    void this.publishPendingEvents(false);
    const nowMs = performance.now();
    const isDisconnected = nowMs - this.lastEchoAtMs > PEER_TIMEOUT_MS;
    if (this.peers.removeTimedOutPeers(nowMs) > 0 || isDisconnected) {
      this.options.onPossibleLoss();
    }
  }
}
