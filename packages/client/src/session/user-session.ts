import type { Account } from "@chancery/shared";
import { v4 as createId } from "uuid";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ClientOptions, Tokens } from "../adapters";
import { ApiClient, type AccessTokenProvider } from "../api/api-client";
import { ChatClient } from "../chat/chat-client";
import { DriveUploads } from "../drive/drive-uploads";
import { DraftUploads } from "../files/draft-uploads";
import { FileCache } from "../files/file-cache";
import { RealtimeConnection } from "../realtime/realtime-connection";
import { SendQueue } from "../send-queue/send-queue";
import { registerRequestSender } from "../send-queue/queued-requests";
import { openUserStores, type UserStores } from "../storage/user-stores";
import { TokenManager } from "./token-manager";

export const CACHED_USER_KEY = "user";

/**
 * Everything that belongs to one signed-in user. A sign-in creates a new instance,
 * so no state in memory can carry over from one user to the next.
 */
export class UserSession {
  /** Differs between two sessions of the same user. */
  readonly instanceId = createId();
  readonly userId: string;
  readonly userStore: StoreApi<Account>;
  readonly stores: UserStores;
  readonly tokens: AccessTokenProvider;
  readonly api: ApiClient;
  readonly realtime: RealtimeConnection;
  readonly fileCache: FileCache;
  readonly uploads: DraftUploads;
  readonly sendQueue: SendQueue;
  readonly driveUploads: DriveUploads;
  readonly chat: ChatClient;
  private isStopped = false;

  constructor(
    options: ClientOptions,
    user: Account,
    tokens: Tokens,
    onExpired: () => void
  ) {
    const tokenManager = new TokenManager(tokens, {
      publicApi: new ApiClient(options, null),
      saveTokens: async newTokens => {
        if (!this.isStopped) await options.tokenStorage.saveTokens(newTokens);
      },
      onExpired: () => {
        if (!this.isStopped) onExpired();
      }
    });
    this.userId = user.id;
    this.userStore = createStore(() => user);
    this.stores = openUserStores(options.storage);
    this.tokens = tokenManager;
    this.api = new ApiClient(options, tokenManager);
    this.realtime = new RealtimeConnection(options, tokenManager);
    this.fileCache = new FileCache(this.api, options.files);
    this.uploads = new DraftUploads(this.api, this.stores.cache);
    this.sendQueue = new SendQueue({
      ...options,
      api: this.api,
      unsentStore: this.stores.unsent,
      draftUploads: this.uploads
    });
    registerRequestSender(this.sendQueue, this.api);
    this.driveUploads = new DriveUploads(
      this.api,
      options.files,
      this.sendQueue
    );
    this.chat = new ChatClient({
      userId: user.id,
      api: this.api,
      realtime: this.realtime,
      sendQueue: this.sendQueue,
      stores: this.stores,
      fileCache: this.fileCache
    });
  }

  start(): void {
    this.realtime.events.subscribe("session.ready", () => {
      this.sendQueue.skipBackoff();
      void this.reloadUser();
    });
    this.realtime.events.subscribe("topic.change", ({ topic }) => {
      if (topic === "accounts") void this.reloadUser();
    });
    this.chat.start();
    this.realtime.start();
    this.sendQueue.start();
  }

  stop(): void {
    this.isStopped = true;
    this.sendQueue.stop();
    this.uploads.cancelUploads();
    this.fileCache.cancelDownloads();
    this.realtime.stop();
    this.stores.cache.close();
    this.stores.unsent.close();
  }

  /** On failure the cached user stays current until the next reconnect. */
  private async reloadUser(): Promise<void> {
    const user = await this.api.call("getAccount").catch(() => null);
    if (!user) return;
    this.userStore.setState(user);
    this.stores.cache.writeValue(CACHED_USER_KEY, user);
  }
}
