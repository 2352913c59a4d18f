import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { replyNeedsHelp, replySafe } from '../../store/thunks/messageThunks';
import { Button } from '../common/Button';

interface QuickReplyProps {
  threadId: string;
  /** Without its icon, a button is narrow enough to share a row on a small phone. */
  hasIcon?: boolean;
}

export function SafeButton({
  threadId,
  hasIcon = true,
}: QuickReplyProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t('messages.reply.safe')}
      icon={hasIcon ? 'check-circle' : undefined}
      variant="success"
      onPress={() => dispatch(replySafe(threadId))}
    />
  );
}

export function NeedsHelpButton({
  threadId,
  hasIcon = true,
}: QuickReplyProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t('messages.reply.needsHelp')}
      icon={hasIcon ? 'alarm-light' : undefined}
      variant="danger"
      onPress={() => dispatch(replyNeedsHelp(threadId))}
    />
  );
}
