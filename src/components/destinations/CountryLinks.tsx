import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';

interface CountryLinksProps {
  countryCode: string;
  /** Undefined while the country's places are not cached. */
  placeCount: number | undefined;
}

export function CountryLinks({
  countryCode,
  placeCount,
}: CountryLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { countryCode };
  return (
    <>
      <SectionTitle title={t('destinations.links.title')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="hospital-building" />}
          title={t('destinations.links.places')}
          subtitle={
            placeCount === undefined
              ? undefined
              : t('destinations.links.placeCount', { count: placeCount })
          }
          onPress={() => navigation.navigate('Places', params)}
        />
        <ListRow
          leading={<IconTile icon="map-outline" />}
          title={t('destinations.links.areas')}
          subtitle={t('common.showOnMap')}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Map', params },
              { pop: true },
            )
          }
        />
        <ListRow
          leading={<IconTile icon="calendar-plus" />}
          title={t('destinations.links.addStay')}
          subtitle={t('destinations.links.addStayHint')}
          onPress={() => navigation.navigate('StayForm', params)}
        />
      </RowGroup>
    </>
  );
}
