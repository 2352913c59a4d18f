import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { FieldError } from '../common/FieldError';

export const CODE_LENGTH = 6;

/** A whole code in pasted text takes precedence over earlier and surrounding digits. */
function extractDigits(text: string, previousDigits: string): string {
  const addedText = text.startsWith(previousDigits)
    ? text.slice(previousDigits.length)
    : text;
  const code = /\d{3}[\s-]?\d{3}/.exec(addedText)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface OneTimeCodeFieldProps {
  digits: string;
  error?: string;
  onChange(digits: string): void;
}

/** Six boxes under one transparent input, so that paste, autofill and screen readers work. */
export function OneTimeCodeField({
  digits,
  error,
  onChange,
}: OneTimeCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function renderBox(index: number): ReactElement {
    const isActive = isFocused && index === digits.length;
    const idleColor = isActive ? colors.link : colors.controlBorder;
    const borderColor = error ? colors.dangerText : idleColor;
    return (
      <View
        key={index}
        style={[styles.box, isActive && styles.activeBox, { borderColor }]}
      >
        <AppText variant="title">{digits[index]}</AppText>
      </View>
    );
  }

  return (
    <>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => renderBox(index))}
        </View>
        <AppTextInput
          aria-label={t('registration.code.label')}
          accessibilityHint={error}
          value={digits}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          onChangeText={text => onChange(extractDigits(text, digits))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            StyleSheet.absoluteFill,
            styles.input,
            { color: colors.transparent },
          ]}
        />
      </View>
      {error && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  activeBox: { borderWidth: 2 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02 },
});
