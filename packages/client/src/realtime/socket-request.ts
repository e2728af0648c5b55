import {
  ApiError,
  type ClientFrame,
  type ServerEvents
} from "@chancery/shared";
import { createNetworkError } from "../api/errors";
import type { RealtimeConnection } from "./realtime-connection";

const ACK_TIMEOUT_MS = 10_000;

type AckType = "message.ack" | "read.ack" | "message.recall";

/** Sends `frame`, after a connection attempt in progress, and resolves with the `ackType` frame that has its id. Rejects with an `ApiError`. */
export function sendSocketRequest<Type extends AckType>(
  realtime: RealtimeConnection,
  frame: ClientFrame & { data: { id: string } },
  ackType: Type
): Promise<ServerEvents[Type]> {
  if (realtime.store.getState().status === "disconnected") {
    return Promise.reject(createNetworkError());
  }
  if (realtime.isReady) realtime.sendFrame(frame);

  const cleanUpCallbacks: (() => void)[] = [];
  return new Promise<ServerEvents[Type]>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(createNetworkError()),
      ACK_TIMEOUT_MS
    );
    cleanUpCallbacks.push(
      () => clearTimeout(timer),
      realtime.events.subscribe(ackType, ack => {
        if (ack.id === frame.data.id) resolve(ack);
      }),
      realtime.events.subscribe(
        "error",
        ({ id, status, code, message, ...details }) => {
          if (id === frame.data.id) {
            reject(new ApiError(status, code, message, details));
          }
        }
      ),
      realtime.store.subscribe(({ status }) => {
        if (status === "ready") realtime.sendFrame(frame);
        else reject(createNetworkError());
      })
    );
  }).finally(() => cleanUpCallbacks.forEach(cleanUp => cleanUp()));
}
