export interface Connectivity {
  /** False only when the device is known to have no network. */
  isOnline: () => boolean;
  subscribe: (listener: () => void) => () => void;
}
