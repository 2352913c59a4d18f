import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCheckInTimer } from '../../store/slices/checkInSlice';
import { ArrivalCard } from '../areaWarnings/ArrivalCard';
import { CurrentAreaCard } from '../areaWarnings/CurrentAreaCard';
import { CheckInCard } from '../checkIn/CheckInCard';

/** Temporary cards. They go below the emergency controls, so that those never move. */
export function HomeStatusCards(): ReactElement {
  const timer = useAppSelector(selectCheckInTimer);
  return (
    <>
      <CurrentAreaCard />
      {timer && <CheckInCard timer={timer} />}
      <ArrivalCard />
    </>
  );
}
