import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface HeaderCaptionProps {
  icon: IconName;
  text: string;
}

/** A line of small text on the navy header. */
export function HeaderCaption({
  icon,
  text,
}: HeaderCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={16} color="onFillSecondary" />
      <AppText variant="caption" color="onFillSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
