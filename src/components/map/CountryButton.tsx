import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../common/Touchable';
import { CountryPickerSheet } from '../destinations/CountryPickerSheet';

interface CountryButtonProps {
  countryCode: string | undefined;
  accessibilityLabel?: string;
  onChange(countryCode: string): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the country picker. */
export function CountryButton({
  countryCode,
  accessibilityLabel,
  onChange,
  style,
  children,
}: CountryButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityHint={t('places.chooseCountry')}
        onPress={() => setIsPickerOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
      {isPickerOpen && (
        <CountryPickerSheet
          title={t('places.chooseCountry')}
          selectedCountryCode={countryCode}
          onSelect={selectedCountryCode => {
            setIsPickerOpen(false);
            onChange(selectedCountryCode);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
