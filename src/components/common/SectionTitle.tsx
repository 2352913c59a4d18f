import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { TextLink, type TextLinkProps } from './TextLink';

interface SectionTitleProps {
  title: string;
  /** The larger style of Home's sections. */
  isProminent?: boolean;
  action?: TextLinkProps;
}

export function SectionTitle({
  title,
  isProminent = false,
  action,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant={isProminent ? 'headline' : 'captionStrong'}
        color={isProminent ? 'text' : 'textSecondary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
});
