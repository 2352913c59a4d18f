import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { AlertPhase } from '../utils/alertPhase';

/** Tells screen reader users of each change of an alert's phase. */
export function usePhaseAnnouncement(phase: AlertPhase): void {
  const { t } = useTranslation();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t(`emergency.title.${phase}`));
  }, [phase, t]);
}
