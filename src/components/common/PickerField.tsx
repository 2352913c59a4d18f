import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { FieldFrame, type FieldDescription } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldDescription {
  valueText: string | undefined;
  placeholder: string;
  leading?: ReactNode;
  onPress(): void;
}

/** A form field whose value is chosen in a picker. */
export function PickerField({
  valueText,
  placeholder,
  leading,
  onPress,
  ...description
}: PickerFieldProps): ReactElement {
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...description}>
      <Touchable
        aria-label={`${description.label}, ${text}`}
        onPress={onPress}
        style={styles.control}
      >
        {leading}
        <AppText
          color={valueText ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  value: { flex: 1, fontSize: 16 },
});
