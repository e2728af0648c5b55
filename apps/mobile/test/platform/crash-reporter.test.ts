import { inspect } from "node:util";
import {
  getCrashlytics,
  recordError,
  setUserId
} from "@react-native-firebase/crashlytics";
import { loadCrashReporter } from "../../src/platform/native/crash-reporter";
import { createCrashlyticsReporter } from "../../src/platform/native/crashlytics";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
  setUserId: jest.fn()
}));

function getReport(error: unknown) {
  createCrashlyticsReporter().reportError(error);
  return inspect(jest.mocked(recordError).mock.lastCall[1], {
    showHidden: true
  });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["message", new Error("secret")],
  ["message that looks like a frame", new Error("a\n    at secret (a.js:1:1)")],
  ["cause", new Error("", { cause: new Error("secret") })],
  [
    "name and fields",
    Object.assign(new Error(), { name: "secret", body: "secret" })
  ],
  ["thrown string", "secret"]
])("a report omits the content of a %s", (_description, error) => {
  expect(getReport(error)).not.toContain("secret");
});

test("a report keeps the error's type and stack frames", () => {
  function createSecretError() {
    return new RangeError("secret");
  }
  expect(getReport(createSecretError())).toMatch(
    /RangeError.*\n\s+at createSecretError/
  );
});

test("an uncaught error is redacted before Crashlytics' own handler sees it", () => {
  const libraryHandler = jest.fn();
  ErrorUtils.setGlobalHandler(libraryHandler);
  createCrashlyticsReporter();
  ErrorUtils.getGlobalHandler()(new TypeError("secret"), true);
  expect(libraryHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: "TypeError" }),
    true
  );
});

test("signing out clears the user id", () => {
  createCrashlyticsReporter().setUserId(null);
  expect(setUserId).toHaveBeenCalledWith(expect.anything(), "");
});

test("a build without Firebase never starts Crashlytics", async () => {
  (await loadCrashReporter()).reportError(new Error());
  expect(getCrashlytics).not.toHaveBeenCalled();
});
