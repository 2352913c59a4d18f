import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EndpointResponse } from '../../api/callApi';
import type { CountrySummary } from '../../api/generatedApi';
import { accountErased, sessionStarted } from './sessionSlice';

interface CountriesState {
  summaries: Record<string, CountrySummary>;
  etag?: string;
  /** When the server last sent or confirmed `summaries`, in milliseconds since the epoch. */
  fetchedAt?: number;
  /** Exists only on this phone, so it outlives an ended session, for `ownerUserId` alone. */
  savedCountryCodes: string[];
  ownerUserId?: string;
}

const initialState: CountriesState = { summaries: {}, savedCountryCodes: [] };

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
    selectSavedCountryCodes: state => state.savedCountryCodes,
  },
});

export const countriesReducer = countriesSlice.reducer;
export const { countriesReceived, countriesConfirmed, savedCountryToggled } =
  countriesSlice.actions;
export const {
  selectCountrySummary,
  selectCountriesFetchedAt,
  selectSavedCountryCodes,
} = countriesSlice.selectors;
