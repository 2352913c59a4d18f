import type { ReactElement } from 'react';
import { InvitationCodeForm } from '../../components/registration/InvitationCodeForm';
import type { RootScreenProps } from '../../navigation/routes';

export function InvitationCodeScreen({
  route,
}: RootScreenProps<'InvitationCode'>): ReactElement {
  return <InvitationCodeForm linkedCode={route.params?.linkedCode} />;
}
