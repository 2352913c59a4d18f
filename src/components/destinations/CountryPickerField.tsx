import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { CountryFlag } from '../common/CountryFlag';
import type { FieldDescription } from '../common/FieldFrame';
import { PickerField } from '../common/PickerField';
import { CountryPickerSheet } from './CountryPickerSheet';

interface CountryPickerFieldProps extends FieldDescription {
  /** The selected country's code. Empty while there is none. */
  value: string | null | undefined;
  onChange(countryCode: string): void;
}

/** The list is part of the app, so it needs no connection. */
export function CountryPickerField({
  value,
  onChange,
  ...description
}: CountryPickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectCountry(countryCode: string): void {
    setIsOpen(false);
    onChange(countryCode);
  }

  return (
    <>
      <PickerField
        {...description}
        valueText={value ? formatCountryName(value) : undefined}
        placeholder={t('destinations.picker.placeholder')}
        leading={value ? <CountryFlag countryCode={value} /> : undefined}
        onPress={openSheet}
      />
      {isOpen && (
        <CountryPickerSheet
          title={description.label}
          selectedCountryCode={value ?? undefined}
          onSelect={selectCountry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
