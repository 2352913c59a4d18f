import { useState } from 'react';
import { useAppSelector } from '../store/hooks';
import {
  selectAlertById,
  selectCurrentAlert,
} from '../store/selectors/alertSelectors';
import type { LocalAlert } from '../utils/localAlert';

interface BannerAlert {
  alert: LocalAlert | undefined;
  dismissClosedAlert(): void;
}

/** The open alert, or the one that closed while in the banner, until it is viewed or dismissed. */
export function useBannerAlert(isBannerAllowed: boolean): BannerAlert {
  const openAlertId = useAppSelector(state => selectCurrentAlert(state)?.id);
  const [shownAlertId, setShownAlertId] = useState<string>();
  const alertId = isBannerAllowed ? (openAlertId ?? shownAlertId) : undefined;
  if (alertId !== shownAlertId) {
    setShownAlertId(alertId);
  }
  const alert = useAppSelector(state =>
    alertId ? selectAlertById(state, alertId) : undefined,
  );
  return { alert, dismissClosedAlert: () => setShownAlertId(undefined) };
}
