export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The identity token's `nonce` claim is the SHA-256 digest of this value, in hexadecimal. */
  nonce: string;
}

export interface AppleIdentity {
  /** Apple's stable id of the user. */
  subject: string;
  verifiedEmail: string | null;
  refreshToken: string;
}

/** Both methods reject with `apple_unavailable` when Apple gives no valid answer. */
export interface AppleProvider {
  /** Returns null when the credential is not valid for this app. */
  verifyCredential(credential: AppleCredential): Promise<AppleIdentity | null>;
  revokeToken(refreshToken: string): Promise<void>;
}
