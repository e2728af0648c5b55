import { createStore, type StoreApi } from "zustand/vanilla";
import type { JsonStore } from "../storage/json-store";
import type { QueueItem } from "./queue-item";

const KEY_PREFIX = "queue/";

export interface QueueState {
  /** In `sequence` order. */
  items: QueueItem[];
  /** From 0 to 1, by file id, for uploads in progress. */
  uploadProgress: Record<string, number>;
}

function sortBySequence(items: QueueItem[]): QueueItem[] {
  return items.sort((first, second) => first.sequence - second.sequence);
}

/** The queue's observable state. Each change reaches storage before it reaches the screen. */
export class QueueStore {
  readonly store: StoreApi<QueueState>;

  constructor(private readonly unsentStore: JsonStore) {
    const items = unsentStore
      .listKeys(KEY_PREFIX)
      .flatMap(key => unsentStore.readValue<QueueItem>(key) ?? []);
    this.store = createStore(() => ({
      items: sortBySequence(items),
      uploadProgress: {}
    }));
  }

  get items(): QueueItem[] {
    return this.store.getState().items;
  }

  findItem(id: string): QueueItem | undefined {
    return this.items.find(item => item.id === id);
  }

  saveItem(item: QueueItem): void {
    this.unsentStore.writeValue(KEY_PREFIX + item.id, item);
    this.store.setState({
      items: sortBySequence([
        ...this.items.filter(({ id }) => id !== item.id),
        item
      ])
    });
  }

  deleteItem(id: string): void {
    this.unsentStore.deleteValue(KEY_PREFIX + id);
    this.store.setState({ items: this.items.filter(item => item.id !== id) });
  }

  setUploadProgress(fileId: string, progress: number | null): void {
    const { [fileId]: _previous, ...otherUploads } =
      this.store.getState().uploadProgress;
    this.store.setState({
      uploadProgress:
        progress === null
          ? otherUploads
          : { ...otherUploads, [fileId]: progress }
    });
  }
}
