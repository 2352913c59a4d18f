import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ProfileValues } from '../../utils/profile';
import { isSignOutAction, sessionStarted } from './sessionSlice';

export interface ResolvedInvitation {
  code: string;
  clientName: string;
}

/** Without an invitation, this is a sign-in. */
export interface CodeRecipient {
  invitation: ResolvedInvitation | null;
  email: string;
}

/** A mailed code that has not been entered yet. Times are milliseconds of the device clock. */
export interface PendingCode extends CodeRecipient {
  resendAt: number;
  expiresAt: number;
}

interface RegistrationState {
  /** Binds a sign-in code to this phone, so that nobody else can guess or replace it. */
  requesterId: string | null;
  pendingCode: PendingCode | null;
  /** From a registration link that no screen has handled yet. */
  linkedInvitationCode: string | null;
  profileDraft: ProfileValues | null;
  isPermissionSetupPending: boolean;
}

const initialState: RegistrationState = {
  requesterId: null,
  pendingCode: null,
  linkedInvitationCode: null,
  profileDraft: null,
  isPermissionSetupPending: false,
};

/** Persisted, because the system may end the app while the traveller is in the mail app. */
const registrationSlice = createSlice({
  name: 'registration',
  initialState,
  reducers: {
    registrationChanged(
      state,
      { payload }: PayloadAction<Partial<RegistrationState>>,
    ) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, state => {
        state.pendingCode = null;
      })
      .addMatcher(isSignOutAction, () => initialState),
  selectors: {
    selectRequesterId: state => state.requesterId,
    selectPendingCode: state => state.pendingCode,
    selectLinkedInvitationCode: state => state.linkedInvitationCode,
    selectProfileDraft: state => state.profileDraft,
    selectIsPermissionSetupPending: state => state.isPermissionSetupPending,
  },
});

export const registrationReducer = registrationSlice.reducer;
export const { registrationChanged } = registrationSlice.actions;
export const {
  selectRequesterId,
  selectPendingCode,
  selectLinkedInvitationCode,
  selectProfileDraft,
  selectIsPermissionSetupPending,
} = registrationSlice.selectors;
