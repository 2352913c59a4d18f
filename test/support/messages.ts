import { buildScriptedMessage } from '../../dev/fakes/fakePush';
import { selectThreads } from '../../src/store/selectors/messageSelectors';
import { TestPhone } from './TestPhone';

/** The message routes of the server, over a list of messages. */
class MessageServer {
  messages = [];

  constructor(phone) {
    this.phone = phone;
    const { api } = phone;
    api.handleRoute('GET /messages', ({ params: { since } }) => {
      const remaining = this.messages.filter(
        ({ sequence }) => sequence > since,
      );
      const items = remaining.slice(0, 200);
      const nextCursor = String(items.at(-1)?.sequence ?? since);
      return { data: { items, nextCursor, hasMore: remaining.length > 200 } };
    });
    api.handleRoute('POST /messages', this.acceptMessage);
    api.handleRoute('POST /messages/received', () => ({ status: 204 }));
    api.handleRoute('POST /threads/protest/read', () => ({ status: 204 }));
  }

  acceptMessage = ({ body }) => ({
    status: 201,
    data: this.storeMessage({
      ...body,
      senderRole: 'traveller',
      severity: 'info',
    }),
  });

  /** Stores a critical warning, which the phone gets with its next catch-up. */
  storeMessage(overrides = {}) {
    const sequence = this.messages.length + 1;
    const defaults = { id: `m${sequence}`, threadId: 'protest', sequence };
    const message = buildScriptedMessage({ ...defaults, ...overrides });
    this.messages.push(message);
    return message;
  }

  /** Stores a critical warning and sends it over the socket. */
  async pushMessage(overrides = {}) {
    await emitFrame(this.phone, 'message:new', this.storeMessage(overrides));
  }
}

export async function emitFrame(phone, event, data = {}) {
  phone.api.sockets.at(-1).emitFrame(event, data);
  await jest.advanceTimersByTimeAsync(0);
}

export async function acceptSocket(phone) {
  await jest.advanceTimersByTimeAsync(1);
  phone.api.sockets.at(-1).acceptConnection();
  await jest.advanceTimersByTimeAsync(0);
  await emitFrame(phone, 'ready');
}

/** A signed-in phone whose socket is ready. */
export async function startMessagingPhone(deviceState = {}) {
  const phone = new TestPhone(deviceState);
  const server = new MessageServer(phone);
  await phone.startApp();
  await phone.signIn();
  await acceptSocket(phone);
  return { phone, server };
}

export function listMessageIds(phone) {
  return selectThreads(phone.state).flatMap(thread =>
    thread.messages.map(message => message.id),
  );
}
