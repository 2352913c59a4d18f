import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ContentId, ContentTable } from '../../utils/countryContent';
import { countryEvicted, type ContentVersion } from './contentSlice';
import { isSignOutAction } from './sessionSlice';

export interface IndexEntry extends ContentVersion {
  characterCount: number;
  /** Set until the next download, when the server is known to have other content. */
  isOutdated?: boolean;
}

/** Which country content is in storage. Unlike the content, this is small enough to load at start. */
interface ContentIndexState {
  countries: ContentTable<IndexEntry>;
}

const initialState: ContentIndexState = { countries: {} };

const contentIndexSlice = createSlice({
  name: 'contentIndex',
  initialState,
  reducers: {
    contentStored(
      state,
      {
        payload: { id, entry },
      }: PayloadAction<{ id: ContentId; entry: IndexEntry }>,
    ) {
      const entries = (state.countries[id.countryCode] ??= {});
      entries[id.resource] = entry;
    },
    contentOutdated(state, { payload: id }: PayloadAction<ContentId>) {
      const entry = state.countries[id.countryCode]?.[id.resource];
      if (entry) {
        entry.isOutdated = true;
      }
    },
    contentReadFailed(state, { payload: id }: PayloadAction<ContentId>) {
      delete state.countries[id.countryCode]?.[id.resource];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(countryEvicted, (state, { payload: countryCode }) => {
        delete state.countries[countryCode];
      })
      .addMatcher(isSignOutAction, () => initialState),
  selectors: {
    selectContentIndex: state => state.countries,
    selectIndexEntry: (state, { countryCode, resource }: ContentId) =>
      state.countries[countryCode]?.[resource],
  },
});

export const contentIndexReducer = contentIndexSlice.reducer;
export const { contentStored, contentOutdated, contentReadFailed } =
  contentIndexSlice.actions;
export const { selectContentIndex, selectIndexEntry } =
  contentIndexSlice.selectors;
