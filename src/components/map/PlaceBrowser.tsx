import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useMapContent } from '../../hooks/useMapContent';
import { sizes, spacing } from '../../theme/metrics';
import { CountryFlag } from '../common/CountryFlag';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { CountryButton } from './CountryButton';
import { FeatureSheetLayout } from './FeatureSheetLayout';
import { PlaceSearch } from './PlaceSearch';

interface PlaceBrowserProps {
  requestedCountryCode: string | undefined;
  isTab?: boolean;
  notice?: ReactNode;
  onCountryChange(countryCode: string): void;
}

/** A whole screen: the places and areas of a country as a searchable list. */
export function PlaceBrowser({
  requestedCountryCode,
  isTab,
  notice,
  onCountryChange,
}: PlaceBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const content = useMapContent(requestedCountryCode);
  const [selectedId, setSelectedId] = useState<string>();

  const { countryCode, places, areas } = content;

  const selectFeature = useCallback((featureId: string) => {
    Keyboard.dismiss();
    setSelectedId(featureId);
  }, []);

  return (
    <FeatureSheetLayout
      feature={[...places, ...areas].find(({ id }) => id === selectedId)}
      origin={content.origin}
      onClose={() => setSelectedId(undefined)}
    >
      <Screen
        title={t('places.title')}
        isTab={isTab}
        isScrollable={false}
        headerAction={
          <CountryButton
            countryCode={countryCode}
            accessibilityLabel={
              countryCode
                ? formatCountryName(countryCode)
                : t('places.chooseCountry')
            }
            onChange={onCountryChange}
            style={styles.countryButton}
          >
            {countryCode ? (
              <CountryFlag countryCode={countryCode} />
            ) : (
              <Icon name="earth" color="link" />
            )}
            <Icon name="chevron-down" size={20} color="textSecondary" />
          </CountryButton>
        }
      >
        <PlaceSearch
          content={content}
          notice={notice}
          onSelect={selectFeature}
        />
      </Screen>
    </FeatureSheetLayout>
  );
}

const styles = StyleSheet.create({
  countryButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
