import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ContentId, ContentTable } from '../../utils/countryContent';
import { countryEvicted, type ContentVersion } from './contentSlice';
import { isSignOutAction } from './sessionSlice';

export interface IndexEntry extends ContentVersion {
  characterCount: number;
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
export const { contentStored, contentReadFailed } = contentIndexSlice.actions;
export const { selectContentIndex, selectIndexEntry } =
  contentIndexSlice.selectors;
