import type { ReactElement } from 'react';
import { isOpenState } from '../../../src/utils/localAlert';
import type { StaffAlertDetail } from '../../staff/generatedStaffApi';
import { useStaffResource, type StaffApi } from '../../staff/useStaffApi';
import { StaffThread } from './StaffThread';

interface StaffAlertProps {
  api: StaffApi;
  alertId: string;
}

export function StaffAlert({
  api,
  alertId,
}: StaffAlertProps): ReactElement | null {
  const alert = useStaffResource<StaffAlertDetail>(api, `/alerts/${alertId}`);
  if (!alert) {
    return null;
  }
  const details = [
    new Date(alert.receivedAt).toLocaleTimeString(),
    alert.positionText,
    alert.traveller?.mobile,
    alert.note,
  ];
  return (
    <article className="stack entry">
      <div className="row">
        <strong>
          {alert.traveller?.name ??
            alert.traveller?.email ??
            'Erased traveller'}
        </strong>
        <span className="tag" data-state={alert.state}>
          {alert.state}
        </span>
      </div>
      <p className="muted">{details.filter(Boolean).join(' · ')}</p>
      <p className="muted">
        {`${alert.kind}: ${alert.timeline.map(event => event.type).join(' → ')}`.replaceAll(
          '_',
          ' ',
        )}
      </p>
      {isOpenState(alert.state) && alert.threadId && (
        <>
          <StaffThread api={api} threadId={alert.threadId} />
          <button onClick={() => api.http.post(`/alerts/${alertId}/resolve`)}>
            Resolve alert
          </button>
        </>
      )}
    </article>
  );
}
