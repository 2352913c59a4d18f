import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { DeleteHistoryDialog } from '../../components/settings/DeleteHistoryDialog';
import { HistoryDayList } from '../../components/settings/HistoryDayList';
import { HistoryDayPicker } from '../../components/settings/HistoryDayPicker';
import { useLocationSummary } from '../../hooks/useLocationHistory';
import type { RootScreenProps } from '../../navigation/routes';

export function TrackingHistoryScreen({
  navigation,
}: RootScreenProps<'TrackingHistory'>): ReactElement {
  const { t } = useTranslation();
  const {
    currentData: summary,
    error,
    isFetching,
    refetch,
  } = useLocationSummary();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const days = summary?.days ?? [];
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];

  function renderContent(): ReactElement {
    if (day) {
      return (
        <>
          <HistoryDayPicker
            days={days}
            selectedDate={day.date}
            onSelect={setSelectedDate}
          />
          <HistoryDayList key={day.date} day={day} onRefresh={refetch} />
        </>
      );
    }
    if (error) {
      return (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      );
    }
    if (!summary) {
      return <Skeleton rowCount={5} />;
    }
    return (
      <EmptyState
        icon="map-marker-path"
        title={t('settings.history.emptyTitle')}
        message={t('settings.history.empty')}
        action={{
          label: t('common.goHome'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    );
  }

  return (
    <Screen
      title={t('settings.history.title')}
      isScrollable={!day}
      onRefresh={refetch}
      headerAction={
        day && (
          <IconButton
            icon="trash-can-outline"
            color="dangerText"
            label={t('settings.history.deletion.action')}
            onPress={() => setIsDialogOpen(true)}
          />
        )
      }
    >
      {renderContent()}
      {isDialogOpen && day && (
        <DeleteHistoryDialog
          onDeleted={refetch}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
