import type { ReactElement } from 'react';
import type { StaffAlertList } from '../../staff/generatedStaffApi';
import { useStaffApi, useStaffResource } from '../../staff/useStaffApi';
import { StaffAlert } from './StaffAlert';
import { StaffMessaging } from './StaffMessaging';

interface StaffConsoleProps {
  token: string;
}

export function StaffConsole({ token }: StaffConsoleProps): ReactElement {
  const api = useStaffApi(token);
  const alerts =
    useStaffResource<StaffAlertList>(api, '/alerts?limit=8')?.items ?? [];
  return (
    <>
      <section className="card">
        <h2>Alerts</h2>
        {alerts.length === 0 && (
          <p className="muted">No alerts. Hold Emergency in the app.</p>
        )}
        {alerts.map(alert => (
          <StaffAlert key={alert.id} api={api} alertId={alert.id} />
        ))}
      </section>
      <StaffMessaging api={api} />
    </>
  );
}
