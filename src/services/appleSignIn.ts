export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The identity token's `nonce` claim is its SHA-256 digest in hexadecimal. */
  nonce: string;
  /** Apple supplies the name only at the first sign-in. */
  fullName: string | null;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Returns null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}
