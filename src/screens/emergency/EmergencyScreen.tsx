import { useEffect, type ReactElement } from 'react';
import { AlertView } from '../../components/emergency/AlertView';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAlertById } from '../../store/selectors/alertSelectors';
import { useIsFocused } from '@react-navigation/native';

export function EmergencyScreen({
  navigation,
  route,
}: RootScreenProps<'Emergency'>): ReactElement | null {
  const alert = useAppSelector(state =>
    selectAlertById(state, route.params.alertId),
  );
  // A closed alert is removed when the next one is raised, possibly with this screen in the stack.
  const isObsolete = useIsFocused() && !alert;

  useEffect(() => {
    if (isObsolete) {
      navigation.goBack();
    }
  }, [isObsolete, navigation]);

  return alert ? <AlertView alert={alert} /> : null;
}
