import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';

interface ThreadTimeProps {
  time: string;
  isUnread: boolean;
}

/** The time of a thread, with its unread dot. */
export function ThreadTime({ time, isUnread }: ThreadTimeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {time}
      </AppText>
      {isUnread && (
        <View style={[styles.dot, { backgroundColor: colors.link }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
