import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../locales/createI18n';
import { searchCountries } from '../utils/countrySearch';

interface CountrySearch {
  query: string;
  setQuery(query: string): void;
  /** Lags behind `query` while the traveller types, so that rendering rows never delays a keystroke. */
  deferredQuery: string;
  /** The matches of `deferredQuery`. */
  countryCodes: string[];
}

export function useCountrySearch(): CountrySearch {
  const language = resolveLanguage([useTranslation().i18n.language]);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const countryCodes = useMemo(
    () => searchCountries(deferredQuery, language),
    [deferredQuery, language],
  );
  return { query, setQuery, deferredQuery, countryCodes };
}
