import {
  chatPersonSchema,
  MAX_IDS_PER_URL,
  splitIntoBatches,
  type ChatPerson
} from "@chancery/shared";
import type { ApiClient } from "../api/api-client";
import type { JsonStore } from "../storage/json-store";
import { RecordStore } from "../storage/record-store";
import { SerialTasks } from "./serial-tasks";

const MAX_PERSON_AGE_MS = 10 * 60_000;

/** The names and pictures of everyone whom cached chats refer to, kept for offline use. */
export class ChatPeople {
  readonly records: RecordStore<ChatPerson>;
  private readonly fetchTimesById = new Map<string, number>();
  private readonly pendingIds = new Set<string>();
  private readonly tasks = new SerialTasks();

  constructor(
    private readonly api: ApiClient,
    cacheStore: JsonStore
  ) {
    this.records = new RecordStore(cacheStore, "chat/person/");
  }

  savePeople(people: ChatPerson[]): void {
    for (const { id } of people) this.fetchTimesById.set(id, Date.now());
    this.records.saveRecords(
      Object.fromEntries(people.map(person => [person.id, person]))
    );
  }

  /** Fetches those who are unknown. Never rejects: the next call retries. */
  loadMissingPeople(ids: string[]): Promise<void> {
    return this.loadPeople(ids.filter(id => !this.records.getRecord(id)));
  }

  /** As `loadMissingPeople`, but also fetches those whose record may be out of date. */
  refreshPeople(ids: string[]): Promise<void> {
    const cutoffTime = Date.now() - MAX_PERSON_AGE_MS;
    return this.loadPeople(
      ids.filter(id => (this.fetchTimesById.get(id) ?? -Infinity) < cutoffTime)
    );
  }

  private async loadPeople(ids: string[]): Promise<void> {
    for (const id of ids) this.pendingIds.add(id);
    if (this.pendingIds.size === 0) return;
    await this.tasks
      .runSharedTask("people", () => this.fetchPendingPeople())
      .catch(() => undefined);
  }

  private async fetchPendingPeople(): Promise<void> {
    for (const ids of splitIntoBatches([...this.pendingIds], MAX_IDS_PER_URL)) {
      const { items } = await this.api.call("listUsers", {
        query: { ids, limit: ids.length, includeDisabled: true }
      });
      for (const id of ids) this.pendingIds.delete(id);
      this.savePeople(items.map(user => chatPersonSchema.parse(user)));
    }
  }
}
