import { useMemo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import type { Colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { typography } from '../../theme/typography';
import { MARKDOWN_RULES } from './markdownRules';

/** The library's default typographer would turn "(c)" in a legal reference into "©". */
const PARSER = MarkdownIt({ typographer: false });

/** A node type that is not listed keeps the library's style. */
function createStyles(colors: Colors): Record<string, TextStyle> {
  const cell = { ...typography.caption, flex: 1, padding: spacing.sm };
  const list = { gap: spacing.xs };
  const minorHeading = {
    ...typography.bodyStrong,
    color: colors.textSecondary,
  };
  return {
    body: { ...typography.body, gap: spacing.md },
    paragraph: { flexDirection: 'column' },
    heading1: typography.title,
    heading2: { ...typography.headline, fontSize: 19, fontWeight: '700' },
    heading3: { ...typography.bodyStrong, fontSize: 16 },
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    headingSpacing: { marginTop: spacing.sm, marginBottom: -spacing.xs },
    strong: { fontWeight: '600' },
    em: { fontStyle: 'italic' },
    s: { textDecorationLine: 'line-through' },
    blockquote: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.tile,
      backgroundColor: colors.warningTile,
    },
    bullet_list: list,
    ordered_list: list,
    list_item: { flexDirection: 'row', gap: spacing.sm },
    listMarker: { minWidth: spacing.lg },
    listContent: { flex: 1, gap: spacing.xs },
    code_inline: { backgroundColor: colors.background },
    code_block: { color: colors.text },
    fence: { color: colors.text },
    hr: { height: 1, backgroundColor: colors.border },
    thead: {
      backgroundColor: colors.background,
      borderTopLeftRadius: spacing.sm,
      borderTopRightRadius: spacing.sm,
    },
    tr: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    th: { ...cell, fontWeight: '600' },
    td: cell,
  };
}

interface MarkdownTextProps {
  markdown: string;
}

/** Renders no HTML, loads no images, and opens only http(s), tel and mailto links. */
export function MarkdownText({ markdown }: MarkdownTextProps): ReactElement {
  const { colors } = useTheme();
  const styles = useMemo(() => createStyles(colors), [colors]);
  return (
    <Markdown
      markdownit={PARSER}
      rules={MARKDOWN_RULES}
      style={styles}
      mergeStyle={false}
    >
      {markdown}
    </Markdown>
  );
}
