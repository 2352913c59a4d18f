import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PlaceType } from '../../api/generatedApi';
import { PIN_COLORS } from '../../theme/mapColors';
import { sizes, spacing } from '../../theme/metrics';
import { RISK_LEVELS } from '../../theme/riskLevels';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { RiskBadge } from '../common/RiskBadge';
import { SectionTitle } from '../common/SectionTitle';
import { ClusterPin } from './ClusterPin';
import { MapPin } from './MapPin';
import { PLACE_APPEARANCES, STAY_ICON } from './placeAppearance';
import { PositionDot } from './PositionDot';

const MAX_TWO_COLUMN_FONT_SCALE = 1.15;
const PLACE_TYPES = Object.keys(PLACE_APPEARANCES) as PlaceType[];

interface LegendEntryProps {
  label: string;
  children: ReactNode;
}

function LegendEntry({ label, children }: LegendEntryProps): ReactElement {
  const minWidth =
    useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE
      ? '100%'
      : '50%';
  return (
    <View style={[styles.entry, { minWidth }]}>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </View>
  );
}

interface MapLegendProps {
  onClose(): void;
}

export function MapLegend({ onClose }: MapLegendProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('places.legend.title')} onClose={onClose}>
      <View style={styles.entries}>
        <LegendEntry label={t('places.map.position')}>
          <PositionDot />
        </LegendEntry>
        <LegendEntry label={t('places.stay.name')}>
          <MapPin icon={STAY_ICON} color={PIN_COLORS.stay} />
        </LegendEntry>
        {PLACE_TYPES.map(type => (
          <LegendEntry key={type} label={t(`places.type.${type}`)}>
            <MapPin
              icon={PLACE_APPEARANCES[type].icon}
              color={PIN_COLORS[type]}
            />
          </LegendEntry>
        ))}
        <LegendEntry label={t('places.legend.cluster')}>
          <ClusterPin placeCount={3} />
        </LegendEntry>
      </View>
      <SectionTitle title={t('places.legend.areas')} />
      <View style={styles.badges}>
        {RISK_LEVELS.map(level => (
          <RiskBadge key={level} level={level} />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  symbol: { width: sizes.touchTarget, alignItems: 'center' },
  label: { flexShrink: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
