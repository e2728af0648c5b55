import { inspect } from "node:util";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { recordError, setUserId } from "@react-native-firebase/crashlytics";
import { screen } from "@testing-library/react-native";
import { createCrashlyticsReporter } from "../src/platform/native/crashlytics";
import {
  createTestPlatform,
  openTab,
  pressButton,
  renderSignedInApp
} from "./support/render-app";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => ({}),
  recordError: jest.fn(),
  setUserId: jest.fn()
}));
jest.mock("../src/features/directory/screens/DirectoryScreen", () => ({
  DirectoryScreen() {
    throw new RangeError("Confidential budget");
  }
}));

async function renderCrashedApp() {
  const server = new FakeServer();
  const platform = {
    ...createTestPlatform(server),
    crashReporter: createCrashlyticsReporter()
  };
  const app = await renderSignedInApp({ server, platform });
  await openTab("Directory");
  await screen.findByText("Something went wrong");
  return app;
}

beforeEach(() => {
  jest.mocked(recordError).mockClear();
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

test("a render error is reported without its message", async () => {
  await renderCrashedApp();
  const reports = inspect(jest.mocked(recordError).mock.calls, {
    showHidden: true,
    depth: null
  });
  expect(reports).toContain("RangeError");
  expect(reports).not.toContain("Confidential");
});

test("the report carries the user id", async () => {
  const { user } = await renderCrashedApp();
  expect(setUserId).toHaveBeenLastCalledWith(expect.anything(), user.id);
});

test("a retry returns to the signed-in app", async () => {
  await renderCrashedApp();
  await pressButton("Try again");
  expect(await screen.findByRole("tab", { name: "Me" })).toBeOnTheScreen();
});

describe("a cached response that crashes its screen", () => {
  async function openDevices() {
    await openTab("Me");
    await pressButton(/^Signed-in devices/);
  }

  test("is fetched again after a retry", async () => {
    const { server } = await renderSignedInApp();
    server.setRouteHandlers({ listSessions: () => ({ items: null }) });
    await openDevices();
    await screen.findByText("Something went wrong");
    server.setRouteHandlers({ listSessions: () => ({ items: [] }) });
    await pressButton("Try again");
    await openDevices();
    expect(await screen.findByText("Other devices")).toBeOnTheScreen();
  });
});
