import { useState, type ReactElement } from 'react';
import { useInbox } from '../useInbox';

export function MailPanel(): ReactElement {
  const mails = useInbox();
  const [openMailId, setOpenMailId] = useState<string | null>(null);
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
          {mail.id === openMailId && (
            <iframe title={mail.subject} sandbox="" srcDoc={mail.html} />
          )}
        </article>
      ))}
    </section>
  );
}
