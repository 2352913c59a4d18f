import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import type { Client } from 'pg';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time';
import type { PhoneDriver } from './PhoneDriver';

/** Newest first: a drive from the airport to the centre of Nairobi, and a stop there. */
const ROUTE = [
  [-1.2864, 36.8172],
  [-1.2865, 36.8173],
  [-1.2864, 36.8171],
  [-1.3032, 36.8262],
  [-1.3205, 36.8421],
  [-1.3301, 36.8712],
  [-1.3412, 36.9024],
  [-1.3326, 36.9251],
];

export function getTrackingSwitch(phone: PhoneDriver) {
  return phone.page.getByRole('switch', { name: phone.t('tracking.title') });
}

export async function startSharing(phone: PhoneDriver) {
  await getTrackingSwitch(phone).click();
  await phone.getButton(phone.t('tracking.consent.confirm')).click();
}

export async function openSettings(phone: PhoneDriver) {
  await phone.getButton(phone.t('home.settings')).click();
}

export async function pressRow(phone: PhoneDriver, title: string) {
  await phone.getButton(new RegExp(`^${title}`)).click();
}

/** Stores ROUTE, ending at noon, on each day that is `dayOffsets` days before today. */
export async function uploadHistory(
  travellerApi: AxiosInstance,
  dayOffsets: number[],
) {
  const points = dayOffsets.flatMap(dayOffset =>
    ROUTE.map(([lat, lng], index) => ({
      id: randomUUID(),
      lat,
      lng,
      accuracyM: 12,
      reason: 'tracking',
      countryCode: 'KE',
      recordedAt: new Date(
        new Date().setHours(12, 0) -
          dayOffset * DAY_MS -
          index * 15 * MINUTE_MS,
      ),
    })),
  );
  await travellerApi.patch('/me', { trackingEnabled: true });
  await travellerApi.post('/locations', { points });
}

export async function listStoredPoints(database: Client, userId: string) {
  const { rows } = await database.query(
    'SELECT reason, country_code FROM location_points WHERE user_id = $1',
    [userId],
  );
  return rows;
}
