import { useEffect, useState, type ReactElement } from 'react';
import { useAppSelector } from '../../src/store/hooks';
import { selectUserId } from '../../src/store/slices/sessionSlice';
import { findOneTimeCode } from '../mail/mailContent';
import type { ReceivedMail } from '../mail/ReceivedMail';
import { useInbox } from './useInbox';

const BANNER_DURATION_MS = 5_000;
const CODE_BANNER_DURATION_MS = 60_000;

/** The newest mail, until its banner duration has elapsed. */
function useNewMail(): ReceivedMail | undefined {
  const [newestMail] = useInbox();
  const [seenUntil, setSeenUntil] = useState(Date.now);
  const mail =
    newestMail && newestMail.receivedAt > seenUntil ? newestMail : undefined;

  useEffect(() => {
    if (mail) {
      const timer = setTimeout(
        () => setSeenUntil(mail.receivedAt),
        findOneTimeCode(mail) ? CODE_BANNER_DURATION_MS : BANNER_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [mail]);

  return mail;
}

interface StatusBarButtonProps {
  isAirplaneMode: boolean;
  onOpenPanels(): void;
  onOpenMail(): void;
}

/** Opens the dev tools and announces new mail. It is in the status bar and covers no app content. */
export function StatusBarButton({
  isAirplaneMode,
  onOpenPanels,
  onOpenMail,
}: StatusBarButtonProps): ReactElement {
  const isSignedOut = useAppSelector(selectUserId) === null;
  const mail = useNewMail();
  const code = mail && findOneTimeCode(mail);
  if (mail && (isSignedOut || !code)) {
    return (
      <button className="phone-island mail-banner" onClick={onOpenMail}>
        <span>New mail · {mail.subject}</span> {code && <strong>{code}</strong>}
      </button>
    );
  }
  return (
    <button
      className="phone-island"
      data-highlighted={isSignedOut}
      onClick={onOpenPanels}
    >
      {isSignedOut ? 'Test logins · Dev tools' : 'Dev tools'}
      {isAirplaneMode && ' · airplane mode'}
    </button>
  );
}
