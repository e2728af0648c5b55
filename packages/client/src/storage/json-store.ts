import type { KeyValueStorage } from "../adapters";

/** JSON values under one key prefix. */
export class JsonStore {
  isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string
  ) {}

  readValue<Value>(key: string): Value | undefined {
    const json = this.isClosed
      ? undefined
      : this.storage.getString(this.prefix + key);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  writeValue(key: string, value: unknown): void {
    if (!this.isClosed) {
      this.storage.set(this.prefix + key, JSON.stringify(value));
    }
  }

  deleteValue(key: string): void {
    if (!this.isClosed) this.storage.remove(this.prefix + key);
  }

  listKeys(keyPrefix = ""): string[] {
    return this.storage
      .getAllKeys()
      .filter(key => key.startsWith(this.prefix + keyPrefix))
      .map(key => key.slice(this.prefix.length));
  }

  clear(): void {
    for (const key of this.listKeys()) this.deleteValue(key);
  }

  /** Ignores later calls, so that a response that arrives after sign-out leaves nothing on the phone. */
  close(): void {
    this.isClosed = true;
  }
}
