import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface DetailRowProps {
  icon: IconName;
  text: string;
  action?: ReactNode;
}

export function DetailRow({
  icon,
  text,
  action,
}: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="textSecondary" />
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  action: { margin: -spacing.md },
});
