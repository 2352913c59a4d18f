import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../api/apiError';
import type {
  ContentData,
  ContentId,
  ContentTable,
} from '../../utils/countryContent';
import { isSignOutAction } from './sessionSlice';

export interface ContentVersion {
  etag?: string;
  /** When the server last sent or confirmed the content, in milliseconds since the epoch. */
  fetchedAt: number;
}

export interface ContentCopy<Data = ContentData> extends ContentVersion {
  data: Data;
}

export interface ContentEntry<Data = ContentData> {
  copy?: ContentCopy<Data>;
  isRefreshing?: boolean;
  /** The error of the latest refresh, if it failed. */
  error?: ApiError;
}

/** Country content in memory: what has been read from storage or downloaded since the app started. */
type ContentState = ContentTable<ContentEntry>;

const initialState: ContentState = {};

function updateEntry(
  state: ContentState,
  { countryCode, resource }: ContentId,
  changes: ContentEntry,
): void {
  const entries = (state[countryCode] ??= {});
  Object.assign((entries[resource] ??= {}), changes);
}

const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    contentLoaded(
      state,
      { payload }: PayloadAction<{ id: ContentId; copy: ContentCopy }>,
    ) {
      // A shallow freeze stops Immer from traversing every polygon vertex.
      updateEntry(state, payload.id, { copy: freeze(payload.copy) });
    },
    contentRefreshStarted(state, { payload: id }: PayloadAction<ContentId>) {
      updateEntry(state, id, { isRefreshing: true });
    },
    contentRefreshSettled(
      state,
      { payload }: PayloadAction<{ id: ContentId; error?: ApiError }>,
    ) {
      updateEntry(state, payload.id, {
        isRefreshing: false,
        error: payload.error,
      });
    },
    countryEvicted(state, { payload: countryCode }: PayloadAction<string>) {
      delete state[countryCode];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
});

export const contentReducer = contentSlice.reducer;
export const {
  contentLoaded,
  contentRefreshStarted,
  contentRefreshSettled,
  countryEvicted,
} = contentSlice.actions;
