import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = "active";
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
});

/** Reports each of `states` in turn, as the operating system would. */
export async function setAppState(...states: AppStateStatus[]) {
  for (const state of states) {
    await act(async () => {
      AppState.currentState = state;
      for (const listener of [...listeners]) listener(state);
    });
  }
}
