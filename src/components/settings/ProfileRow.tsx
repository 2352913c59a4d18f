import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/selectors/profileSelectors';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

function getInitials(name: string): string {
  const [first, ...others] = name.split(/\s+/).map(([letter]) => letter);
  return [first, others.at(-1)].join('').toUpperCase();
}

export function ProfileRow(): ReactElement | null {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  if (!profile) {
    return null;
  }
  const name = profile.name ?? profile.email;
  const backgroundColor = isDark ? colors.primary : colors.header;
  return (
    <ListRow
      leading={
        <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
          <AppText variant="headline" color="onFill" allowFontScaling={false}>
            {getInitials(name)}
          </AppText>
        </View>
      }
      title={name}
      subtitle={profile.email}
      accessibilityLabel={`${t('settings.editProfile')}, ${name}`}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
