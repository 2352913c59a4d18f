import { weakMapMemoize } from '@reduxjs/toolkit';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';
import type { Language } from '../locales/createI18n';
import type { DeviceLocale } from '../services/LocaleService';
import { getCountryName } from './countryNames';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const DATE_LOCALES = { en: enGB, de };
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

/** Milliseconds since the epoch, an ISO 8601 timestamp with an offset, or a Date. */
type Instant = number | string | Date;

export interface Formatters {
  /** Formats with a date-fns `pattern`, in the app's language and the phone's time zone. */
  formatDatePattern(time: Instant, pattern: string): string;
  /** "9:41" */
  formatTime(time: Instant): string;
  /** "12 Jan", with the year if it is not the current one. */
  formatDate(time: Instant): string;
  /** "12 Jan, 8:14" */
  formatDateTime(time: Instant): string;
  /** "3 min ago" */
  formatAge(ageMs: number): string;
  /** "350 m", "2.0 km" or "40 km"; feet and miles where the phone uses them. */
  formatDistance(meters: number): string;
  formatCountryName(countryCode: string): string;
}

/** Creating a number format takes far longer than using it, and a list formats one number per row. */
const getNumberFormat = weakMapMemoize(
  (language: Language, digitCount: number) =>
    new Intl.NumberFormat(language, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

export function createFormatters(
  t: TFunction,
  language: Language,
  device: DeviceLocale,
): Formatters {
  function formatDatePattern(time: Instant, pattern: string): string {
    return format(time, pattern, { locale: DATE_LOCALES[language] });
  }

  function formatTime(time: Instant): string {
    return formatDatePattern(time, device.uses24HourClock ? 'H:mm' : 'h:mm a');
  }

  function formatDate(time: Instant): string {
    const isCurrentYear =
      new Date(time).getFullYear() === new Date().getFullYear();
    return formatDatePattern(
      time,
      t(isCurrentYear ? 'common.format.day' : 'common.format.date'),
    );
  }

  function formatAge(ageMs: number): string {
    if (ageMs < MINUTE_MS) {
      return t('common.age.now');
    }
    if (ageMs < HOUR_MS) {
      return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
    }
    return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
  }

  function formatLargeUnit(value: number, unit: string): string {
    const numberFormat = getNumberFormat(language, value < 9.95 ? 1 : 0);
    return `${numberFormat.format(value)} ${unit}`;
  }

  function formatDistance(meters: number): string {
    if (device.usesMetricSystem) {
      return meters < 999.5
        ? `${Math.round(meters)} m`
        : formatLargeUnit(meters / 1000, 'km');
    }
    const feet = meters / METERS_PER_FOOT;
    return feet < 999.5
      ? `${Math.round(feet)} ft`
      : formatLargeUnit(meters / METERS_PER_MILE, 'mi');
  }

  return {
    formatDatePattern,
    formatTime,
    formatDate,
    formatDateTime: time => `${formatDate(time)}, ${formatTime(time)}`,
    formatAge,
    formatDistance,
    formatCountryName: countryCode => getCountryName(countryCode, language),
  };
}
