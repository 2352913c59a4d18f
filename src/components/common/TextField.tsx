import { useState, type ReactElement, type ReactNode } from 'react';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, type FieldDescription } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends AppTextInputProps, FieldDescription {
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}
