export interface AppleCredential {
  identityToken: string;
  /** The raw nonce. The token's `nonce` claim is its SHA-256 digest in hexadecimal. */
  nonce: string;
}

export interface AppleSignIn {
  isAvailable: boolean;
  /** Resolves to `null` when the user cancels, and rejects on any other failure. */
  signIn(): Promise<AppleCredential | null>;
}
