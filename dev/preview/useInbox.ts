import axios from 'axios';
import { useEffect, useState } from 'react';
import type { ReceivedMail } from '../mail/ReceivedMail';

const POLL_INTERVAL_MS = 1_000;

/** The mail sink's messages, newest first. */
export function useInbox(): ReceivedMail[] {
  const [mails, setMails] = useState<ReceivedMail[]>([]);

  useEffect(() => {
    // Parallel end-to-end tests share the sink, so each limits its inbox to one domain, or to none.
    const params = { domain: localStorage.getItem('inbox-domain') };
    if (params.domain === '') {
      return;
    }

    async function loadMails(): Promise<void> {
      const response = await axios
        .get<ReceivedMail[]>('/mail-api/mails', { params })
        .catch(() => null);
      if (response) {
        setMails(current =>
          current[0]?.id === response.data[0]?.id ? current : response.data,
        );
      }
    }
    loadMails();
    const timer = setInterval(loadMails, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return mails;
}
