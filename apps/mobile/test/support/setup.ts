import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
);

configure({ asyncUtilTimeout: 15_000 });

// React Query's garbage collection timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer)
});

const IGNORED_LOG_PATTERNS = [
  // @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks.
  /dependencies should only be used on/i,
  // The test renderer has no native view tags for @gorhom/bottom-sheet to find.
  /scrollable node handle/,
  // The tests run the whole app, whose socket and queries update it between a test's steps.
  /not wrapped in act\(/
];

for (const level of ["warn", "error"] as const) {
  const writeLog = console[level];
  console[level] = (...parts) => {
    if (!IGNORED_LOG_PATTERNS.some(pattern => pattern.test(String(parts[0])))) {
      writeLog(...parts);
    }
  };
}
