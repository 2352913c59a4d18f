import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { PlaceFilter } from '../../utils/mapFeatures';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { PLACE_APPEARANCES } from './placeAppearance';

const FILTER_APPEARANCES: Record<PlaceFilter, { icon?: IconName; tone: Tone }> =
  {
    ...PLACE_APPEARANCES,
    all: { tone: 'info' },
    company: PLACE_APPEARANCES.office,
    areas: { icon: 'vector-polygon', tone: 'warning' },
  };

interface FilterChipsProps {
  filters: PlaceFilter[];
  selectedFilter: PlaceFilter;
  onSelect(filter: PlaceFilter): void;
}

function FilterChipsView({
  filters,
  selectedFilter,
  onSelect,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (selectedFilter === 'all') {
      scrollViewRef.current?.scrollTo({ x: 0, animated: false });
    }
  }, [selectedFilter]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('places.filterLabel')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {filters.map(filter => (
        <Chip
          key={filter}
          label={t(`places.filter.${filter}`)}
          icon={FILTER_APPEARANCES[filter].icon}
          iconColor={TONES[FILTER_APPEARANCES[filter].tone].foreground}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

export const FilterChips = memo(FilterChipsView);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
