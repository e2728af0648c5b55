import { ApiError } from "@chancery/shared";
import type { Tokens } from "../adapters";
import type { AccessTokenProvider, ApiClient } from "../api/api-client";
import { isUnauthorizedError } from "../api/errors";

interface TokenManagerOptions {
  publicApi: ApiClient;
  saveTokens: (tokens: Tokens) => Promise<void>;
  onExpired: () => void;
}

/** Holds one session's tokens. Concurrent requests share a single refresh. */
export class TokenManager implements AccessTokenProvider {
  private pendingRefresh: Promise<string> | null = null;
  private isExpired = false;

  constructor(
    private tokens: Tokens,
    private readonly options: TokenManagerOptions
  ) {}

  getAccessToken(): string {
    return this.tokens.accessToken;
  }

  async refreshAccessToken(rejectedToken: string): Promise<string> {
    if (this.isExpired) {
      throw new ApiError(401, "unauthorized", "The session has expired");
    }
    if (rejectedToken !== this.tokens.accessToken) {
      return this.tokens.accessToken;
    }
    this.pendingRefresh ??= this.requestTokens().finally(
      () => (this.pendingRefresh = null)
    );
    return this.pendingRefresh;
  }

  private async requestTokens(): Promise<string> {
    try {
      const { accessToken, refreshToken } = await this.options.publicApi.call(
        "refreshSession",
        { body: { refreshToken: this.tokens.refreshToken } }
      );
      this.tokens = { accessToken, refreshToken };
      await this.options.saveTokens(this.tokens);
      return accessToken;
    } catch (error) {
      this.isExpired = isUnauthorizedError(error);
      if (this.isExpired) this.options.onExpired();
      throw error;
    }
  }
}
