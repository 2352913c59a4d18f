import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ServiceItemRead } from '../../api/generatedApi';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen } from '../../components/common/Screen';
import { ServiceCard } from '../../components/services/ServiceCard';
import { ServiceInfoSheet } from '../../components/services/ServiceInfoSheet';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import {
  selectServiceItems,
  selectServiceItemsFetchedAt,
} from '../../store/slices/serviceItemsSlice';
import { selectClient } from '../../store/slices/sessionSlice';
import { callNumber } from '../../store/thunks/handOffThunks';
import {
  openServiceLink,
  refreshServiceItems,
} from '../../store/thunks/serviceItemThunks';
import { spacing } from '../../theme/metrics';

export function ServicesScreen({
  navigation,
}: RootScreenProps<'Services'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectServiceItems);
  const fetchedAt = useAppSelector(selectServiceItemsFetchedAt);
  const client = useAppSelector(selectClient);
  const isOnline = useAppSelector(selectIsOnline);
  const [infoItem, setInfoItem] = useState<ServiceItemRead | null>(null);

  function runAction(item: ServiceItemRead): void {
    if (item.actionType === 'call') {
      dispatch(callNumber(item.actionValue));
    } else if (item.actionType === 'link') {
      dispatch(openServiceLink(item.actionValue));
    } else {
      setInfoItem(item);
    }
  }

  // Home hides its row for an empty list, but the list can become empty while this screen is open.
  if (items.length === 0) {
    return (
      <Screen title={t('services.title')}>
        <EmptyState
          icon="room-service-outline"
          title={t('services.empty.title')}
          message={t('services.empty.message')}
          action={{
            label: t('common.goHome'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('services.title')}
      onRefresh={() => dispatch(refreshServiceItems())}
    >
      <AppText color="textSecondary" style={styles.introduction}>
        {t('services.introduction', { clientName: client?.name })}
      </AppText>
      {!isOnline && fetchedAt !== null && (
        <OfflineNotice fetchedAt={fetchedAt} />
      )}
      {items.map(item => (
        <ServiceCard
          key={item.id}
          item={item}
          onPress={() => runAction(item)}
        />
      ))}
      {infoItem && (
        <ServiceInfoSheet item={infoItem} onClose={() => setInfoItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
});
