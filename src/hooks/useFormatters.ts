import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../locales/createI18n';
import { createFormatters, type Formatters } from '../utils/formatters';
import { useRuntime } from './useRuntime';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { locale } = useRuntime().services;
  const language = resolveLanguage([i18n.language]);
  return useMemo(
    () => createFormatters(t, language, locale.getLocale()),
    [t, language, locale],
  );
}
