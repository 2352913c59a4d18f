import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { TimerForm } from '../../components/checkIn/TimerForm';
import { TimerView } from '../../components/checkIn/TimerView';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectCheckInTimer } from '../../store/slices/checkInSlice';

/** Shows the form until the server has a timer, then the timer, and closes when that ends. */
export function CheckInTimerScreen({
  navigation,
}: RootScreenProps<'CheckInTimer'>): ReactElement {
  const isFocused = useIsFocused();
  const timer = useAppSelector(selectCheckInTimer);
  // It outlives `timer`, so that the form does not appear during the closing animation.
  const [displayedTimer, setDisplayedTimer] = useState(timer);
  if (timer && timer !== displayedTimer) {
    setDisplayedTimer(timer);
  }
  const hasTimerEnded = displayedTimer !== null && timer === null;

  useEffect(() => {
    if (hasTimerEnded && isFocused) {
      navigation.goBack();
    }
  }, [hasTimerEnded, isFocused, navigation]);

  return displayedTimer ? <TimerView timer={displayedTimer} /> : <TimerForm />;
}
