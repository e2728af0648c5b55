import type { SocketFactory } from "@chancery/client";
import type { ClientFrame, ServerFrame } from "@chancery/shared";

const ABNORMAL_CLOSURE = 1006;

/** Injects faults between a client and a socket endpoint, fake or real. Pass `openSocket` to the client. */
export class FakeSocket {
  /** While true, new connections fail. */
  isRefusing = false;
  /** The latency of each frame, in both directions. */
  delayMs = 0;
  shouldDropClientFrame: (frame: ClientFrame) => boolean = () => false;
  shouldDropServerFrame: (frame: ServerFrame) => boolean = () => false;
  /** `Date.now()` of every connection attempt. */
  readonly attemptTimes: number[] = [];
  private readonly disconnectCallbacks = new Set<(code: number) => void>();

  constructor(private readonly openEndpoint: SocketFactory) {}

  readonly openSocket: SocketFactory = (url, listeners) => {
    this.attemptTimes.push(Date.now());
    if (this.isRefusing) {
      void Promise.resolve().then(() => listeners.onClose(ABNORMAL_CLOSURE));
      return { send() {}, close() {} };
    }

    const disconnect = (code: number) => {
      if (!this.disconnectCallbacks.delete(disconnect)) return;
      endpoint.close();
      listeners.onClose(code);
    };
    const forwardFrame = (deliverFrame: () => void) => {
      const deliverIfOpen = () =>
        this.disconnectCallbacks.has(disconnect) && deliverFrame();
      if (this.delayMs > 0) setTimeout(deliverIfOpen, this.delayMs);
      else deliverIfOpen();
    };
    const endpoint = this.openEndpoint(url, {
      onOpen: listeners.onOpen,
      onClose: disconnect,
      onMessage: text => {
        if (!this.shouldDropServerFrame(JSON.parse(text))) {
          forwardFrame(() => listeners.onMessage(text));
        }
      }
    });
    this.disconnectCallbacks.add(disconnect);

    return {
      send: text => {
        if (!this.shouldDropClientFrame(JSON.parse(text))) {
          forwardFrame(() => endpoint.send(text));
        }
      },
      close: () => disconnect(ABNORMAL_CLOSURE)
    };
  };

  /** Ends every open connection and discards its undelivered frames. */
  dropConnections() {
    for (const disconnect of [...this.disconnectCallbacks]) {
      disconnect(ABNORMAL_CLOSURE);
    }
  }
}
