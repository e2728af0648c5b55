import { Platform } from "react-native";

let openCount = 0;

/** Wraps a call that opens a picker, the camera or a permission dialog, and waits for its result. */
export async function trackSystemActivity<Result>(
  openActivity: () => Promise<Result>
): Promise<Result> {
  openCount += 1;
  try {
    return await openActivity();
  } finally {
    openCount -= 1;
  }
}

/** iOS presents these inside the app, so its "background" always means that the user has left. */
export function hasOpenSystemActivity(): boolean {
  return Platform.OS === "android" && openCount > 0;
}
