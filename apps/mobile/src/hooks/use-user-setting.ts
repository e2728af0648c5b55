import { useCallback } from "react";
import { useStore } from "zustand";
import { useSessionContext } from "../session/SessionProvider";
import type { UserSettings } from "../session/user-settings";

/** Like `useState`, for one of the user's settings on this phone. */
export function useUserSetting<Key extends keyof UserSettings>(
  key: Key
): [UserSettings[Key], (value: UserSettings[Key]) => void] {
  const { settingsStore } = useSessionContext();
  return [
    useStore(settingsStore, settings => settings[key]),
    useCallback(
      value => settingsStore.setState({ [key]: value }),
      [settingsStore, key]
    )
  ];
}
