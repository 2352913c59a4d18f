import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiError } from '../../api/apiError';
import type {
  EndpointArgument,
  EndpointName,
  EndpointResponse,
} from '../../api/callApi';
import { accountErased } from './sessionSlice';

/** An API call that waits for a connection. It must be safe to send twice. */
export interface QueuedWrite<Name extends EndpointName = EndpointName> {
  id: string;
  userId: string;
  queuedAt: number;
  endpoint: Name;
  argument: EndpointArgument<Name>;
  /** Set when the server refused it. It then stays, unsent, until it is retried or discarded. */
  rejection: ApiError | null;
}

interface DeliveredWrite<Name extends EndpointName = EndpointName> {
  write: QueuedWrite<Name>;
  response: EndpointResponse<Name>;
}

interface WriteQueueState {
  writes: QueuedWrite[];
}

const initialState: WriteQueueState = { writes: [] };

const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      state.writes.push(payload);
    },
    writeDelivered(state, { payload }: PayloadAction<DeliveredWrite>) {
      state.writes = state.writes.filter(
        write => write.id !== payload.write.id,
      );
    },
    writeRejected(
      state,
      { payload }: PayloadAction<{ id: string; rejection: ApiError }>,
    ) {
      state.writes = state.writes.map(write =>
        write.id === payload.id ? { ...write, ...payload } : write,
      );
    },
    writeRetried(state, { payload: id }: PayloadAction<string>) {
      state.writes = state.writes.map(write =>
        write.id === id ? { ...write, rejection: null } : write,
      );
    },
    writeDiscarded(state, { payload: id }: PayloadAction<string>) {
      state.writes = state.writes.filter(write => write.id !== id);
    },
  },
  extraReducers: builder => builder.addCase(accountErased, () => initialState),
});

export const writeQueueReducer = writeQueueSlice.reducer;
export const {
  writeQueued,
  writeDelivered,
  writeRejected,
  writeRetried,
  writeDiscarded,
} = writeQueueSlice.actions;

export function isWriteTo<Name extends EndpointName>(
  write: QueuedWrite,
  endpoint: Name,
): write is QueuedWrite<Name> {
  return write.endpoint === endpoint;
}

/** For `builder.addMatcher`: a slice stores the response in the action that dequeues the write. */
export function matchDeliveredWrite<Name extends EndpointName>(
  endpoint: Name,
): (action: UnknownAction) => action is PayloadAction<DeliveredWrite<Name>> {
  return (action): action is PayloadAction<DeliveredWrite<Name>> =>
    writeDelivered.match(action) && isWriteTo(action.payload.write, endpoint);
}
