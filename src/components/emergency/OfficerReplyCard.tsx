import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageRead } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TextLink } from '../common/TextLink';

interface OfficerReplyCardProps {
  message: MessageRead;
  onReply(): void;
}

export function OfficerReplyCard({
  message,
  onReply,
}: OfficerReplyCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card aria-live="polite">
      <AppText variant="caption" color="textSecondary">
        {[message.senderName, t('emergency.officer')]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <AppText>{message.body}</AppText>
      <TextLink label={t('emergency.reply')} onPress={onReply} />
    </Card>
  );
}
