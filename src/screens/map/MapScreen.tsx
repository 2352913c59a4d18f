import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { MapBrowser } from '../../components/map/MapBrowser';
import { PlaceBrowser } from '../../components/map/PlaceBrowser';
import { useRuntime } from '../../hooks/useRuntime';
import type { TabRoutes } from '../../navigation/routes';

export function MapScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Map'>): ReactElement {
  const { t } = useTranslation();
  const { map } = useRuntime().services;
  const { countryCode, featureId } = route.params ?? {};

  // The tab button always opens the current country, whichever one was browsed before.
  useEffect(
    () =>
      navigation.addListener('tabPress', () =>
        navigation.setParams({ countryCode: undefined, featureId: undefined }),
      ),
    [navigation],
  );

  function showCountry(code: string | undefined): void {
    navigation.setParams({ countryCode: code, featureId: undefined });
  }

  return map.isAvailable() ? (
    <MapBrowser
      requestedCountryCode={countryCode}
      selectedId={featureId}
      onCountryChange={showCountry}
      onSelectionChange={id => navigation.setParams({ featureId: id })}
    />
  ) : (
    <PlaceBrowser
      isTab
      requestedCountryCode={countryCode}
      notice={
        <Notice icon="map-outline" message={t('places.map.unavailable')} />
      }
      onCountryChange={showCountry}
    />
  );
}
