import type { MessageRead } from '../../src/api/generatedApi';
import type {
  MessageListener,
  PushGateway,
} from '../../src/services/PushGateway';
import type { FakeDevice } from './FakeDevice';

/** A critical warning that the server does not know. Sequence 0 leaves the cursor unchanged. */
export function buildScriptedMessage(
  overrides: Partial<MessageRead> = {},
): MessageRead {
  return {
    id: `scripted-${Date.now()}`,
    threadId: '00000000-0000-4000-8000-000000000000',
    threadKind: 'warning',
    title: 'Protest near Parliament',
    expiresAt: null,
    sequence: 0,
    kind: 'warning',
    senderRole: 'officer',
    senderName: 'Daniel Okafor',
    body: 'Police have closed roads around Parliament. Stay out of the city centre. Are you safe?',
    severity: 'critical',
    answeredSequence: null,
    sentAt: new Date().toISOString(),
    receivedAt: null,
    readAt: null,
    ...overrides,
  };
}

/** Delivers the server's messages, and each scripted one that is set as `pushedMessage`. */
export function createFakePush(device: FakeDevice): PushGateway {
  let messageListener: MessageListener | undefined;
  const cleanups: (() => void)[] = [];

  function deliverMessage(message: MessageRead | null): void {
    if (message) {
      messageListener?.(message);
    }
  }

  return {
    register({ openConnection }) {
      cleanups.push(
        openConnection(deliverMessage),
        device.observeField('pushedMessage', deliverMessage),
      );
    },
    onMessage(listener) {
      messageListener = listener;
    },
    unregister: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
}
