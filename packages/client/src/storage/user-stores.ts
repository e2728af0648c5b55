import type { KeyValueStorage } from "../adapters";
import { JsonStore } from "./json-store";

export interface UserStores {
  /** Copies of server data. Cleared whenever the session ends. */
  cache: JsonStore;
  /** Data that exists only on this phone: the send queue, drafts and settings. It survives an expired session. */
  unsent: JsonStore;
}

// The prefixes are a stored format. A change to the shape of `unsent` values needs a migration.
export function openUserStores(storage: KeyValueStorage): UserStores {
  return {
    cache: new JsonStore(storage, "v1/cache/"),
    unsent: new JsonStore(storage, "v1/unsent/")
  };
}
