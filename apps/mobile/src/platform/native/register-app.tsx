import type { KeyValueStorage } from "@chancery/client";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { AppRegistry } from "react-native";
import { createStore, useStore } from "zustand";
import type { AppProps, Platform } from "../platform";
import { createNativePlatform } from "./create-native-platform";
import { listenForNotificationTaps } from "./notification-taps";
import { openEncryptedStorage } from "./secure-storage";

/** MainActivity.kt and SceneDelegate.swift start the component of this name. */
const ROOT_COMPONENT_NAME = "Chancery";

/** The retry screen reads its theme and language from storage, and gets the defaults from this. */
const EMPTY_STORAGE: KeyValueStorage = {
  getString: () => undefined,
  getAllKeys: () => [],
  set: () => undefined,
  remove: () => undefined
};

/** Registers `App` with the native adapters, plus whatever the entry point adds in `additions`. */
export function registerApp(
  App: ComponentType<AppProps>,
  additions: Pick<Platform, "presetServerUrl" | "createPushService"> = {}
): void {
  const taps = listenForNotificationTaps();
  // Registration is synchronous, but the storage key comes from the keychain asynchronously.
  const propsStore = createStore<AppProps | null>(() => null);
  let launch: Promise<void> | undefined;

  async function openStorage(
    adapters: Omit<Platform, "storage">
  ): Promise<void> {
    const storage = await openEncryptedStorage().catch(error =>
      adapters.crashReporter.reportError(error)
    );
    propsStore.setState({
      platform: {
        ...adapters,
        ...additions,
        storage: storage ?? EMPTY_STORAGE
      },
      onRetryLaunch: storage ? undefined : () => openStorage(adapters)
    });
  }

  function Root(): ReactNode {
    const props = useStore(propsStore);
    // Android mounts the root again whenever it recreates the activity.
    useEffect(() => {
      launch ??= createNativePlatform(taps).then(openStorage);
    }, []);
    return props && <App {...props} />;
  }

  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
}
