import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ServiceItemRead } from '../../api/generatedApi';
import { isSignOutAction } from './sessionSlice';

interface ServiceItemsState {
  items: ServiceItemRead[];
  etag?: string;
  /** When the server last sent or confirmed `items`. */
  fetchedAt: number | null;
}

const initialState: ServiceItemsState = { items: [], fetchedAt: null };

const serviceItemsSlice = createSlice({
  name: 'serviceItems',
  initialState,
  reducers: {
    serviceItemsReceived: (
      _state,
      { payload }: PayloadAction<ServiceItemsState>,
    ) => payload,
    serviceItemsRevalidated(state, { payload }: PayloadAction<number>) {
      state.fetchedAt = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
  selectors: {
    selectServiceItems: state => state.items,
    selectServiceItemsFetchedAt: state => state.fetchedAt,
  },
});

export const serviceItemsReducer = serviceItemsSlice.reducer;
export const { serviceItemsReceived, serviceItemsRevalidated } =
  serviceItemsSlice.actions;
export const { selectServiceItems, selectServiceItemsFetchedAt } =
  serviceItemsSlice.selectors;
