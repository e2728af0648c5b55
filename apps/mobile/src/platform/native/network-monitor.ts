import type { NetworkMonitor } from "@chancery/client";
import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";

/** "Online" means that `serverUrl` responds, which an intranet without internet access satisfies. */
export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // `configure` drops earlier listeners. Without both options NetInfo would probe Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/livez`,
    useNativeReachability: false
  });
  const store = createStore(() => true);
  // Null means not probed yet. It counts as online, so that a launch does not wait for the probe.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    store.setState(isConnected !== false && isInternetReachable !== false)
  );
  return {
    isOnline: () => store.getState(),
    subscribe: listener => store.subscribe(isOnline => listener(isOnline))
  };
}
