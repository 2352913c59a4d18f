import { useState, type ReactElement } from 'react';
import { findRegistrationLink } from '../../mail/mailContent';
import { useInbox } from '../useInbox';

interface MailPanelProps {
  onOpenLink(url: string): void;
}

export function MailPanel({ onOpenLink }: MailPanelProps): ReactElement {
  const mails = useInbox();
  const [openMailId, setOpenMailId] = useState<string | null>(null);
  const openMail = mails.find(mail => mail.id === openMailId);
  const link = openMail && findRegistrationLink(openMail);
  return (
    <section className="card">
      <h2>Inbox of every address</h2>
      {mails.length === 0 && (
        <p className="muted">No mail yet. Raise an alert to get some.</p>
      )}
      {mails.map(mail => (
        <article key={mail.id} className="stack">
          <button
            className="list-button"
            aria-expanded={mail.id === openMailId}
            onClick={() =>
              setOpenMailId(mail.id === openMailId ? null : mail.id)
            }
          >
            {mail.subject}
            <small>
              {mail.to} · {new Date(mail.receivedAt).toLocaleTimeString()}
            </small>
          </button>
          {mail === openMail && link && (
            <div className="options">
              <button onClick={() => onOpenLink(link)}>
                Open the link on the phone
              </button>
            </div>
          )}
          {mail === openMail && (
            <iframe title={mail.subject} sandbox="" srcDoc={mail.html} />
          )}
        </article>
      ))}
    </section>
  );
}
