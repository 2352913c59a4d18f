import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitationLookup } from '../../hooks/useInvitationLookup';
import { useRuntime } from '../../hooks/useRuntime';
import {
  formatInvitationCode,
  parseInvitationCode,
} from '../../utils/invitationCode';
import { Button } from '../common/Button';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { TextField } from '../common/TextField';
import { TextLink } from '../common/TextLink';
import { ProblemDialog } from './ProblemDialog';
import { StepHeading } from './StepHeading';
import { StepScreen } from './StepScreen';

interface InvitationCodeFormProps {
  /** Submitted at once. */
  linkedCode?: string;
  /** Replaces the heading, to say why the camera is not shown. */
  notice?: ReactNode;
}

export function InvitationCodeForm({
  linkedCode = '',
  notice,
}: InvitationCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useRuntime().services;
  const { isBusy, problem, clearProblem, lookUpCode } = useInvitationLookup();
  const initialText = formatInvitationCode(linkedCode);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function submitText(submittedText: string): void {
    const code = parseInvitationCode(submittedText);
    if (code === null) {
      setError(t('registration.manual.malformed'));
    } else {
      changeText(formatInvitationCode(code));
      lookUpCode(code);
    }
  }

  async function pasteCode(): Promise<void> {
    const code = parseInvitationCode(await clipboard.readText());
    if (code === null) {
      setError(t('registration.manual.nothingToPaste'));
    } else {
      submitText(code);
    }
  }

  const submitLinkedCode = useEffectEvent(submitText);
  useEffect(() => {
    if (linkedCode) {
      submitLinkedCode(linkedCode);
    }
  }, [linkedCode]);

  return (
    <StepScreen
      stepNumber={1}
      caption={t('registration.invitation.caption')}
      title={t('registration.invitation.title')}
      footer={
        <Button
          label={t('common.continue')}
          isBusy={isBusy}
          onPress={() => submitText(text)}
        />
      }
    >
      {notice ?? (
        <StepHeading title={t('registration.manual.title')}>
          {t('registration.manual.message')}
        </StepHeading>
      )}
      <TextField
        label={t('registration.manual.label')}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        value={text}
        error={error}
        // Larger text would hide the end of the code.
        maxFontSizeMultiplier={1.3}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!notice && !linkedCode}
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
      />
      <TextLink
        icon="content-paste"
        label={t('registration.manual.paste')}
        onPress={pasteCode}
      />
      {problem && (
        <ProblemDialog
          problem={problem}
          onRetry={() => submitText(text)}
          onClose={clearProblem}
        />
      )}
      <DiscardChangesGuard hasUnsavedChanges={text !== initialText} />
    </StepScreen>
  );
}
