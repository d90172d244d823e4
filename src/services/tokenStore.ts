export interface TokenStore {
  /** Rejects when the keychain is unavailable, which is not a sign-out. */
  read(): Promise<string | null>;
  write(sessionToken: string): Promise<void>;
  clear(): Promise<void>;
}
