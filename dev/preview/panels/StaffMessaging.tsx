import { useEffect, useState, type ReactElement } from 'react';
import type {
  StaffThreadList,
  WarningList,
} from '../../staff/generatedStaffApi';
import { useStaffResource, type StaffApi } from '../../staff/useStaffApi';
import { StaffThreadEntry } from './StaffThreadEntry';
import { StaffWarning } from './StaffWarning';
import { WarningForm } from './WarningForm';

/** No socket frame announces a receipt or its timeout. */
const POLL_INTERVAL_MS = 5_000;

function usePolledApi({ http, revision }: StaffApi): StaffApi {
  const [pollCount, setPollCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setPollCount(count => count + 1),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return { http, revision: revision + pollCount };
}

interface StaffMessagingProps {
  api: StaffApi;
}

export function StaffMessaging(props: StaffMessagingProps): ReactElement {
  const api = usePolledApi(props.api);
  const warnings = useStaffResource<WarningList>(api, '/warnings?limit=4');
  const conversations = useStaffResource<StaffThreadList>(
    api,
    '/threads?kind=conversation&limit=8',
  );
  return (
    <>
      <section className="card">
        <h2>Warnings</h2>
        <WarningForm api={api} />
        {warnings?.items.map(({ id }) => (
          <StaffWarning key={id} api={api} warningId={id} />
        ))}
      </section>
      <section className="card">
        <h2>Conversations</h2>
        {conversations?.items.length === 0 && (
          <p className="muted">None yet. Start one on the Messages tab.</p>
        )}
        {conversations?.items.map(thread => (
          <StaffThreadEntry key={thread.id} api={api} thread={thread} />
        ))}
      </section>
    </>
  );
}
