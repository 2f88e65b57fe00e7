import type { DeviceStandIns } from '../standIns/deviceStandIns';

declare global {
  interface Window {
    /** Controls the preview from a browser test or the console. */
    halflight: DeviceStandIns & {
      setStorageFull: (isFull: boolean) => void;
      navigate: (path: string) => void;
    };
  }
}
