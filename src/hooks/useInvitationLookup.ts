import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { callApi } from '../api/callApi';
import { useAppDispatch } from '../store/hooks';
import {
  getRegistrationProblem,
  type RegistrationProblem,
} from '../utils/registrationProblems';

interface InvitationLookup {
  isBusy: boolean;
  problem: RegistrationProblem | null;
  clearProblem(): void;
  /** Opens Email Confirm if `code` is valid. Does nothing while another lookup runs. */
  lookUpCode(code: string): Promise<void>;
}

export function useInvitationLookup(): InvitationLookup {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<RegistrationProblem | null>(null);
  // The camera can report several frames before React renders `isBusy`.
  const isRequestInFlight = useRef(false);

  async function lookUpCode(code: string): Promise<void> {
    if (isRequestInFlight.current) {
      return;
    }
    isRequestInFlight.current = true;
    setIsBusy(true);
    setProblem(null);
    const { data, error } = await dispatch(
      callApi('resolveInvitation', { invitationLookup: { code } }),
    );
    isRequestInFlight.current = false;
    setIsBusy(false);
    if (error) {
      setProblem(getRegistrationProblem(error));
    } else if (data.status !== 'valid') {
      setProblem(data.status);
    } else if (navigation.isFocused()) {
      navigation.navigate('EmailConfirm', {
        invitation: { code, clientName: data.clientName },
      });
    }
  }

  return { isBusy, problem, clearProblem: () => setProblem(null), lookUpCode };
}
