import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApiError } from '../../api/apiError';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/feedbackSlice';
import type { PendingCode } from '../../store/slices/registrationSlice';
import {
  requestEmailCode,
  verifyEmailCode,
} from '../../store/thunks/registrationThunks';
import { spacing } from '../../theme/metrics';
import {
  describeFieldError,
  getRegistrationProblem,
} from '../../utils/registrationProblems';
import { formatCountdown } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextLink } from '../common/TextLink';
import { CODE_LENGTH, OneTimeCodeField } from './OneTimeCodeField';
import { ProblemDialog } from './ProblemDialog';
import { StepHeading } from './StepHeading';
import { StepScreen, type StepHeader } from './StepScreen';

interface CodeStepProps {
  header: StepHeader;
  pendingCode: PendingCode;
  onChangeAddress(): void;
}

export function CodeStep({
  header,
  pendingCode,
  onChangeAddress,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [digits, setDigits] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<{ error: ApiError; retry(): void }>();
  const resendSecondsLeft = Math.ceil(
    (pendingCode.resendAt - useCurrentTime(1000)) / 1000,
  );
  const fieldError = failure && describeFieldError(t, failure.error);
  const flow = pendingCode.invitation ? 'invited' : 'signIn';

  async function sendRequest(
    request: () => Promise<ApiError | undefined>,
  ): Promise<void> {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setFailure(undefined);
    const error = await request();
    setIsBusy(false);
    setFailure(error && { error, retry: () => sendRequest(request) });
  }

  function submitDigits(code: string): void {
    sendRequest(async () => {
      const error = await dispatch(verifyEmailCode(pendingCode, code));
      if (error?.code === 'invalid_code') {
        setDigits('');
      }
      return error;
    });
  }

  function resendCode(): void {
    sendRequest(async () => {
      const error = await dispatch(requestEmailCode(pendingCode));
      if (!error) {
        setDigits('');
        dispatch(toastShown(t('registration.code.resent')));
      }
      return error;
    });
  }

  function changeDigits(nextDigits: string): void {
    setDigits(nextDigits);
    setFailure(undefined);
    if (nextDigits.length === CODE_LENGTH && nextDigits !== digits) {
      submitDigits(nextDigits);
    }
  }

  return (
    <StepScreen
      {...header}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={digits.length < CODE_LENGTH}
          isBusy={isBusy}
          onPress={() => submitDigits(digits)}
        />
      }
    >
      <StepHeading title={t('registration.code.title')}>
        {t(`registration.code.${flow}.message`)}{' '}
        <AppText variant="bodyStrong">{pendingCode.email}</AppText>
        {'. '}
        {t('registration.code.lifetime')}
      </StepHeading>
      <OneTimeCodeField
        digits={digits}
        error={fieldError}
        onChange={changeDigits}
      />
      <View style={styles.actions}>
        {resendSecondsLeft > 0 ? (
          <AppText color="textSecondary">
            {t('registration.code.resendIn', {
              time: formatCountdown(resendSecondsLeft),
            })}
          </AppText>
        ) : (
          <TextLink
            label={t('registration.code.resend')}
            onPress={resendCode}
          />
        )}
        <TextLink
          label={t('registration.code.changeAddress')}
          onPress={onChangeAddress}
        />
      </View>
      {resendSecondsLeft <= 0 && (
        <AppText variant="caption" color="textSecondary">
          {t(`registration.code.${flow}.help`)}
        </AppText>
      )}
      {failure && !fieldError && (
        <ProblemDialog
          problem={getRegistrationProblem(failure.error)}
          onRetry={failure.retry}
          onClose={() => setFailure(undefined)}
        />
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingTop: spacing.xs,
  },
});
