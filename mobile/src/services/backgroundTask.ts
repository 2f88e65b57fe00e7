export interface BackgroundTask {
  /**
   * Asks the system to run `task` periodically while the app is closed and the device is online.
   * Call it once, from the entry point. The system may delay or omit any run.
   */
  register: (task: () => Promise<void>) => Promise<void>;
}
