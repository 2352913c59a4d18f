export interface OngoingNotice {
  title: string;
  body: string;
}

export interface BackgroundService {
  /**
   * Keeps JavaScript timers running while the app is in the background, for as long as the
   * platform allows. Android shows `notice` meanwhile. Returns the function that ends it.
   */
  keepRunning(notice: OngoingNotice): () => void;
  /** Registers the work to do when the platform wakes the app for a background refresh. */
  onWake(task: () => Promise<void>): void;
}
