import type { JsonStore } from "@chancery/client";
import type { NotificationCategory } from "@chancery/shared";
import type { StoreApi } from "zustand";
import { createPersistentStore } from "../preferences/persistent-store";

/** A stored format: one user's settings on this phone. They survive an expired session, but not sign-out. */
export interface UserSettings {
  disabledNotificationCategories: NotificationCategory[];
  isNotificationPreviewEnabled: boolean;
  hasRequestedNotificationPermission: boolean;
  isLockEnabled: boolean;
  hasOfferedLock: boolean;
  recentSearches: string[];
}

const DEFAULT_SETTINGS: UserSettings = {
  disabledNotificationCategories: [],
  isNotificationPreviewEnabled: true,
  hasRequestedNotificationPermission: false,
  isLockEnabled: false,
  hasOfferedLock: false,
  recentSearches: []
};

export function createUserSettingsStore(
  unsentStore: JsonStore
): StoreApi<UserSettings> {
  return createPersistentStore(unsentStore, "settings", DEFAULT_SETTINGS);
}
