import {
  getCountry,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { LocaleService } from '../LocaleService';

export const nativeLocale: LocaleService = {
  getLocale: () => ({
    languageCodes: getLocales().map(locale => locale.languageCode),
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
    usesMetricSystem: usesMetricSystem(),
  }),
};
