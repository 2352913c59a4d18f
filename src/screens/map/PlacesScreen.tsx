import type { ReactElement } from 'react';
import { PlaceBrowser } from '../../components/map/PlaceBrowser';
import type { RootScreenProps } from '../../navigation/routes';

export function PlacesScreen({
  navigation,
  route,
}: RootScreenProps<'Places'>): ReactElement {
  return (
    <PlaceBrowser
      requestedCountryCode={route.params?.countryCode}
      onCountryChange={countryCode => navigation.setParams({ countryCode })}
    />
  );
}
