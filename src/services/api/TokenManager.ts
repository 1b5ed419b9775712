import { createRandomId } from '../../utils/randomId';
import type { SecureStorage } from '../platform/types';
import { ApiError, hasErrorCode, hasErrorStatus } from './ApiError';

/** The server's value. A wrong one costs a request, because a refused token is refreshed too. */
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** When accessToken expires, by this device's clock. */
  expiresAt?: number;
  /** The Idempotency-Key of a refresh whose response has not arrived. */
  rotationKey?: string;
}

type SendRequest<Result> = (headers: Record<string, string>) => Promise<Result>;

interface TokenManagerOptions {
  secureStorage: SecureStorage;
  requestTokens(refreshToken: string, idempotencyKey: string): Promise<Tokens>;
  /** Called when the server refuses the refresh token; never after a network error. */
  onRevoked(): void;
}

/** Keeps the session's tokens in memory and in secure storage, and refreshes them. */
export class TokenManager {
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private signOutCount = 0;

  constructor(private readonly options: TokenManagerOptions) {}

  getTokens(): Tokens | null {
    return this.tokens;
  }

  async restore(): Promise<void> {
    const stored = await this.options.secureStorage.read();
    this.tokens = stored ? (JSON.parse(stored) as Tokens) : null;
  }

  async save({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken, expiresAt: Date.now() + ACCESS_TOKEN_LIFETIME_MS };
    await this.options.secureStorage.write(JSON.stringify(this.tokens));
  }

  async clear(): Promise<void> {
    this.tokens = null;
    this.signOutCount += 1;
    await this.options.secureStorage.clear();
  }

  /** Calls send with the Authorization header, and once more after a refresh if the token is refused. */
  async authorize<Result>(send: SendRequest<Result>): Promise<Result> {
    const { signOutCount } = this;
    // Otherwise each request of a cold start would be sent twice.
    if (this.tokens?.expiresAt && this.tokens.expiresAt <= Date.now()) {
      await this.refreshOnce(this.tokens);
      this.assertSameSession(signOutCount);
    }
    const sentTokens = this.tokens;
    try {
      return await this.sendInSession(send);
    } catch (error) {
      if (!sentTokens || !hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      if (this.tokens === sentTokens) {
        await this.refreshOnce(sentTokens);
      }
      // One user's request must not be repeated with the next user's token.
      if (this.signOutCount !== signOutCount) {
        throw error;
      }
      return this.sendInSession(send);
    }
  }

  /** Rejects a response that arrives after sign-out, which its caller would store for the next user. */
  private async sendInSession<Result>(send: SendRequest<Result>): Promise<Result> {
    const { signOutCount } = this;
    const result = await send(this.getHeaders());
    this.assertSameSession(signOutCount);
    return result;
  }

  private assertSameSession(expectedSignOutCount: number): void {
    if (this.signOutCount !== expectedSignOutCount) {
      throw new ApiError(401, 'unauthenticated', 'the user signed out during the request');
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
      // With the same key the server repeats a lost response, also after its grace period or a restart.
      const rotationKey = (expiredTokens.rotationKey ??= createRandomId());
      await this.options.secureStorage.write(JSON.stringify(expiredTokens));
      const tokens = await this.options.requestTokens(expiredTokens.refreshToken, rotationKey);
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
