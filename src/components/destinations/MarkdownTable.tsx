import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

const MIN_COLUMN_WIDTH = 104;

interface MarkdownTableProps {
  columnCount: number;
  children: ReactNode;
}

/** Fills the available width, and scrolls sideways when its columns need more. */
export function MarkdownTable({
  columnCount,
  children,
}: MarkdownTableProps): ReactElement {
  const width =
    columnCount * MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.table}
    >
      <View style={[styles.table, { width }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ table: { flexGrow: 1 } });
