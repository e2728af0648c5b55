import { lazy, Suspense, type ComponentType, type ReactNode } from "react";
import { AppRegistry } from "react-native";
import type { Platform } from "../platform";
import { createNativePlatform } from "./create-native-platform";
import { listenForNotificationTaps } from "./notification-taps";

/** MainActivity.kt and AppDelegate.swift start the component of this name. */
const ROOT_COMPONENT_NAME = "Chancery";

/** Registers `App` with the native adapters, plus whatever the entry point adds in `additions`. */
export function registerApp(
  App: ComponentType<{ platform: Platform }>,
  additions: Pick<Platform, "presetServerUrl" | "createPushService"> = {}
): void {
  const taps = listenForNotificationTaps();
  // Registration is synchronous, but the storage key comes from the keychain asynchronously.
  const LoadedApp = lazy(async () => {
    const platform = { ...(await createNativePlatform(taps)), ...additions };
    return { default: () => <App platform={platform} /> };
  });

  function Root(): ReactNode {
    return (
      <Suspense>
        <LoadedApp />
      </Suspense>
    );
  }

  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
}
