import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RegionVisits } from '../../utils/regionVisits';
import { isSignOutAction } from './sessionSlice';

interface Arrival {
  countryCode: string;
  arrivedAt: number;
}

/** What the traveller has been warned of. It never leaves the phone. */
interface AreaWarningsState {
  areaVisits: RegionVisits;
  countryVisits: RegionVisits;
  arrival: Arrival | null;
}

const initialState: AreaWarningsState = {
  areaVisits: {},
  countryVisits: {},
  arrival: null,
};

const areaWarningsSlice = createSlice({
  name: 'areaWarnings',
  initialState,
  reducers: {
    areaVisitsChanged(state, { payload }: PayloadAction<RegionVisits>) {
      state.areaVisits = payload;
    },
    countryVisitsChanged(state, { payload }: PayloadAction<RegionVisits>) {
      state.countryVisits = payload;
    },
    arrivalDetected(state, { payload }: PayloadAction<Arrival>) {
      state.arrival = payload;
    },
    arrivalDismissed(state) {
      state.arrival = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
});

export const areaWarningsReducer = areaWarningsSlice.reducer;
export const {
  areaVisitsChanged,
  countryVisitsChanged,
  arrivalDetected,
  arrivalDismissed,
} = areaWarningsSlice.actions;
