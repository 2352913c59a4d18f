import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { raiseAlert } from '../../store/thunks/alertThunks';
import { HoldButton } from './HoldButton';

export function EmergencyButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function raiseAndShowAlert(): void {
    const alertId = dispatch(raiseAlert());
    // The request leaves in a microtask. Navigating in this task would render the screen before it.
    setTimeout(() => navigation.navigate('Emergency', { alertId }), 0);
  }

  return (
    <HoldButton
      label={t('emergency.button.label')}
      icon="alarm-light"
      tone="danger"
      confirmation={{
        title: t('emergency.button.confirmTitle'),
        message: t('emergency.button.confirmMessage'),
        confirmLabel: t('emergency.button.confirm'),
      }}
      onComplete={raiseAndShowAlert}
    />
  );
}
