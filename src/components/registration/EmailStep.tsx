import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useAppDispatch } from '../../store/hooks';
import type { ResolvedInvitation } from '../../store/slices/registrationSlice';
import { requestEmailCode } from '../../store/thunks/registrationThunks';
import {
  describeFieldError,
  getRegistrationProblem,
  type RegistrationProblem,
} from '../../utils/registrationProblems';
import { Button } from '../common/Button';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { FormTextField } from '../common/FormTextField';
import { ProblemDialog } from './ProblemDialog';
import { StepHeading } from './StepHeading';
import { StepScreen, type StepHeader } from './StepScreen';

/** Catches typing errors only. The server applies the full rules, which allow non-ASCII domains. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

interface EmailStepProps {
  header: StepHeader;
  invitation: ResolvedInvitation | null;
  initialEmail: string;
}

export function EmailStep({
  header,
  invitation,
  initialEmail,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [problem, setProblem] = useState<RegistrationProblem | null>(null);
  const schema = object({
    email: string()
      .trim()
      .lowercase()
      .defined()
      .matches(EMAIL_PATTERN, t('registration.error.invalidEmail')),
  });
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: yupResolver(schema),
  });

  const submitForm = handleSubmit(async ({ email }) => {
    setProblem(null);
    const error = await dispatch(requestEmailCode({ invitation, email }));
    const message =
      error && describeFieldError(t, error, invitation?.clientName);
    if (message) {
      setError('email', { message });
    } else if (error) {
      setProblem(getRegistrationProblem(error));
    }
  });

  return (
    <StepScreen
      {...header}
      footer={
        <Button
          label={t('registration.email.send')}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepHeading title={t('registration.email.title')}>
        {t(
          invitation
            ? 'registration.email.message'
            : 'registration.signIn.message',
        )}
      </StepHeading>
      <FormTextField
        control={control}
        name="email"
        label={t('registration.email.label')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {problem && (
        <ProblemDialog
          problem={problem}
          onRetry={submitForm}
          onClose={() => setProblem(null)}
        />
      )}
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty} />
    </StepScreen>
  );
}
