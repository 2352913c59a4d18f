import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RouteTarget } from '../../navigation/routes';
import { isSignOutAction } from './sessionSlice';

interface NavigationState {
  requestedRoute: RouteTarget | null;
}

const initialState: NavigationState = { requestedRoute: null };

const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    /** Opens a route from outside React, as soon as the traveller's navigator is mounted. */
    routeRequested: (_state, { payload }: PayloadAction<RouteTarget>) => ({
      requestedRoute: payload,
    }),
    requestedRouteOpened: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
  selectors: { selectRequestedRoute: state => state.requestedRoute },
});

export const navigationReducer = navigationSlice.reducer;
export const { routeRequested, requestedRouteOpened } = navigationSlice.actions;
export const { selectRequestedRoute } = navigationSlice.selectors;
