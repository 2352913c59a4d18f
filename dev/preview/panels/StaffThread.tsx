import type { ReactElement } from 'react';
import type { MessageList, MessageRead } from '../../staff/generatedStaffApi';
import { useStaffResource, type StaffApi } from '../../staff/useStaffApi';

function describeDelivery(message: MessageRead): string {
  if (message.readAt) {
    return 'opened';
  }
  return message.receivedAt ? 'received' : 'not confirmed';
}

interface StaffThreadProps {
  api: StaffApi;
  threadId: string;
}

export function StaffThread({ api, threadId }: StaffThreadProps): ReactElement {
  const path = `/threads/${threadId}/messages`;
  const messages = useStaffResource<MessageList>(api, path)?.items ?? [];

  async function sendReply(form: FormData): Promise<void> {
    await api.http.post(path, {
      id: crypto.randomUUID(),
      body: form.get('body'),
      severity: form.has('isCritical') ? 'critical' : 'info',
    });
  }

  return (
    <>
      {messages.map(message => (
        <p key={message.id}>
          <strong>{message.senderName ?? message.senderRole}:</strong>{' '}
          {message.body}
          {message.senderRole !== 'traveller' && (
            <small>
              {message.severity} · {describeDelivery(message)}
            </small>
          )}
        </p>
      ))}
      <form className="stack" action={sendReply}>
        <div className="row">
          <input
            name="body"
            aria-label="Reply as officer"
            placeholder="Reply as officer"
            required
            pattern=".*\S.*"
            maxLength={4000}
          />
          <button className="primary">Send reply</button>
        </div>
        <label className="row">
          Critical: pops up and makes a sound
          <input type="checkbox" name="isCritical" />
        </label>
      </form>
    </>
  );
}
