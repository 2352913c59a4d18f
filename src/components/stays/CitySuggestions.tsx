import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { City } from '../../utils/cities';
import { Chip } from '../common/Chip';

const MAX_SUGGESTION_COUNT = 8;

interface CitySuggestionsProps {
  matches: City[];
  query: string;
  onSelect(name: string): void;
}

function CitySuggestionsView({
  matches,
  query,
  onSelect,
}: CitySuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [matches]);

  function selectCity(name: string): void {
    Keyboard.dismiss();
    onSelect(name);
  }

  if (matches.length === 0 || matches.some(city => city.name === query)) {
    return null;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('stays.form.citySuggestions')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.suggestions}
      contentContainerStyle={styles.chips}
    >
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(({ name }, index) => (
        <Chip
          // With index keys a new query updates the chips instead of remounting them.
          key={index}
          label={name}
          icon="map-marker-outline"
          isSelected={false}
          onPress={() => selectCity(name)}
        />
      ))}
    </ScrollView>
  );
}

/** The cities that match `query`, until `query` is the name of one of them. */
export const CitySuggestions = memo(CitySuggestionsView);

const styles = StyleSheet.create({
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 2 },
});
