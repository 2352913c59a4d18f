import type { TokenStorage } from '../services/TokenStorage';

/** The bearer token, cached in memory in front of the keychain. It never enters the store. */
export class SessionToken {
  /** Changes at each sign-in and sign-out, so that a late response can be recognised. */
  generation = 0;
  private cachedToken: string | null | undefined;
  private readonly storage: TokenStorage;

  constructor(storage: TokenStorage) {
    this.storage = storage;
  }

  /** Rejects while the keychain is locked; the next call reads it again. */
  async readToken(): Promise<string | null> {
    if (this.cachedToken === undefined) {
      const storedToken = await this.storage.readToken();
      // A sign-in or sign-out during the read takes precedence.
      if (this.cachedToken === undefined) {
        this.cachedToken = storedToken;
      }
    }
    return this.cachedToken;
  }

  /** Replaces the token of the current session. */
  async renewToken(token: string): Promise<void> {
    this.cachedToken = token;
    // After a failed write the session works from memory, and the next renewal writes again.
    await this.storage.writeToken(token).catch(() => undefined);
  }

  async beginSession(token: string): Promise<void> {
    this.generation += 1;
    await this.renewToken(token);
  }

  async endSession(): Promise<void> {
    this.generation += 1;
    this.cachedToken = null;
    // After a failed delete, the next start without a session deletes it.
    await this.storage.deleteToken().catch(() => undefined);
  }
}
