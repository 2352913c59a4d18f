import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/registration/CodeStep';
import { EmailStep } from '../../components/registration/EmailStep';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  registrationChanged,
  selectPendingCode,
} from '../../store/slices/registrationSlice';

/** Takes the address and then the mailed code, to register or, without an invitation, to sign in. */
export function EmailConfirmScreen({
  navigation,
  route,
}: RootScreenProps<'EmailConfirm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pendingCode = useAppSelector(selectPendingCode);
  const [initialEmail, setInitialEmail] = useState('');
  const { invitation } = route.params;
  const header = invitation
    ? {
        stepNumber: 2,
        caption: t('registration.email.invitedBy'),
        title: invitation.clientName,
      }
    : {
        caption: t('registration.signIn.caption'),
        title: t('registration.signIn.title'),
      };

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(registrationChanged({ pendingCode: null })),
      ),
    [dispatch, navigation],
  );

  if (!pendingCode || pendingCode.invitation?.code !== invitation?.code) {
    return (
      <EmailStep
        header={header}
        invitation={invitation}
        initialEmail={initialEmail}
      />
    );
  }
  return (
    <CodeStep
      header={header}
      pendingCode={pendingCode}
      onChangeAddress={() => {
        setInitialEmail(pendingCode.email);
        dispatch(registrationChanged({ pendingCode: null }));
      }}
    />
  );
}
