import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectAppearanceSetting,
  selectLanguageSetting,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ChoiceRow } from './ChoiceRow';

/** Not translated, so that a traveller finds their language from any other. */
const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch' };

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const version = useRuntime().config.appVersion;
  const language = useAppSelector(selectLanguageSetting);
  const appearance = useAppSelector(selectAppearanceSetting);
  return (
    <RowGroup>
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        value={language}
        labels={{ system: t('settings.system'), ...LANGUAGE_NAMES }}
        onChange={value => dispatch(settingsChanged({ language: value }))}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.appearance')}
        value={appearance}
        labels={{
          system: t('settings.system'),
          light: t('settings.light'),
          dark: t('settings.dark'),
        }}
        onChange={value => dispatch(settingsChanged({ appearance: value }))}
      />
      <ListRow
        leading={<IconTile icon="information-outline" />}
        title={t('settings.about.title')}
        subtitle={t('settings.about.version', { version })}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
