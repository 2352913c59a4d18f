import type { ReactElement } from 'react';
import type { MessageList } from '../../staff/generatedStaffApi';
import { useStaffResource, type StaffApi } from '../../staff/useStaffApi';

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
    });
  }

  return (
    <>
      {messages.map(message => (
        <p key={message.id}>
          <strong>{message.senderName ?? message.senderRole}:</strong>{' '}
          {message.body}
        </p>
      ))}
      <form className="row" action={sendReply}>
        <input
          name="body"
          aria-label="Reply as officer"
          placeholder="Reply as officer"
          required
          pattern=".*\S.*"
          maxLength={4000}
        />
        <button className="primary">Send reply</button>
      </form>
    </>
  );
}
