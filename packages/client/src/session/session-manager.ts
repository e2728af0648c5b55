import type { Account } from "@chancery/shared";
import { createStore } from "zustand/vanilla";
import type { ClientOptions, Tokens } from "../adapters";
import { ApiClient } from "../api/api-client";
import { openUserStores, type UserStores } from "../storage/user-stores";
import { PendingSignOuts } from "./pending-sign-outs";
import { CACHED_USER_KEY, UserSession } from "./user-session";

const UNSENT_OWNER_KEY = "ownerId";

export type SessionState =
  | { status: "restoring" }
  | { status: "signedOut"; hasExpired: boolean }
  | {
      status: "signedIn";
      session: UserSession;
      /** True if it was opened from stored tokens, without the password. */
      isRestored: boolean;
    };

/** Signs in and out, and decides what stays on the phone between sessions. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: "restoring" }));
  readonly publicApi: ApiClient;
  private readonly stores: UserStores;
  private readonly pendingSignOuts: PendingSignOuts;

  constructor(private readonly options: ClientOptions) {
    this.publicApi = new ApiClient(options, null);
    this.stores = openUserStores(options.storage);
    this.pendingSignOuts = new PendingSignOuts(options);
  }

  /** Needs no network. */
  async restoreSession(): Promise<void> {
    this.pendingSignOuts.sendSignOuts();
    const tokens = await this.options.tokenStorage.loadTokens();
    // The iOS keychain survives a reinstall, so tokens without a cached user are not a session.
    const user = this.stores.cache.readValue<Account>(CACHED_USER_KEY);
    if (tokens && user) this.startSession(user, tokens, { isRestored: true });
    else this.store.setState({ status: "signedOut", hasExpired: false }, true);
  }

  async signIn(credentials: {
    login: string;
    password: string;
  }): Promise<void> {
    const { user, ...tokens } = await this.publicApi.call("signIn", {
      body: { ...credentials, deviceName: this.options.deviceName }
    });
    this.stopSession();
    if (this.stores.unsent.readValue(UNSENT_OWNER_KEY) !== user.id) {
      await this.deleteUserData();
    }
    this.stores.unsent.writeValue(UNSENT_OWNER_KEY, user.id);
    await this.options.tokenStorage.saveTokens(tokens);
    this.stores.cache.writeValue(CACHED_USER_KEY, user);
    this.startSession(user, tokens, { isRestored: false });
  }

  /** Deletes everything, unsent items included. Offline, the server's session ends at the next connection. */
  async signOut(): Promise<void> {
    const session = this.stopSession();
    if (session) {
      this.pendingSignOuts.addSignOut(session.tokens.getAccessToken());
    }
    await Promise.all([
      this.deleteUserData(),
      this.options.tokenStorage.clearTokens()
    ]);
    this.store.setState({ status: "signedOut", hasExpired: false }, true);
  }

  /** Stops the socket and the send queue and keeps all stored data. */
  stopSession(): UserSession | null {
    const state = this.store.getState();
    if (state.status !== "signedIn") return null;
    state.session.stop();
    return state.session;
  }

  private startSession(
    user: Account,
    tokens: Tokens,
    { isRestored }: { isRestored: boolean }
  ): void {
    const session = new UserSession(this.options, user, tokens, () =>
      this.expireSession()
    );
    session.start();
    this.store.setState({ status: "signedIn", session, isRestored }, true);
  }

  private expireSession(): void {
    this.stopSession();
    this.stores.cache.clear();
    void this.options.tokenStorage.clearTokens();
    this.store.setState({ status: "signedOut", hasExpired: true }, true);
  }

  private async deleteUserData(): Promise<void> {
    this.stores.cache.clear();
    this.stores.unsent.clear();
    await this.options.files.deleteAllFiles();
  }
}
