import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../locales/createI18n';
import { searchCountries } from '../utils/countrySearch';

interface CountrySearch {
  query: string;
  setQuery(query: string): void;
  /** Lags behind `query` while the traveller types, so that rendering rows never delays a keystroke. */
  countryCodes: string[];
  /** Whether `countryCodes` is the result of a query rather than the complete list. */
  isFiltered: boolean;
}

export function useCountrySearch(): CountrySearch {
  const language = resolveLanguage([useTranslation().i18n.language]);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const countryCodes = useMemo(
    () => searchCountries(deferredQuery, language),
    [deferredQuery, language],
  );
  return { query, setQuery, countryCodes, isFiltered: deferredQuery !== '' };
}
