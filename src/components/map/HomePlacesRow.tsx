import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Home's link to the list of places. */
export function HomePlacesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="office-building-marker-outline" />}
      title={t('places.title')}
      subtitle={t('places.homeSubtitle')}
      onPress={() => navigation.navigate('Places')}
    />
  );
}
