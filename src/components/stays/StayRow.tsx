import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStayFormatters } from '../../hooks/useStayFormatters';
import { spacing } from '../../theme/metrics';
import type { LocalStay } from '../../utils/stays';
import { CountryFlag } from '../common/CountryFlag';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { StayRiskBadge } from './StayRiskBadge';
import { StayStatusLabel } from './StayStatusLabel';

const TEXT_INSET = 64;

interface StayRowProps {
  stay: LocalStay;
  isPast: boolean;
}

export function StayRow({ stay, isPast }: StayRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatStayTitle, formatDateRange } = useStayFormatters();
  return (
    <Touchable
      onPress={() => navigation.navigate('StayForm', { stayId: stay.id })}
    >
      <ListRow
        title={formatStayTitle(stay)}
        subtitle={formatDateRange(stay)}
        leading={<CountryFlag countryCode={stay.countryCode} />}
        trailing={!isPast && <StayRiskBadge countryCode={stay.countryCode} />}
        hasChevron={isPast}
      />
      {stay.syncStatus !== 'synced' && (
        <View style={styles.status}>
          <StayStatusLabel status={stay.syncStatus} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    marginTop: -spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: TEXT_INSET,
    paddingRight: spacing.lg,
  },
});
