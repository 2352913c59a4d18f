import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function CheckInRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="timer-outline" />}
      title={t('extras.checkIn.title')}
      subtitle={t('extras.checkIn.purpose')}
      onPress={() => navigation.navigate('CheckInTimer')}
    />
  );
}
