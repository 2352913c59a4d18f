import type { MessageRead } from '../api/generatedApi';
import type { OngoingNotice } from './BackgroundService';

export type MessageListener = (message: MessageRead) => void;

/** There is no push vendor: messages come over the app's own connection to its server. */
interface PushSource {
  /** Opens the connection, and returns the function that closes it. */
  openConnection(onMessage: MessageListener): () => void;
  /** What Android shows while it keeps the connection open. */
  notice: OngoingNotice;
}

export interface PushGateway {
  /** Starts delivering messages, also in the background as far as the platform allows. */
  register(source: PushSource): void;
  onMessage(listener: MessageListener): void;
  unregister(): void;
}
