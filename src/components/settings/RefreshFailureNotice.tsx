import type { ReactElement } from 'react';
import { OfflineNotice } from '../common/OfflineNotice';

interface RefreshFailureNoticeProps {
  query: { error?: unknown; fulfilledTimeStamp?: number };
}

/** Dates the data on screen after a refresh has failed. */
export function RefreshFailureNotice({
  query: { error, fulfilledTimeStamp },
}: RefreshFailureNoticeProps): ReactElement | null {
  if (!error || !fulfilledTimeStamp) {
    return null;
  }
  return <OfflineNotice fetchedAt={fulfilledTimeStamp} />;
}
