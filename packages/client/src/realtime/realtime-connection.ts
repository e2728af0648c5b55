import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  SocketCloseCode,
  type ClientFrame,
  type ServerEvents,
  type ServerFrame
} from "@chancery/shared";
import { createStore } from "zustand/vanilla";
import type { ClientOptions, SocketHandle, Unsubscribe } from "../adapters";
import type { AccessTokenProvider } from "../api/api-client";
import { getBackoffDelayMs } from "../backoff";
import { EventEmitter } from "../event-emitter";
import { openWebSocket } from "./open-web-socket";

const RESPONSE_TIMEOUT_MS = 15_000;

type ConnectionStatus = "connecting" | "ready" | "disconnected";

/** The session's WebSocket: authentication, heartbeat and reconnection with backoff. */
export class RealtimeConnection {
  readonly store = createStore<{ status: ConnectionStatus }>(() => ({
    status: "disconnected"
  }));
  readonly events = new EventEmitter<ServerEvents>();
  private socket: SocketHandle | null = null;
  /** The next deadline: a reconnect, a ping, or a response timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private refusedTokenCount = 0;
  private clockOffsetMs = 0;
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  constructor(
    private readonly options: ClientOptions,
    private readonly tokens: AccessTokenProvider
  ) {}

  start(): void {
    this.unsubscribeFromNetwork = this.options.network.subscribe(isOnline =>
      isOnline ? this.checkConnection() : this.disconnect()
    );
    this.connect();
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.disconnect();
  }

  get isReady(): boolean {
    return this.store.getState().status === "ready";
  }

  /** Returns false, without sending, unless the connection is ready. */
  sendFrame(frame: ClientFrame): boolean {
    if (this.isReady) this.socket?.send(JSON.stringify(frame));
    return this.isReady;
  }

  /** Reconnects without backoff, or pings an open socket. Call it when the app returns to the foreground. */
  checkConnection(): void {
    if (this.isReady) this.sendPing();
    else this.connect();
  }

  /** The phone's clock, corrected by its last known offset from the server's. */
  getServerTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  private get canConnect(): boolean {
    return (
      this.unsubscribeFromNetwork !== null &&
      this.socket === null &&
      this.options.network.isOnline()
    );
  }

  private connect(): void {
    if (!this.canConnect) return;
    const { serverUrl, openSocket = openWebSocket } = this.options;
    const token = this.tokens.getAccessToken();
    const socket: SocketHandle = openSocket(
      serverUrl.replace(/^http/, "ws") + SOCKET_PATH,
      {
        onOpen: () => {
          if (this.socket === socket) {
            socket.send(
              JSON.stringify({
                type: "session.open",
                data: { token }
              } satisfies ClientFrame)
            );
          }
        },
        onMessage: text => {
          if (this.socket === socket) {
            this.receiveFrame(JSON.parse(text) as ServerFrame);
          }
        },
        onClose: code => {
          if (this.socket !== socket) return;
          this.scheduleReconnect();
          if (code === SocketCloseCode.unauthorized) {
            void this.refreshToken(token);
          }
        }
      }
    );
    this.socket = socket;
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.scheduleReconnect());
    this.store.setState({ status: "connecting" });
  }

  private receiveFrame(frame: ServerFrame): void {
    this.setTimer(HEARTBEAT_INTERVAL_MS, () => this.sendPing());
    if (frame.type === "session.ready" || frame.type === "session.pong") {
      this.clockOffsetMs = Date.parse(frame.data.serverTime) - Date.now();
    }
    if (frame.type === "session.ready") {
      this.failureCount = 0;
      this.refusedTokenCount = 0;
      this.store.setState({ status: "ready" });
    }
    this.events.emit(frame.type, frame.data);
  }

  private sendPing(): void {
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.scheduleReconnect());
    this.sendFrame({ type: "session.ping", data: {} });
  }

  /** Only the first refusal skips the backoff, so a server that refuses every token causes no tight loop. */
  private async refreshToken(rejectedToken: string): Promise<void> {
    this.refusedTokenCount += 1;
    const newToken = await this.tokens
      .refreshAccessToken(rejectedToken)
      .catch(() => null);
    if (newToken && this.refusedTokenCount === 1) this.connect();
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.setTimer(getBackoffDelayMs(this.failureCount), () => this.connect());
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = null;
    socket?.close();
    this.store.setState({ status: "disconnected" });
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
