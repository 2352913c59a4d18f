import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { RowGroup } from './RowGroup';

interface SkeletonProps {
  rowCount?: number;
}

/** The loading state of a group of rows. */
export function Skeleton({ rowCount = 3 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.border };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
    >
      <RowGroup>
        {Array.from({ length: rowCount }, (_value, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.titleLine, fill]} />
              <View style={[styles.subtitleLine, fill]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radii.tile },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '55%', height: 12, borderRadius: radii.pill },
  subtitleLine: { width: '85%', height: 10, borderRadius: radii.pill },
});
