import {
  createId,
  type KeyValueStorage,
  type Tokens,
  type TokenStorage
} from "@chancery/client";

const TAB_ID_KEY = "tabId";
const TOKENS_KEY = "tokens";
const APP_KEY_PREFIX = "app:";

/** Holds the lock until the page unloads. Resolves false if another tab holds it. */
function acquireTabLock(tabId: string): Promise<boolean> {
  return new Promise(resolve => {
    void navigator.locks.request(tabId, { ifAvailable: true }, lock => {
      resolve(lock !== null);
      return new Promise(() => undefined);
    });
  });
}

/** Each tab is one phone. A duplicated tab inherits its original's sessionStorage, so it starts empty instead. */
export async function claimTabId(): Promise<string> {
  const tabId = sessionStorage.getItem(TAB_ID_KEY) ?? createId();
  if (await acquireTabLock(tabId)) {
    sessionStorage.setItem(TAB_ID_KEY, tabId);
    return tabId;
  }
  sessionStorage.clear();
  return claimTabId();
}

export const storage: KeyValueStorage = {
  getString: key => sessionStorage.getItem(APP_KEY_PREFIX + key) ?? undefined,
  set: (key, value) => sessionStorage.setItem(APP_KEY_PREFIX + key, value),
  remove: key => sessionStorage.removeItem(APP_KEY_PREFIX + key),
  getAllKeys: () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(APP_KEY_PREFIX))
      .map(key => key.slice(APP_KEY_PREFIX.length))
};

export const tokenStorage: TokenStorage = {
  loadTokens: () =>
    Promise.resolve(
      JSON.parse(sessionStorage.getItem(TOKENS_KEY) ?? "null") as Tokens | null
    ),
  saveTokens: tokens =>
    Promise.resolve(sessionStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))),
  clearTokens: () => Promise.resolve(sessionStorage.removeItem(TOKENS_KEY))
};
