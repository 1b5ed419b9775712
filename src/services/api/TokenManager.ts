import type { SecureStorage } from '../platform/types';
import { hasErrorCode, hasErrorStatus } from './ApiError';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface TokenManagerOptions {
  secureStorage: SecureStorage;
  requestTokens(refreshToken: string): Promise<Tokens>;
  /** Called when the server refuses the refresh token; never after a network error. */
  onRevoked(): void;
}

/** Keeps the session's tokens in memory and in secure storage, and refreshes them. */
export class TokenManager {
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: TokenManagerOptions) {}

  getTokens(): Tokens | null {
    return this.tokens;
  }

  async restore(): Promise<void> {
    const stored = await this.options.secureStorage.read();
    this.tokens = stored ? (JSON.parse(stored) as Tokens) : null;
  }

  async save({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.options.secureStorage.write(JSON.stringify(this.tokens));
  }

  async clear(): Promise<void> {
    this.tokens = null;
    await this.options.secureStorage.clear();
  }

  /** Calls send with the Authorization header, and once more after a refresh if the token is refused. */
  async authorize<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const sentTokens = this.tokens;
    try {
      return await send(this.getHeaders());
    } catch (error) {
      if (!sentTokens || !hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      if (this.tokens === sentTokens) {
        await this.refreshOnce(sentTokens);
      }
      return send(this.getHeaders());
    }
  }

  private getHeaders(): Record<string, string> {
    return this.tokens ? { Authorization: `Bearer ${this.tokens.accessToken}` } : {};
  }

  /** Concurrent callers share one refresh request. */
  private refreshOnce(expiredTokens: Tokens): Promise<void> {
    this.pendingRefresh ??= this.refresh(expiredTokens).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refresh(expiredTokens: Tokens): Promise<void> {
    // The user may sign out while the request runs; its outcome then concerns no session.
    const isSameSession = (): boolean => this.tokens === expiredTokens;
    try {
      const tokens = await this.options.requestTokens(expiredTokens.refreshToken);
      if (isSameSession()) {
        await this.save(tokens);
      }
    } catch (error) {
      if (hasErrorStatus(error, 401) && isSameSession()) {
        this.options.onRevoked();
      }
      throw error;
    }
  }
}
