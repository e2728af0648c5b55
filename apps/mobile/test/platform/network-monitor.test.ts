import NetInfo from "@react-native-community/netinfo";
import { createNetworkMonitor } from "../../src/platform/native/network-monitor";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn()
}));

test("the probe goes to the app's own server", () => {
  createNetworkMonitor("https://chancery.example/prefix");
  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: "https://chancery.example/prefix/livez",
    useNativeReachability: false
  });
});

test("listeners receive only changes, and an unprobed connection is online", () => {
  const listener = jest.fn();
  createNetworkMonitor("https://chancery.example").subscribe(listener);
  const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  for (const isInternetReachable of [null, true, false, false, true]) {
    reportState({ isConnected: true, isInternetReachable });
  }
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
