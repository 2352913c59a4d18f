import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegistrationProblem } from '../../utils/registrationProblems';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import type { IconName } from '../common/Icon';

const ICONS: Record<RegistrationProblem, IconName> = {
  offline: 'cloud-off-outline',
  unknown: 'qrcode-remove',
  expired: 'calendar-remove-outline',
  used: 'email-check-outline',
  clientInactive: 'domain-off',
  accountConflict: 'account-alert-outline',
  unexpected: 'alert-circle-outline',
};

interface ProblemDialogProps {
  problem: RegistrationProblem;
  onRetry(): void;
  onClose(): void;
}

export function ProblemDialog({
  problem,
  onRetry,
  onClose,
}: ProblemDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRetryable = problem === 'offline' || problem === 'unexpected';

  function openSignIn(): void {
    onClose();
    navigation.dispatch(
      StackActions.push('EmailConfirm', { invitation: null }),
    );
  }

  return (
    <Dialog
      icon={ICONS[problem]}
      tone="warning"
      title={t(`registration.problem.${problem}.title`)}
      message={t(`registration.problem.${problem}.message`)}
      onClose={onClose}
    >
      {isRetryable && (
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      )}
      {problem === 'used' && (
        <Button label={t('registration.welcome.signIn')} onPress={openSignIn} />
      )}
      <Button
        label={t('common.close')}
        variant={isRetryable || problem === 'used' ? 'plain' : 'primary'}
        onPress={onClose}
      />
    </Dialog>
  );
}
