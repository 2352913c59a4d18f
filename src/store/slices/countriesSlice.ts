import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EndpointResponse } from '../../api/callApi';
import type { CountrySummary, RiskRead } from '../../api/generatedApi';
import { contentLoaded } from './contentSlice';
import { accountErased, sessionStarted } from './sessionSlice';

interface CountriesState {
  summaries: Record<string, CountrySummary>;
  etag?: string;
  /** When the server last sent or confirmed `summaries`, in milliseconds since the epoch. */
  fetchedAt?: number;
  hasRefreshFailed?: boolean;
  /** Exists only on this phone, so it outlives an ended session, for `ownerUserId` alone. */
  savedCountryCodes: string[];
  ownerUserId?: string;
}

const initialState: CountriesState = { summaries: {}, savedCountryCodes: [] };

/** Applies an assessment that is newer than the list, so that every screen shows the same level. */
function updateSummary(
  state: CountriesState,
  countryCode: string,
  risk: RiskRead | null,
): void {
  const summary = {
    countryCode,
    level: risk?.level ?? null,
    // The list has default numbers where an assessment gives none.
    emergencyNumbers: risk?.emergencyNumbers.length
      ? risk.emergencyNumbers
      : (state.summaries[countryCode]?.emergencyNumbers ?? []),
  };
  if (
    JSON.stringify(summary) !== JSON.stringify(state.summaries[countryCode])
  ) {
    state.summaries[countryCode] = summary;
    state.etag = undefined;
  }
}

const countriesSlice = createSlice({
  name: 'countries',
  initialState,
  reducers: {
    countriesReceived(
      state,
      { payload }: PayloadAction<EndpointResponse<'listCountries'>>,
    ) {
      state.summaries = Object.fromEntries(
        payload.items.map(item => [item.countryCode, item]),
      );
      state.etag = payload.etag;
    },
    countriesConfirmed(state, { payload: time }: PayloadAction<number>) {
      state.fetchedAt = time;
      state.hasRefreshFailed = false;
    },
    countriesRefreshFailed(state) {
      state.hasRefreshFailed = true;
    },
    savedCountryToggled(
      state,
      { payload: countryCode }: PayloadAction<string>,
    ) {
      const codes = state.savedCountryCodes;
      state.savedCountryCodes = codes.includes(countryCode)
        ? codes.filter(code => code !== countryCode)
        : [...codes, countryCode];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountErased, () => initialState)
      .addCase(contentLoaded, (state, { payload: { id, copy } }) => {
        if (id.resource === 'risk' && copy.fetchedAt > (state.fetchedAt ?? 0)) {
          updateSummary(state, id.countryCode, copy.data as RiskRead | null);
        }
      })
      .addCase(sessionStarted, (state, { payload: { user } }) => {
        if (state.ownerUserId !== user.id) {
          state.ownerUserId = user.id;
          state.savedCountryCodes = [];
        }
      }),
  selectors: {
    selectCountrySummary: (state, countryCode: string | undefined) =>
      countryCode ? state.summaries[countryCode] : undefined,
    selectCountriesFetchedAt: state => state.fetchedAt,
    selectHasCountriesRefreshFailed: state => state.hasRefreshFailed === true,
    selectSavedCountryCodes: state => state.savedCountryCodes,
  },
});

export const countriesReducer = countriesSlice.reducer;
export const {
  countriesReceived,
  countriesConfirmed,
  countriesRefreshFailed,
  savedCountryToggled,
} = countriesSlice.actions;
export const {
  selectCountrySummary,
  selectCountriesFetchedAt,
  selectHasCountriesRefreshFailed,
  selectSavedCountryCodes,
} = countriesSlice.selectors;
