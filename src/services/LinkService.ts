export type PhonePlatform = 'ios' | 'android';

export interface LinkService {
  /** Selects the URL formats of the SMS and maps apps. */
  getPlatform(): PhonePlatform;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Calls `listener` with each link that opens this app, including the one that launched it. */
  onIncomingUrl(listener: (url: string) => void): void;
}
