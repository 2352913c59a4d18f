import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { TextLink, type TextLinkProps } from './TextLink';

const STATUS_ICONS = {
  done: { name: 'check-circle', color: 'successText' },
  running: { name: 'sync', color: 'warningText' },
  limited: { name: 'alert-circle-outline', color: 'warningText' },
  failed: { name: 'alert-circle', color: 'dangerText' },
  upcoming: { name: 'circle-outline', color: 'controlBorder' },
} as const;

export interface Step {
  status: keyof typeof STATUS_ICONS;
  /** Must state the status in words, because the icon is decorative. */
  title: string;
  detail?: string;
  action?: TextLinkProps;
}

interface StepListProps {
  steps: Step[];
}

export function StepList({ steps }: StepListProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {steps.map(({ status, title, detail, action }, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.marker}>
            <Icon size={24} {...STATUS_ICONS[status]} />
            {index < steps.length - 1 && (
              <View
                style={[styles.connector, { backgroundColor: colors.border }]}
              />
            )}
          </View>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            {detail && (
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            )}
            {action && <TextLink {...action} />}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  step: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2 },
  text: { flex: 1, paddingBottom: spacing.md },
});
