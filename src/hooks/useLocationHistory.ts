import type { SerializedError } from '@reduxjs/toolkit';
import type { ApiError } from '../api/apiError';
import type {
  HistoryDay,
  LocationAccessRead,
  LocationPointRead,
  LocationSummary,
} from '../api/generatedApi';
import { locationApi } from '../api/locationApi';

/** The history is read from the server each time, so that the phone holds no copy of it. */
interface HistoryQuery<Data> {
  currentData?: Data;
  error?: ApiError | SerializedError;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): Promise<unknown>;
}

export function useLocationSummary(): HistoryQuery<LocationSummary> {
  return locationApi.endpoints.getLocationSummary.useQuery({
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
  });
}

export function useDayLocations(
  day: HistoryDay,
): HistoryQuery<LocationPointRead[]> {
  return locationApi.endpoints.listAllLocations.useQuery({
    since: day.startsAt,
    before: day.endsAt,
  });
}

export function useLocationAccesses(): HistoryQuery<LocationAccessRead[]> {
  return locationApi.endpoints.listAllLocationAccesses.useQuery();
}
