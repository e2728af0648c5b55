import { SessionManager, type NetworkMonitor } from "@chancery/client";
import { createContext } from "react";
import type { Platform } from "../platform";

/** The app's link to one server, whether or not a user is signed in. */
export interface Connection {
  serverUrl: string;
  network: NetworkMonitor;
  sessionManager: SessionManager;
}

export const ConnectionContext = createContext<Connection | null>(null);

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
  return { serverUrl, network, sessionManager };
}
