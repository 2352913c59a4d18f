import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapContent } from '../../hooks/useMapContent';
import { spacing } from '../../theme/metrics';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { CacheAgeNotice } from './CacheAgeNotice';
import { OriginNotice } from './OriginNotice';
import { STAY_ICON } from './placeAppearance';

interface PlaceListHeaderProps {
  content: MapContent;
  notice: ReactNode;
}

function PlaceListHeaderView({
  content,
  notice,
}: PlaceListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const { countryCode, isCurrentCountry, origin, isLocating } = content;
  const order = t(origin ? 'places.list.byDistance' : 'places.list.byName');
  return (
    <View style={styles.header}>
      {notice}
      <CacheAgeNotice content={content} />
      {isCurrentCountry && (
        <OriginNotice origin={origin} isLocating={isLocating} />
      )}
      {!isCurrentCountry && origin?.source === 'stay' && (
        <Notice
          icon={STAY_ICON}
          message={t('places.origin.stay', { city: origin.point.city })}
        />
      )}
      {countryCode && (
        <SectionTitle title={`${formatCountryName(countryCode)} · ${order}`} />
      )}
    </View>
  );
}

export const PlaceListHeader = memo(PlaceListHeaderView);

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
