export interface AppConfig {
  /** Base URL of the Havenline server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}
