import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeroTitleBarProps {
  title: string;
  color?: ColorName;
}

/** The back button and title at the top of a HeroScreen's `hero`. */
export function HeroTitleBar({
  title,
  color = 'onFill',
}: HeroTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        color={color}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="headline"
        color={color}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  title: { flex: 1 },
});
