import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { draftChanged, selectDraft } from '../../store/slices/draftsSlice';
import { sendMessage } from '../../store/thunks/messageThunks';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { IconButton } from '../common/IconButton';

const MAX_MESSAGE_LENGTH = 4000;
const MAX_INPUT_HEIGHT = 134;

interface MessageComposerProps {
  threadId: string;
}

export function MessageComposer({
  threadId,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectDraft(state, threadId));
  const [isFocused, setIsFocused] = useState(false);
  const body = draft.trim();
  const borderColor = isFocused ? colors.link : colors.controlBorder;

  function changeDraft(text: string): void {
    dispatch(draftChanged({ threadId, text }));
  }

  function sendDraft(): void {
    dispatch(sendMessage(threadId, body));
    changeDraft('');
  }

  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}
    >
      <View style={styles.field}>
        {/* This invisible copy of the draft gives the input its height. */}
        <AppText aria-hidden style={[styles.text, styles.invisible]}>
          {`${draft} `}
        </AppText>
        <AppTextInput
          multiline
          aria-label={t('messages.composer.label')}
          placeholder={t('messages.composer.label')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft}
          onChangeText={changeDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.text]}
        />
      </View>
      <IconButton
        icon="send"
        label={t('messages.composer.send')}
        color="onFill"
        fill={body ? 'primary' : 'transparent'}
        isDisabled={!body}
        onPress={sendDraft}
        style={styles.sendButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    overflow: 'hidden',
  },
  text: { fontSize: 16, lineHeight: 22, paddingVertical: 11 },
  invisible: { opacity: 0 },
  sendButton: { borderRadius: radii.control - spacing.xs },
});
