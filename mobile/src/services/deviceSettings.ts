export interface RegionalSettings {
  /** IANA time zone. */
  timeZone: string;
  /** BCP 47 tag of the device's language and region, such as "de-CH". */
  locale: string;
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: readonly string[];
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface DeviceSettings {
  /** Queries the operating system on each call. */
  getRegionalSettings: () => RegionalSettings;
  /** Calls `listener` when the regional settings may have changed. */
  subscribe: (listener: () => void) => () => void;
  openAppSettings: () => Promise<void>;
}
