import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const MIN_ROW_HEIGHT = 56;
const MIN_TEXT_WIDTH = 104;

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Moves below the text when both do not fit on one line. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={subtitleLineCount}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && (
        <Icon name="chevron-right" size={20} color="controlBorder" />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
