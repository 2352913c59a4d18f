import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectServiceItems } from '../../store/slices/serviceItemsSlice';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function ServicesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAppSelector(selectServiceItems);
  return (
    <ListRow
      leading={<IconTile icon="room-service-outline" />}
      title={t('services.title')}
      subtitle={items.map(item => item.title).join(' · ')}
      subtitleLineCount={1}
      accessibilityLabel={t('services.title')}
      onPress={() => navigation.navigate('Services')}
    />
  );
}
