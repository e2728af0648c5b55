import {
  SessionManager,
  type NetworkMonitor,
  type SessionState
} from "@chancery/client";
import { createContext } from "react";
import type { Platform } from "../platform";

/** The app's link to one server, whether or not a user is signed in. */
export interface Connection {
  serverUrl: string;
  network: NetworkMonitor;
  sessionManager: SessionManager;
}

export const ConnectionContext = createContext<Connection | null>(null);

/** Runs for every end of a session: sign-out, expiry, and sign-out from another device. */
function applySessionState(
  { crashReporter, notifications }: Platform,
  state: SessionState
): void {
  if (state.status === "signedIn") {
    crashReporter.setUserId(state.session.userId);
    return;
  }
  crashReporter.setUserId(null);
  Promise.all([
    notifications.cancelAllNotifications(),
    notifications.setBadgeCount(0)
  ]).catch(error => crashReporter.reportError(error));
}

export function createConnection(
  platform: Platform,
  serverUrl: string
): Connection {
  const { device, storage, tokenStorage, files, openSocket, httpAdapter } =
    platform;
  const network = platform.createNetworkMonitor(serverUrl);
  const sessionManager = new SessionManager({
    serverUrl,
    deviceName: device.name,
    storage,
    tokenStorage,
    network,
    files,
    openSocket,
    httpAdapter
  });
  sessionManager.store.subscribe(state => applySessionState(platform, state));
  return { serverUrl, network, sessionManager };
}
