import type { ApiClient } from "../api/api-client";
import type { FileCache } from "../files/file-cache";
import type { RealtimeConnection } from "../realtime/realtime-connection";
import type { SendQueue } from "../send-queue/send-queue";
import type { UserStores } from "../storage/user-stores";
import { ChatFetcher } from "./chat-fetcher";
import { ChatPeople } from "./chat-people";
import { ChatReplica } from "./chat-replica";
import { ChatSync } from "./chat-sync";

/** What chat needs from the user's session. */
export interface ChatOptions {
  userId: string;
  api: ApiClient;
  realtime: RealtimeConnection;
  sendQueue: SendQueue;
  stores: UserStores;
  fileCache: FileCache;
}

export interface ChatServices extends ChatOptions {
  replica: ChatReplica;
  people: ChatPeople;
  fetcher: ChatFetcher;
  sync: ChatSync;
}

export function createChatServices(options: ChatOptions): ChatServices {
  const replica = new ChatReplica(options.stores.cache);
  const people = new ChatPeople(options.api, options.stores.cache);
  const fetcher = new ChatFetcher(options.api, options.stores, replica, people);
  const services = { ...options, replica, people, fetcher };
  return { ...services, sync: new ChatSync(services) };
}
