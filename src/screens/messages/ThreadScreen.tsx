import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { ButtonRow } from '../../components/common/ButtonRow';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { MessageHistory } from '../../components/messages/MessageHistory';
import { MessageSyncGate } from '../../components/messages/MessageSyncGate';
import {
  NeedsHelpButton,
  SafeButton,
} from '../../components/messages/QuickReplyButtons';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectThread } from '../../store/selectors/messageSelectors';
import { selectIsForeground } from '../../store/slices/deviceSlice';
import { selectClient, selectUserId } from '../../store/slices/sessionSlice';
import { callHotline } from '../../store/thunks/handOffThunks';
import { markThreadOpened } from '../../store/thunks/messageThunks';
import { spacing } from '../../theme/metrics';
import { getThreadTitle } from '../../utils/messageText';

const MIN_WIDTH_FOR_REPLY_ICONS = 360;

export function ThreadScreen({
  route,
}: RootScreenProps<'Thread'>): ReactElement {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const thread = useAppSelector(state => selectThread(state, threadId));
  const client = useAppSelector(selectClient);
  const isForeground = useAppSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground;
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_REPLY_ICONS;
  // Only these two kinds of thread can have no message.
  const threadKind =
    useAppSelector(selectUserId) === threadId ? 'conversation' : 'alert';

  useEffect(() => {
    if (isVisible && thread?.hasUnopenedMessage) {
      dispatch(markThreadOpened(thread.id));
    }
  }, [dispatch, isVisible, thread]);

  return (
    <Screen
      isScrollable={false}
      title={getThreadTitle(
        t,
        thread?.messages[0] ?? { title: null, threadKind },
        client,
      )}
      headerAction={
        <IconButton
          icon="phone"
          label={t('common.callHotline')}
          color="link"
          onPress={() => dispatch(callHotline())}
        />
      }
      footer={
        <>
          {thread?.endReason === 'expired' && !thread.pinnedWarning && (
            <Notice
              icon="clock-outline"
              tone="neutral"
              message={t('messages.expiredNotice')}
            />
          )}
          <ButtonRow>
            <SafeButton threadId={threadId} hasIcon={hasIcon} />
            <NeedsHelpButton threadId={threadId} hasIcon={hasIcon} />
          </ButtonRow>
          <MessageComposer threadId={threadId} />
        </>
      }
    >
      {thread ? (
        <MessageHistory key={threadId} messages={thread.messages} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.emptyContent}>
          <MessageSyncGate>
            <EmptyState
              icon="shield-account"
              title={t('messages.emptyThread.title')}
              message={t(`messages.emptyThread.${threadKind}`)}
            />
          </MessageSyncGate>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
