import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStayFormatters } from '../../hooks/useStayFormatters';
import { getStayName, type LocatedStay } from '../../utils/distanceOrigin';
import { Button } from '../common/Button';
import { ContainingAreaNotice } from './ContainingAreaNotice';
import { DetailRow } from './DetailRow';
import { SheetPanel, type SheetHostProps } from './SheetPanel';

interface StaySheetProps extends SheetHostProps {
  stay: LocatedStay;
}

/** Offers no directions, because a stay's coordinates can be its city's centre. */
export function StaySheet({
  stay,
  ...hostProps
}: StaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatStayTitle, formatDateRange } = useStayFormatters();
  const navigation = useNavigation();
  return (
    <SheetPanel
      title={getStayName(stay)}
      subtitle={t('places.stay.name')}
      footer={
        <Button
          label={t('places.stay.edit')}
          icon="pencil-outline"
          variant="secondary"
          onPress={() => navigation.navigate('StayForm', { stayId: stay.id })}
        />
      }
      {...hostProps}
    >
      <ContainingAreaNotice point={stay} />
      <DetailRow icon="map-marker-outline" text={formatStayTitle(stay)} />
      <DetailRow icon="calendar-outline" text={formatDateRange(stay)} />
    </SheetPanel>
  );
}
