import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { MessageNotices } from '../../components/messages/MessageNotices';
import { MessageSyncGate } from '../../components/messages/MessageSyncGate';
import { ThreadList } from '../../components/messages/ThreadList';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectThreadsPinnedFirst } from '../../store/selectors/messageSelectors';
import { fetchMissedEvents } from '../../store/thunks/messageSyncThunks';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const threads = useAppSelector(selectThreadsPinnedFirst);
  const openConversation = useOpenConversation();
  const composeAction = {
    label: t('messages.compose'),
    onPress: openConversation,
  };
  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.messages')}
      headerAction={
        <IconButton
          icon="square-edit-outline"
          color="infoText"
          fill="infoTile"
          {...composeAction}
        />
      }
    >
      <ThreadList
        threads={threads}
        header={<MessageNotices />}
        emptyState={
          <MessageSyncGate>
            <EmptyState
              icon="message-check-outline"
              title={t('messages.empty.title')}
              message={t('messages.empty.message')}
              action={composeAction}
            />
          </MessageSyncGate>
        }
        onRefresh={() => dispatch(fetchMissedEvents())}
      />
    </Screen>
  );
}
