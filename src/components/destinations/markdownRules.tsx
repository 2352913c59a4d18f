import { Text, View } from 'react-native';
import {
  hasParents,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { AppText } from '../common/AppText';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownTable } from './MarkdownTable';

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <View
    key={node.key}
    accessible
    role="heading"
    style={node.index > 0 && styles.headingSpacing}
  >
    {children}
  </View>
);

const renderLink: RenderFunction = (node, children) => (
  <MarkdownLink key={node.key} url={node.attributes.href}>
    {children}
  </MarkdownLink>
);

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  return list?.type === 'ordered_list'
    ? `${Number(list.attributes.start ?? 1) + item.index}.`
    : '•';
}

function countColumns(table: ASTNode): number {
  const headerRow = table.children[0]?.children[0];
  return headerRow?.children.length ?? 1;
}

export const MARKDOWN_RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  link: renderLink,
  blocklink: renderLink,
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  softbreak: node => <Text key={node.key}> </Text>,
  // Outside a text group, the groups before and after the break are already on separate lines.
  hardbreak: (node, _children, parents) =>
    hasParents(parents, 'textgroup') && <Text key={node.key}>{'\n'}</Text>,
  // Loading an image would tell its host which country the traveller is reading about.
  image: (node, _children, parents) => (
    <AppText
      key={node.key}
      color={hasParents(parents, 'blocklink') ? 'infoText' : 'textSecondary'}
    >
      {node.attributes.alt}
    </AppText>
  ),
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.list_item}>
      <AppText align="right" style={styles.listMarker}>
        {getListMarker(node, list)}
      </AppText>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
  table: (node, children) => (
    <MarkdownTable key={node.key} columnCount={countColumns(node)}>
      {children}
    </MarkdownTable>
  ),
};
