import type { ReactElement } from 'react';
import { OfflineNotice } from '../common/OfflineNotice';

interface RefreshFailureNoticeProps {
  query: { error?: unknown; fulfilledTimeStamp?: number };
}

/** Shows when the displayed data was fetched, after a refresh has failed. */
export function RefreshFailureNotice({
  query: { error, fulfilledTimeStamp },
}: RefreshFailureNoticeProps): ReactElement | null {
  if (!error || !fulfilledTimeStamp) {
    return null;
  }
  return <OfflineNotice fetchedAt={fulfilledTimeStamp} />;
}
