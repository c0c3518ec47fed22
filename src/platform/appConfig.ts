export interface AppConfig {
  /** The server's base address, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
}
