import { useTransition, type PropsWithChildren, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectAreMessagesLoaded,
  selectMessagesSyncedAt,
  selectMessageSyncError,
} from '../../store/slices/messagesSlice';
import { fetchMissedEvents } from '../../store/thunks/messageSyncThunks';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';

/** Shows `children`, an empty state, only after a successful sync with the server. */
export function MessageSyncGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectAreMessagesLoaded);
  const syncedAt = useAppSelector(selectMessagesSyncedAt);
  const error = useAppSelector(selectMessageSyncError);
  const [isRetrying, startRetry] = useTransition();
  if (isLoaded && syncedAt !== null) {
    return children;
  }
  return error ? (
    <ErrorState
      error={error}
      isRetrying={isRetrying}
      onRetry={() => startRetry(() => dispatch(fetchMissedEvents()))}
    />
  ) : (
    <Skeleton />
  );
}
