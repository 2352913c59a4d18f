export interface TokenStorage {
  /** Rejects while the keychain is locked, which does not mean that there is no token. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
