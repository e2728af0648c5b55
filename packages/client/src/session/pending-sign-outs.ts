import { ApiError, SESSION_IDLE_TIMEOUT_DAYS } from "@chancery/shared";
import { v4 as createId } from "uuid";
import type { ClientOptions } from "../adapters";
import { ApiClient } from "../api/api-client";
import { isTransientError } from "../api/errors";
import { JsonStore } from "../storage/json-store";

const MAX_AGE_MS = SESSION_IDLE_TIMEOUT_DAYS * 24 * 60 * 60 * 1000;

/** A stored format. Once `accessToken` has expired, it can only end its session. */
interface PendingSignOut {
  /** The user may change servers before the request succeeds. */
  serverUrl: string;
  accessToken: string;
  /** Epoch milliseconds. */
  signedOutAt: number;
}

/** Sign-outs that the server has not confirmed yet. */
export class PendingSignOuts {
  private readonly store: JsonStore;

  constructor(private readonly options: ClientOptions) {
    this.store = new JsonStore(options.storage, "v1/signOuts/");
    options.network.subscribe(() => this.sendSignOuts());
  }

  addSignOut(accessToken: string): void {
    this.store.writeValue(createId(), {
      serverUrl: this.options.serverUrl,
      accessToken,
      signedOutAt: Date.now()
    } satisfies PendingSignOut);
    this.sendSignOuts();
  }

  sendSignOuts(): void {
    if (!this.options.network.isOnline()) return;
    for (const key of this.store.listKeys()) void this.sendSignOut(key);
  }

  private async sendSignOut(key: string): Promise<void> {
    const signOut = this.store.readValue<PendingSignOut>(key);
    if (!signOut) return;
    const { serverUrl, accessToken, signedOutAt } = signOut;
    const api = new ApiClient({ ...this.options, serverUrl }, null);
    try {
      await api.call("signOutWithToken", { body: { accessToken } });
    } catch (error) {
      const canRetry = error instanceof ApiError && isTransientError(error);
      if (canRetry && Date.now() - signedOutAt < MAX_AGE_MS) return;
    }
    this.store.deleteValue(key);
  }
}
