import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { usePopUpMessage } from '../../hooks/usePopUpMessage';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { routeRequested } from '../../store/slices/navigationSlice';
import { selectClient } from '../../store/slices/sessionSlice';
import { markThreadOpened } from '../../store/thunks/messageThunks';
import { spacing } from '../../theme/metrics';
import { getThreadTitle } from '../../utils/messageText';
import { Button } from '../common/Button';
import { CloseButton } from '../common/CloseButton';
import { Dialog } from '../common/Dialog';
import { NeedsHelpButton, SafeButton } from './QuickReplyButtons';
import { TAG_APPEARANCES } from './tagAppearance';

/** A dismissed message stays pinned and unread until it is answered. */
export function CriticalPopUp(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useRuntime().services;
  const { formatAge } = useFormatters();
  const now = useCurrentTime();
  const client = useAppSelector(selectClient);
  const message = usePopUpMessage();
  const messageId = message?.id;

  useEffect(() => {
    if (messageId) {
      haptics.playPattern('impact');
    }
  }, [haptics, messageId]);

  if (!message) {
    return null;
  }
  const { threadId } = message;
  const age = formatAge(now - Date.parse(message.sentAt));

  function dismissPopUp(): void {
    dispatch(markThreadOpened(threadId));
  }

  function openThread(): void {
    dismissPopUp();
    dispatch(routeRequested({ name: 'Thread', params: { threadId } }));
  }

  return (
    <Dialog
      isUrgent
      {...TAG_APPEARANCES.critical}
      caption={[t('messages.popUp.caption'), message.senderName, age]
        .filter(Boolean)
        .join(' · ')}
      title={getThreadTitle(t, message, client)}
      message={message.body}
      onClose={dismissPopUp}
      footer={
        <>
          <SafeButton threadId={threadId} />
          <NeedsHelpButton threadId={threadId} />
          <Button
            label={t('messages.popUp.open')}
            variant="plain"
            onPress={openThread}
          />
        </>
      }
    >
      {/* First in the focus order, so that a stray key press sends no answer. */}
      <CloseButton onPress={dismissPopUp} style={styles.closeButton} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
