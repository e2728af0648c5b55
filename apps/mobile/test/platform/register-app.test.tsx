import { renderAsync, screen } from "@testing-library/react-native";
import { AppRegistry, Text } from "react-native";
import { name as appName } from "../../app.json";
import { App } from "../../src/app/App";
import { createNativePlatform } from "../../src/platform/native/create-native-platform";
import { registerApp } from "../../src/platform/native/register-app";
import { openEncryptedStorage } from "../../src/platform/native/secure-storage";
import { createMemoryPlatform } from "../support/memory-platform";
import { pressButton } from "../support/render-app";

jest.mock("../../src/platform/native/notification-taps", () => ({
  listenForNotificationTaps: jest.fn()
}));
jest.mock("../../src/platform/native/create-native-platform", () => ({
  createNativePlatform: jest.fn()
}));
jest.mock("../../src/platform/native/secure-storage", () => ({
  openEncryptedStorage: jest.fn()
}));

function registerRoot(...parameters: Parameters<typeof registerApp>) {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  registerApp(...parameters);
  const [, getRoot] = registerComponent.mock.calls.findLast(
    ([name]) => name === appName
  );
  return getRoot();
}

beforeEach(() => {
  const { storage, ...adapters } = createMemoryPlatform();
  jest.mocked(createNativePlatform).mockResolvedValue(adapters);
  jest.mocked(openEncryptedStorage).mockReset().mockResolvedValue(storage);
});

test("the app gets the entry point's additions", async () => {
  const presetServerUrl = "https://chancery.example";
  const Root = registerRoot(
    ({ platform }) => <Text>{platform.presetServerUrl}</Text>,
    { presetServerUrl }
  );
  await renderAsync(<Root />);
  expect(await screen.findByText(presetServerUrl)).toBeOnTheScreen();
});

test("a second mount reuses the open storage", async () => {
  const Root = registerRoot(() => null);
  await renderAsync(<Root />);
  await renderAsync(<Root />);
  expect(openEncryptedStorage).toHaveBeenCalledTimes(1);
});

test("a launch that the keychain failed can be retried", async () => {
  jest.mocked(openEncryptedStorage).mockRejectedValueOnce(new Error());
  const Root = registerRoot(App);
  await renderAsync(<Root />);
  await pressButton("Try again");
  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});
