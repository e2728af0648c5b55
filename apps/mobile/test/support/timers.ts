import { act } from "@testing-library/react-native";

/** Runs `action`, renders its result, and fires the timers that this starts. */
export async function runAndFlushTimers(action) {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"]
  });
  await act(async () => {
    action();
    await new Promise(setImmediate);
  });
  await act(async () => jest.advanceTimersByTime(1000));
  jest.useRealTimers();
}
