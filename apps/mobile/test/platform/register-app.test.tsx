import { renderAsync, screen } from "@testing-library/react-native";
import { AppRegistry, Text } from "react-native";
import { name as appName } from "../../app.json";
import { registerApp } from "../../src/platform/native/register-app";

jest.mock("../../src/platform/native/notification-taps", () => ({
  listenForNotificationTaps: jest.fn()
}));
jest.mock("../../src/platform/native/create-native-platform", () => ({
  createNativePlatform: async () => ({ device: { name: "iPhone" } })
}));

test("the app renders with the native platform and the entry point's additions", async () => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  registerApp(
    ({ platform }) => (
      <Text>{`${platform.device.name} ${platform.presetServerUrl}`}</Text>
    ),
    { presetServerUrl: "https://chancery.example" }
  );
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === appName
  );
  const Root = getRoot();
  await renderAsync(<Root />);
  expect(screen.getByText("iPhone https://chancery.example")).toBeOnTheScreen();
});
