import type { InitialState } from '@react-navigation/native';
import { selectHasOpenAlert } from '../store/selectors/alertSelectors';
import { selectIsProfileIncomplete } from '../store/selectors/profileSelectors';
import {
  selectIsPermissionSetupPending,
  selectPendingCode,
} from '../store/slices/registrationSlice';
import { selectUserId } from '../store/slices/sessionSlice';
import type { RootState } from '../store/types';

/** Resumes an unfinished registration. undefined starts at Welcome or Home. */
export function buildInitialNavigationState(
  state: RootState,
): InitialState | undefined {
  if (selectUserId(state) === null) {
    const pendingCode = selectPendingCode(state);
    const params = { invitation: pendingCode?.invitation };
    return pendingCode
      ? { routes: [{ name: 'Welcome' }, { name: 'EmailConfirm', params }] }
      : undefined;
  }
  if (selectHasOpenAlert(state)) {
    return undefined;
  }
  if (selectIsProfileIncomplete(state)) {
    return { routes: [{ name: 'Tabs' }, { name: 'ProfileSetup' }] };
  }
  return selectIsPermissionSetupPending(state)
    ? { routes: [{ name: 'Tabs' }, { name: 'PermissionSetup' }] }
    : undefined;
}
