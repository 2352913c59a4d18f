import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EndpointResponse } from '../../api/callApi';
import type { CountrySummary } from '../../api/generatedApi';
import { accountErased } from './sessionSlice';

interface CountriesState {
  summaries: Record<string, CountrySummary>;
  etag?: string;
}

const initialState: CountriesState = { summaries: {} };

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
  },
  extraReducers: builder => builder.addCase(accountErased, () => initialState),
  selectors: {
    selectCountrySummary: (state, countryCode: string | undefined) =>
      countryCode ? state.summaries[countryCode] : undefined,
  },
});

export const countriesReducer = countriesSlice.reducer;
export const { countriesReceived } = countriesSlice.actions;
export const { selectCountrySummary } = countriesSlice.selectors;
