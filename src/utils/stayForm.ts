import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';
import type { StayRead, StayWrite } from '../api/generatedApi';
import { findCity } from './citySearch';

export const MAX_STAY_TEXT_LENGTH = 200;

export type StayFormValues = Required<Omit<StayWrite, 'lat' | 'lng'>>;

export function createStaySchema(t: TFunction): ObjectSchema<StayFormValues> {
  return object({
    countryCode: string().required(t('stays.validation.country')),
    city: string().trim().required(t('stays.validation.city')),
    accommodation: string().trim().defined(),
    startDate: string().required(t('stays.validation.startDate')),
    endDate: string()
      .required(t('stays.validation.endDate'))
      .test(
        'date-order',
        t('stays.validation.dateOrder'),
        (endDate, { parent }) => !endDate || endDate >= parent.startDate,
      ),
  });
}

/** An edit that keeps the city keeps its coordinates, which may be more precise than the city list's. */
export function buildStayWrite(
  values: StayFormValues,
  previous: StayRead | undefined,
): StayWrite {
  const isSameCity =
    previous?.countryCode === values.countryCode &&
    previous.city === values.city;
  const position =
    isSameCity && previous.lat !== null
      ? previous
      : findCity(values.countryCode, values.city);
  return { ...values, lat: position?.lat ?? null, lng: position?.lng ?? null };
}
