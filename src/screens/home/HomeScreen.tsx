import type { ReactElement } from 'react';
import { ButtonRow } from '../../components/common/ButtonRow';
import { HeroScreen } from '../../components/common/HeroScreen';
import { CallHotlineButton } from '../../components/emergency/CallHotlineButton';
import { EmergencyButton } from '../../components/emergency/EmergencyButton';
import { NearestHospitalButton } from '../../components/emergency/NearestHospitalButton';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeStatusCards } from '../../components/home/HomeStatusCards';
import { StaysSection } from '../../components/home/StaysSection';
import { SupportSection } from '../../components/home/SupportSection';
import { LatestMessages } from '../../components/messages/LatestMessages';
import { ProfileReminder } from '../../components/registration/ProfileReminder';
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
      <StaysSection />
      <SupportSection />
    </HeroScreen>
  );
}
