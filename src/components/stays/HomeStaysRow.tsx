import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import { selectStays } from '../../store/selectors/staySelectors';
import { formatCalendarDate } from '../../utils/calendarDate';
import { groupStays, isStayRejected } from '../../utils/stays';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function HomeStaysRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stays = useAppSelector(selectStays);
  const today = formatCalendarDate(useCurrentTime());
  const upcomingCount = groupStays(stays, today).upcoming.length;
  const hasRejection = stays.some(isStayRejected);
  const summary =
    upcomingCount > 0
      ? t('stays.home.upcoming', { count: upcomingCount })
      : t('stays.home.addNext');
  return (
    <ListRow
      title={t('stays.title')}
      subtitle={hasRejection ? t('stays.home.rejected') : summary}
      leading={
        <IconTile
          icon="bag-suitcase-outline"
          tone={hasRejection ? 'warning' : 'info'}
        />
      }
      onPress={() => navigation.navigate('Stays')}
    />
  );
}
