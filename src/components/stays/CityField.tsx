import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findCity, searchCities } from '../../utils/citySearch';
import {
  MAX_STAY_TEXT_LENGTH,
  type StayFormValues,
} from '../../utils/stayForm';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';
import { CitySuggestions } from './CitySuggestions';

interface CityFieldProps {
  control: Control<StayFormValues>;
  /** Empty while no country is selected. */
  countryCode: string;
}

/** Accepts any text. A name from the city list also gives the stay its map pin. */
export function CityField({
  control,
  countryCode,
}: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'city' });
  const query = useDeferredValue(field.value);
  const { isKnownCity, matches } = useMemo(
    () => ({
      isKnownCity: findCity(countryCode, query) !== undefined,
      matches: searchCities(countryCode, query),
    }),
    [countryCode, query],
  );

  function getPinHint(): string | undefined {
    if (isKnownCity) {
      return t('stays.form.cityWithPin');
    }
    return countryCode && query && matches.length === 0
      ? t('stays.form.cityWithoutPin')
      : undefined;
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('stays.form.city')}
        placeholder={t('stays.form.cityPlaceholder')}
        value={field.value}
        hint={getPinHint()}
        error={fieldState.error?.message}
        trailing={
          isKnownCity && (
            <Icon name="map-marker-check" size={20} color="successText" />
          )
        }
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        maxLength={MAX_STAY_TEXT_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <CitySuggestions
        matches={matches}
        query={query}
        onSelect={field.onChange}
      />
    </>
  );
}
