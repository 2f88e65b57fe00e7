import type { SQLiteDatabase } from 'expo-sqlite';
import type { AppLifecycle } from './appLifecycle';
import type { BackgroundTask } from './backgroundTask';
import type { CreateBilling } from './billing';
import type { Connectivity } from './connectivity';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceSettings } from './deviceSettings';
import type { FileSystem } from './fileSystem';
import type { GoogleSignIn } from './googleSignIn';
import type { HttpTransport } from './httpTransport';
import type { LocalAuthentication } from './localAuthentication';
import type { Notifications } from './notifications';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStore } from './secureStore';

/** Everything that the app needs from the platform. An entry point passes it to `registerApp`. */
export interface Services {
  appLifecycle: AppLifecycle;
  appVersion: string;
  backgroundTask: BackgroundTask;
  connectivity: Connectivity;
  createBilling: CreateBilling;
  /** Returns a random UUID. */
  createId: () => string;
  dateTimePicker: DateTimePicker;
  deviceSettings: DeviceSettings;
  fileSystem: FileSystem;
  googleSignIn: GoogleSignIn;
  httpTransport: HttpTransport;
  localAuthentication: LocalAuthentication;
  notifications: Notifications;
  openSqliteClient: () => Promise<SQLiteDatabase>;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
}
