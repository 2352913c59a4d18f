import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDeliveryState,
  type DeliveryState,
} from '../../hooks/useDeliveryState';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, shadows, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { getMessageText } from '../../utils/messageText';
import type { ThreadMessage } from '../../utils/messageThreads';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { FailedMessageActions } from './FailedMessageActions';
import { SeverityTag } from './SeverityTag';

const DELIVERY_ICONS: Record<DeliveryState, IconName> = {
  sending: 'clock-outline',
  waiting: 'clock-outline',
  delivered: 'check',
  failed: 'alert-circle',
};

interface BubbleProps {
  message: ThreadMessage;
}

export function IncomingBubble({ message }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const defaultSender = t(
    message.senderRole === 'officer' ? 'emergency.officer' : 'common.appName',
  );
  return (
    <View
      accessible
      style={[
        styles.bubble,
        styles.incoming,
        { backgroundColor: colors.surface },
      ]}
    >
      <SeverityTag message={message} />
      <AppText selectable>{getMessageText(t, message)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {message.senderName ?? defaultSender} · {formatTime(message.sentAt)}
      </AppText>
    </View>
  );
}

export function OutgoingBubble({ message }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const state = useDeliveryState(message);
  const isFailed = state === 'failed';
  const backgroundColor = isFailed ? colors.dangerTile : colors.primary;
  const statusColor = isFailed ? 'dangerText' : 'onFill';
  return (
    <>
      <View
        accessible
        style={[styles.bubble, styles.outgoing, { backgroundColor }]}
      >
        <AppText selectable color={isFailed ? 'text' : 'onFill'}>
          {message.body}
        </AppText>
        <View style={styles.status}>
          <Icon name={DELIVERY_ICONS[state]} size={14} color={statusColor} />
          <AppText
            variant="caption"
            color={statusColor}
            style={styles.statusText}
          >
            {t(`messages.delivery.${state}`)}
            {state === 'delivered' && ` · ${formatTime(message.sentAt)}`}
          </AppText>
        </View>
      </View>
      {message.write?.isRejected && (
        <FailedMessageActions writeId={message.write.id} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
});
