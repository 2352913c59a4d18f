import type { ReactElement } from 'react';
import type { WarningDetail } from '../../staff/generatedStaffApi';
import { useStaffResource, type StaffApi } from '../../staff/useStaffApi';
import { StaffThreadEntry } from './StaffThreadEntry';
import { useStaffAction } from '../../staff/useStaffAction';

function getWarningState({ closedAt, expiresAt }: WarningDetail): string {
  if (closedAt) {
    return 'closed';
  }
  return expiresAt && Date.parse(expiresAt) <= Date.now()
    ? 'expired'
    : 'active';
}

interface StaffWarningProps {
  api: StaffApi;
  warningId: string;
}

export function StaffWarning({
  api,
  warningId,
}: StaffWarningProps): ReactElement | null {
  const path = `/warnings/${warningId}`;
  const warning = useStaffResource<WarningDetail>(api, path);
  const closing = useStaffAction();
  if (!warning) {
    return null;
  }
  const state = getWarningState(warning);
  const { safe, needsHelp, replied, unanswered, notReached } = warning.counts;

  async function closeWarning(): Promise<string> {
    await api.http.post(`${path}/close`);
    return 'The all-clear is sent.';
  }

  return (
    <article className="stack entry" aria-label={warning.title}>
      <div className="row">
        <strong>{warning.title}</strong>
        <span className="tag">
          {warning.severity} · {state}
        </span>
      </div>
      <p className="muted">
        {`Safe ${safe} · Needs help ${needsHelp} · Replied ${replied} · Unanswered ${unanswered} · Not reached ${notReached}`}
      </p>
      {warning.recipients.items.map(thread => (
        <StaffThreadEntry key={thread.id} api={api} thread={thread} />
      ))}
      {state === 'active' && (
        <button
          disabled={closing.isPending}
          onClick={() => closing.runAction(closeWarning)}
        >
          Send the all-clear
        </button>
      )}
      {closing.outcome && <p role="status">{closing.outcome}</p>}
    </article>
  );
}
