import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { HaloIcon } from '../../components/common/HaloIcon';
import { Icon } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../store/hooks';
import { openContentLink } from '../../store/thunks/contentLinkThunks';
import { spacing } from '../../theme/metrics';

const CREDITS = [
  {
    subject: 'cities',
    name: 'GeoNames',
    icon: 'city-variant-outline',
    url: 'https://www.geonames.org',
  },
  {
    subject: 'outlines',
    name: 'Natural Earth',
    icon: 'earth',
    url: 'https://www.naturalearthdata.com',
  },
  {
    subject: 'borders',
    name: 'country-coder',
    icon: 'vector-polygon',
    url: 'https://github.com/rapideditor/country-coder',
  },
  {
    subject: 'flags',
    name: 'country-flag-icons',
    icon: 'flag-outline',
    url: 'https://gitlab.com/catamphetamine/country-flag-icons',
  },
  {
    subject: 'icons',
    name: 'Material Design Icons',
    icon: 'shape-outline',
    url: 'https://pictogrammers.com/library/mdi/',
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const version = useRuntime().config.appVersion;

  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <HaloIcon
          icon="shield-airplane"
          foreground="onFill"
          background="primary"
          size={112}
        />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText color="textSecondary" selectable>
          {t('settings.about.version', { version })}
        </AppText>
      </View>
      <SectionTitle title={t('settings.about.credits')} />
      <RowGroup>
        {CREDITS.map(({ subject, name, icon, url }) => (
          <ListRow
            key={subject}
            leading={<IconTile icon={icon} />}
            title={name}
            subtitle={t(`settings.about.credit.${subject}`)}
            trailing={
              <Icon name="open-in-new" size={18} color="controlBorder" />
            }
            onPress={() => dispatch(openContentLink(url))}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('settings.about.translation')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
});
