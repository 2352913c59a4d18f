import type { MessageRead } from '../../api/generatedApi';
import type { RootState } from '../types';

export function selectLatestOfficerMessage(
  state: RootState,
  threadId: string | null | undefined,
): MessageRead | undefined {
  return Object.values(state.messages.byId)
    .filter(
      message =>
        message.threadId === threadId && message.senderRole === 'officer',
    )
    .sort((first, second) => second.sequence - first.sequence)[0];
}
