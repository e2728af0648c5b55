import { createStore, type StoreApi } from "zustand/vanilla";
import type { JsonStore } from "./json-store";

export type RecordsById<Value> = Record<string, Value>;

/** Observable records with one storage key each. A change replaces only its own record's identity. */
export class RecordStore<Value> {
  readonly store: StoreApi<RecordsById<Value>>;

  constructor(
    private readonly jsonStore: JsonStore,
    private readonly keyPrefix: string
  ) {
    const records: RecordsById<Value> = {};
    for (const key of jsonStore.listKeys(keyPrefix)) {
      records[key.slice(keyPrefix.length)] = jsonStore.readValue(key) as Value;
    }
    this.store = createStore(() => records);
  }

  getRecord(id: string): Value | undefined {
    return this.store.getState()[id];
  }

  listRecords(): Value[] {
    return Object.values(this.store.getState());
  }

  /** Skips the records that equal their current value. */
  saveRecords(records: RecordsById<Value>): void {
    const changedEntries = Object.entries(records).filter(
      ([id, record]) =>
        JSON.stringify(record) !== JSON.stringify(this.getRecord(id))
    );
    if (changedEntries.length === 0) return;
    for (const [id, record] of changedEntries) {
      this.jsonStore.writeValue(this.keyPrefix + id, record);
    }
    this.store.setState(Object.fromEntries(changedEntries));
  }

  deleteRecord(id: string): void {
    const { [id]: deletedRecord, ...otherRecords } = this.store.getState();
    if (deletedRecord === undefined) return;
    this.jsonStore.deleteValue(this.keyPrefix + id);
    this.store.setState(otherRecords, true);
  }
}
