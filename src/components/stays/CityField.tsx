import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { findCity, searchCities } from '../../utils/citySearch';
import {
  MAX_STAY_TEXT_LENGTH,
  type StayFormValues,
} from '../../utils/stayForm';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';

const MAX_SUGGESTION_COUNT = 8;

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
  const isKnownCity = findCity(countryCode, field.value) !== undefined;
  const matches = searchCities(countryCode, field.value);
  const isSelected = matches.some(city => city.name === field.value);
  const suggestions = isSelected ? [] : matches.slice(0, MAX_SUGGESTION_COUNT);

  function getHint(): string | undefined {
    if (isKnownCity) {
      return t('stays.form.cityWithPin');
    }
    return countryCode && field.value && matches.length === 0
      ? t('stays.form.cityWithoutPin')
      : undefined;
  }

  function selectCity(name: string): void {
    Keyboard.dismiss();
    field.onChange(name);
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('stays.form.city')}
        placeholder={t('stays.form.cityPlaceholder')}
        value={field.value}
        hint={getHint()}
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
      {suggestions.length > 0 && (
        <ScrollView
          // A new query starts at the first suggestion.
          key={field.value}
          horizontal
          role="radiogroup"
          aria-label={t('stays.form.citySuggestions')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              icon="map-marker-outline"
              isSelected={false}
              onPress={() => selectCity(name)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 2 },
});
