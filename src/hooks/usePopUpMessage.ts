import { useEffect, useState } from 'react';
import type { MessageRead } from '../api/generatedApi';
import { useAppSelector } from '../store/hooks';
import { selectPopUpMessage } from '../store/selectors/messageSelectors';
import {
  selectIsForeground,
  selectIsHoldInProgress,
} from '../store/slices/deviceSlice';

/** Within this time a completed hold opens Emergency, and an open thread marks the message read. */
const DISPLAY_DELAY_MS = 400;

/** The critical message to show over the current screen, if any. */
export function usePopUpMessage(): MessageRead | undefined {
  const message = useAppSelector(state =>
    selectIsForeground(state) && !selectIsHoldInProgress(state)
      ? selectPopUpMessage(state)
      : undefined,
  );
  const messageId = message?.id;
  const [dueMessageId, setDueMessageId] = useState<string>();

  useEffect(() => {
    if (messageId) {
      const timer = setTimeout(
        () => setDueMessageId(messageId),
        DISPLAY_DELAY_MS,
      );
      return () => {
        clearTimeout(timer);
        setDueMessageId(undefined);
      };
    }
  }, [messageId]);

  return messageId === dueMessageId ? message : undefined;
}
