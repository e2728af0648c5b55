import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { AppLockedContext } from "../../src/hooks/use-app-lock";
import { PlatformProvider } from "../../src/platform";
import { ComposerTextInput } from "../../src/platform/native/components/ComposerTextInput";
import { DateTimePicker } from "../../src/platform/native/components/DateTimePicker";
import { VideoPlayer } from "../../src/platform/native/components/VideoPlayer";
import { WebView } from "../../src/platform/native/components/WebView";

jest.mock("react-native-video", () => "SystemVideo");
jest.mock("react-native-webview", () => "SystemWebView");
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "SystemPicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}));

describe("WebView", () => {
  function renderWebView(props = {}) {
    const systemView = { stopLoading: jest.fn(), goBack: jest.fn() };
    render(
      <WebView
        source={{ url: "https://apps.example/start" }}
        accessibilityLabel="App"
        {...props}
      />,
      { createNodeMock: () => systemView }
    );
    return { ...systemView, ...screen.getByLabelText("App").props };
  }

  test.each([
    ["https://apps.example/next?page=2", true],
    ["HTTPS://APPS.EXAMPLE:443", true],
    ["https://apps.example:8443/", false],
    ["https://login.example/", false],
    ["http://apps.example/", false],
    ["https://apps.example.other.example/", false],
    ["https://apps.example@other.example/", false],
    ["file:///data/files", false]
  ])("navigation to %s is allowed: %s", (url, isAllowed) => {
    expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(
      isAllowed
    );
  });

  test("a page gets neither an earlier session nor the app's location permission", () => {
    expect(renderWebView()).toMatchObject({
      incognito: true,
      geolocationEnabled: false
    });
  });

  test("a navigation that skipped the check is undone", () => {
    const view = renderWebView();
    view.onNavigationStateChange({
      url: "https://other.example/",
      canGoBack: true
    });
    expect(view.goBack).toHaveBeenCalled();
  });

  test("only an allowed origin's messages are delivered", () => {
    const onMessage = jest.fn();
    const view = renderWebView({ onMessage });
    for (const url of [
      "https://apps.example",
      "https://other.example",
      "null"
    ]) {
      view.onMessage({ nativeEvent: { url, data: url } });
    }
    expect(onMessage.mock.calls).toEqual([["https://apps.example"]]);
  });
});

describe("DateTimePicker", () => {
  function renderPicker(props) {
    render(
      <DateTimePicker
        accessibilityLabel="Start"
        onDismiss={jest.fn()}
        {...props}
      />
    );
    return Platform.OS === "android"
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.getByLabelText("Start").props;
  }

  test.each([
    ["date", "2028-02-29"],
    ["time", "02:30"]
  ])("the %s %s comes back unchanged", (mode, value) => {
    const onChange = jest.fn();
    const systemPicker = renderPicker({ mode, value, onChange });
    systemPicker.onValueChange({}, systemPicker.value);
    expect(onChange).toHaveBeenCalledWith(value);
  });

  test("unmounting after a choice does not dismiss the next dialog", () => {
    const systemPicker = renderPicker({
      mode: "date",
      value: "2028-02-29",
      onChange: jest.fn()
    });
    jest.mocked(DateTimePickerAndroid.dismiss).mockClear();
    systemPicker.onValueChange({}, systemPicker.value);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
  });

  test("the bounds include their own days", () => {
    const day = "2028-02-29";
    const { minimumDate, value, maximumDate } = renderPicker({
      mode: "date",
      value: day,
      minimumDate: day,
      maximumDate: day
    });
    expect(minimumDate <= value && value <= maximumDate).toBe(true);
  });
});

test.each([
  ["", Platform.OS === "ios" ? 1 : undefined],
  ["Hello", undefined]
])(
  "a composer with the text %j has the line limit %s",
  (value, expectedLimit) => {
    render(<ComposerTextInput aria-label="Message" value={value} />);
    expect(screen.getByLabelText("Message").props.numberOfLines).toBe(
      expectedLimit
    );
  }
);

test("the video player is removed when the app locks", async () => {
  const platform = { files: { getFileUri: async () => "file:///video.mp4" } };
  const createPlayer = (isLocked: boolean) => (
    <PlatformProvider platform={platform}>
      <AppLockedContext value={isLocked}>
        <VideoPlayer
          file={{ id: "video" }}
          accessibilityLabel="Video"
          onError={jest.fn()}
        />
      </AppLockedContext>
    </PlatformProvider>
  );
  render(createPlayer(false));
  await screen.findByLabelText("Video");
  screen.rerender(createPlayer(true));
  expect(screen.queryByLabelText("Video")).toBeNull();
});
