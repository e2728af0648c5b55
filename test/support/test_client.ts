import assert from "node:assert/strict";
import { SessionManager, type SocketFactory } from "@chancery/client";
import { WebSocket, type ClientOptions } from "ws";
import { createMemoryDevice } from "./memory_device";

/** Node 20 has no global WebSocket. */
export function createNodeSocketFactory(
  options?: ClientOptions
): SocketFactory {
  return (url, { onOpen, onMessage, onClose }) => {
    const socket = new WebSocket(url, options);
    socket.on("open", onOpen).on("close", onClose);
    socket.on("message", payload => onMessage(String(payload)));
    socket.on("error", () => socket.terminate());
    return socket;
  };
}

export const openNodeSocket = createNodeSocketFactory();

export function createTestClient(
  serverUrl: string,
  device = createMemoryDevice()
) {
  return new SessionManager({
    serverUrl,
    openSocket: openNodeSocket,
    ...device
  });
}

export function getUserSession(manager: SessionManager) {
  const state = manager.store.getState();
  assert.ok(
    state.status === "signedIn",
    `Expected status signedIn, got ${state.status}`
  );
  return state.session;
}
