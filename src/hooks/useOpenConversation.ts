import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/slices/sessionSlice';

/** Returns a function that opens the conversation with the security team. Its id is the user's. */
export function useOpenConversation(): () => void {
  const navigation = useNavigation();
  const userId = useAppSelector(selectUserId);
  return () => {
    if (userId !== null) {
      navigation.navigate('Thread', { threadId: userId });
    }
  };
}
