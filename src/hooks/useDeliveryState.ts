import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/slices/deviceSlice';
import { selectMessageSyncError } from '../store/slices/messagesSlice';
import type { ThreadMessage } from '../utils/messageThreads';

export type DeliveryState = 'sending' | 'waiting' | 'delivered' | 'failed';

export function useDeliveryState({ write }: ThreadMessage): DeliveryState {
  return useAppSelector(state => {
    if (!write) {
      return 'delivered';
    }
    if (write.isRejected) {
      return 'failed';
    }
    return selectIsOnline(state) && !selectMessageSyncError(state)
      ? 'sending'
      : 'waiting';
  });
}
