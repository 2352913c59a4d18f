export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  regionCode: string;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
}

export interface LocaleService {
  getLocale(): DeviceLocale;
}
