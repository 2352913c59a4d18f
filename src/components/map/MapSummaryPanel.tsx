import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCacheAgeText } from '../../hooks/useCacheAgeText';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapContent } from '../../hooks/useMapContent';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CountryFlag } from '../common/CountryFlag';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { CountryButton } from './CountryButton';

interface MapSummaryPanelProps {
  content: MapContent;
  onCountryChange(countryCode: string): void;
  onHeightChange(height: number): void;
}

/** The country that the map shows, the state of its content, and a link to the list. */
export function MapSummaryPanel({
  content,
  onCountryChange,
  onHeightChange,
}: MapSummaryPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCountryName } = useFormatters();
  const navigation = useNavigation();
  const cacheAgeText = useCacheAgeText(content);
  const { countryCode, places, areas } = content;
  const hasFailed =
    content.error !== undefined && content.fetchedAt === undefined;
  const title = countryCode
    ? formatCountryName(countryCode)
    : t('places.chooseCountry');

  function describeContent(): string {
    if (!countryCode) {
      return t(
        content.isLocating ? 'places.locate.busy' : 'places.map.noCountry',
      );
    }
    if (hasFailed) {
      return t('places.map.notDownloaded');
    }
    if (content.isLoading) {
      return t('places.map.loading');
    }
    const placeCount = t('places.placeCount', { count: places.length });
    return (
      cacheAgeText ??
      `${placeCount} · ${t('places.areaCount', { count: areas.length })}`
    );
  }

  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.panel, { backgroundColor: colors.surface }]}
    >
      <CountryButton
        countryCode={countryCode}
        onChange={onCountryChange}
        style={styles.country}
      >
        {countryCode ? (
          <CountryFlag countryCode={countryCode} />
        ) : (
          <IconTile icon="earth" />
        )}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="headline" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <Icon name="chevron-down" size={20} color="textSecondary" />
          </View>
          <AppText
            variant="caption"
            color={hasFailed ? 'warningText' : 'textSecondary'}
          >
            {describeContent()}
          </AppText>
        </View>
      </CountryButton>
      {hasFailed && (
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          color="infoText"
          fill="infoTile"
          onPress={content.refresh}
        />
      )}
      {countryCode && !hasFailed && (
        <Button
          label={t('places.map.list')}
          icon="format-list-bulleted"
          onPress={() => navigation.navigate('Places', { countryCode })}
          style={styles.listButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  country: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  listButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
});
