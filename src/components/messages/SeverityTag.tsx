import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MessageRead } from '../../api/generatedApi';
import { TONES } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { getTagLabel, getTagName } from '../../utils/messageText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TAG_APPEARANCES } from './tagAppearance';

interface SeverityTagProps {
  message: MessageRead;
}

export function SeverityTag({
  message,
}: SeverityTagProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = getTagName(message);
  if (!name) {
    return null;
  }
  const { icon, tone } = TAG_APPEARANCES[name];
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {getTagLabel(t, message)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
