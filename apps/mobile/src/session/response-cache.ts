import type { JsonStore } from "@chancery/client";

export const MAX_CACHED_RESPONSES = 300;

const KEY_PREFIX = "responses/";
const INDEX_KEY = "responseIndex";

/** Persisted query results, by query hash. Past the limit, the least recently fetched one is evicted. */
export class ResponseCache {
  /** From least to most recently fetched. */
  private readonly queryHashes: Set<string>;

  constructor(private readonly store: JsonStore) {
    this.queryHashes = new Set(store.readValue<string[]>(INDEX_KEY));
  }

  readResponse<Data>(queryHash: string): Data | undefined {
    return this.store.readValue<Data>(KEY_PREFIX + queryHash);
  }

  writeResponse(queryHash: string, data: unknown): void {
    const isNew = !this.queryHashes.delete(queryHash);
    this.queryHashes.add(queryHash);
    const [oldestHash] = this.queryHashes;
    if (oldestHash && this.queryHashes.size > MAX_CACHED_RESPONSES) {
      this.deleteResponse(oldestHash);
    }
    try {
      // A refetch only reorders the index, which is not worth a write of its own.
      if (isNew) this.store.writeValue(INDEX_KEY, [...this.queryHashes]);
      this.store.writeValue(KEY_PREFIX + queryHash, data);
    } catch {
      // Full storage must not fail the query, and must not keep an older response either.
      this.deleteResponse(queryHash);
    }
  }

  deleteAllResponses(): void {
    for (const queryHash of this.queryHashes) this.deleteResponse(queryHash);
  }

  deleteResponse(queryHash: string): void {
    this.queryHashes.delete(queryHash);
    this.store.deleteValue(KEY_PREFIX + queryHash);
  }
}
