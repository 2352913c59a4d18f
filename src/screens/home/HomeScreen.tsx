import type { ReactElement } from 'react';
import { ButtonRow } from '../../components/common/ButtonRow';
import { HeroScreen } from '../../components/common/HeroScreen';
import { RowGroup } from '../../components/common/RowGroup';
import { CallHotlineButton } from '../../components/emergency/CallHotlineButton';
import { EmergencyButton } from '../../components/emergency/EmergencyButton';
import { NearestHospitalButton } from '../../components/emergency/NearestHospitalButton';
import { EmployerRows } from '../../components/home/EmployerRows';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeStatusCards } from '../../components/home/HomeStatusCards';
import { PlacesHomeRow } from '../../components/map/PlacesHomeRow';
import { LatestMessages } from '../../components/messages/LatestMessages';
import { ProfileReminder } from '../../components/registration/ProfileReminder';
import { HomeStayCard } from '../../components/stays/HomeStayCard';
import { HomeStaysRow } from '../../components/stays/HomeStaysRow';
import { TrackingCard } from '../../components/tracking/TrackingCard';
import { useAppDispatch } from '../../store/hooks';
import { syncWithServer } from '../../store/thunks/syncThunks';

export function HomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <HeroScreen
      hero={<HomeHeader />}
      onRefresh={() => dispatch(syncWithServer())}
    >
      <EmergencyButton />
      <ButtonRow>
        <CallHotlineButton />
        <NearestHospitalButton />
      </ButtonRow>
      <HomeStatusCards />
      <ProfileReminder />
      <TrackingCard />
      <LatestMessages />
      <HomeStayCard />
      <RowGroup>
        <HomeStaysRow />
        <PlacesHomeRow />
      </RowGroup>
      <EmployerRows />
    </HeroScreen>
  );
}
