import type { UserRead } from '../api/generatedApi';

const PROFILE_FIELDS = [
  'name',
  'homeCountry',
  'mobile',
  'emergencyContactName',
  'emergencyContactPhone',
] as const;

type ProfileField = (typeof PROFILE_FIELDS)[number];

/** What the traveller enters about themselves. A missing value is an empty string. */
export type ProfileValues = Record<ProfileField, string>;

export function getProfileValues(user: UserRead | null): ProfileValues {
  return Object.fromEntries(
    PROFILE_FIELDS.map(field => [field, user?.[field] ?? '']),
  ) as ProfileValues;
}

export function isProfileComplete(user: UserRead): boolean {
  return PROFILE_FIELDS.every(field => user[field]);
}
