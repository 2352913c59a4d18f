import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UNREACHABLE_ERROR, type ApiError } from '../../api/apiError';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import { startCheckInTimer } from '../../store/thunks/checkInThunks';
import {
  isDeadlineValid,
  resolveDeadline,
  type DeadlineSelection,
} from '../../utils/deadlineSelection';
import { HOUR_MS } from '../../utils/time';
import { Button } from '../common/Button';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { HeroScreen } from '../common/HeroScreen';
import { HeroTitleBar } from '../common/HeroTitleBar';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { DeadlineStepper } from './DeadlineStepper';
import { DurationChips } from './DurationChips';
import { TimerFacts } from './TimerFacts';
import { TimerStartError } from './TimerStartError';

const MAX_NOTE_LENGTH = 4000;

export function TimerForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useCurrentTime(5_000);
  const isOnline = useAppSelector(selectIsOnline);
  const [selection, setSelection] = useState<DeadlineSelection>({
    durationMs: HOUR_MS,
  });
  const [note, setNote] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const [unconfirmedDueAt, setUnconfirmedDueAt] = useState<number | null>(null);
  const dueAt = resolveDeadline(selection, now);

  async function submitTimer(): Promise<void> {
    setIsSubmitting(true);
    const requestError = await dispatch(startCheckInTimer(dueAt, note));
    if (isOnline && requestError?.code === UNREACHABLE_ERROR.code) {
      // Only one timer can run, so the first such request determines the deadline.
      setUnconfirmedDueAt(unconfirmedDueAt ?? dueAt);
    }
    setError(requestError);
    setIsSubmitting(false);
  }

  const hero = (
    <>
      <HeroTitleBar title={t('extras.checkIn.title')} />
      <DeadlineStepper
        dueAt={dueAt}
        now={now}
        onChange={value => setSelection({ dueAt: value })}
      />
    </>
  );
  const footer = (
    <>
      {error && (
        <TimerStartError error={error} unconfirmedDueAt={unconfirmedDueAt} />
      )}
      <Button
        label={t('extras.checkIn.form.start')}
        icon="timer-play-outline"
        isBusy={isSubmitting}
        isDisabled={!isDeadlineValid(dueAt, now)}
        onPress={submitTimer}
      />
    </>
  );

  return (
    <HeroScreen hero={hero} footer={footer}>
      <DurationChips
        selectedMs={'durationMs' in selection ? selection.durationMs : null}
        onSelect={durationMs => setSelection({ durationMs })}
      />
      {!isOnline && !error && (
        <Notice
          icon="cloud-off-outline"
          tone="warning"
          message={t('extras.checkIn.form.offline')}
        />
      )}
      <TextField
        label={t('extras.checkIn.note.label')}
        hint={t('extras.checkIn.note.hint')}
        placeholder={t('extras.checkIn.note.placeholder')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        textAlignVertical="top"
        style={styles.note}
      />
      <TimerFacts />
      <DiscardChangesGuard hasUnsavedChanges={note.trim() !== ''} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 84 } });
