import { postParser } from '@lapel/functions/shared/news/markdown';
import { useMemo } from 'react';
import { Platform, ScrollView, StyleSheet, Text as Span, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { Divider, Text } from '../../../../components';
import { fonts, radius, space, themedStyles, useTheme } from '../../../../theme';
import { EventCard } from '../../../events';
import PostFigure from './PostFigure';
import PostLink from './PostLink';

const MAJOR_HEADING_TYPES = ['heading1', 'heading2'];
const MIN_CELL_WIDTH = 104;

/** Returns the `Text` props for a run of text. `ancestors` starts with the nearest AST node. */
function getTextProps(ancestors, styles) {
  const [{ type, attributes }] = ancestors;
  if (type.startsWith('heading')) {
    const isMajor = MAJOR_HEADING_TYPES.includes(type);
    return {
      role: 'heading',
      'aria-level': isMajor ? 2 : 3,
      weight: 'bold',
      style: isMajor ? styles.majorHeading : styles.minorHeading,
    };
  }
  if (type === 'th' || type === 'td') {
    const align = attributes.style?.replace('text-align:', '');
    return { variant: 'body', weight: type === 'th' ? 'semiBold' : 'regular', align };
  }
  const isQuoted = ancestors.some((node) => node.type === 'blockquote');
  return { tone: isQuoted ? 'secondary' : 'text' };
}

function getListMarker(item, list) {
  if (list.type === 'bullet_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

/** A rule is `(node, children, ancestors) => element`, keyed by markdown-it's token type. */
function createRenderRules(styles, fontScale) {
  // A fixed basis makes cells wrap inside the horizontal scroll view and keeps columns aligned.
  const cellStyle = [styles.tableCell, { width: MIN_CELL_WIDTH * fontScale }];
  const renderView = (node, children, style, role) => (
    <View key={node.key} role={role} style={style}>
      {children}
    </View>
  );
  const renderSpan = (node, children, style) => (
    <Span key={node.key} style={style}>
      {children}
    </Span>
  );
  const renderHeading = (node, children) => renderView(node, children, styles.heading);

  return {
    body: (node, children) => renderView(node, children, styles.body),
    paragraph: (node, children) => renderView(node, children),
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    heading4: renderHeading,
    heading5: renderHeading,
    heading6: renderHeading,
    blockquote: (node, children) => renderView(node, children, styles.quote),
    bullet_list: (node, children) => renderView(node, children, styles.list, 'list'),
    ordered_list: (node, children) => renderView(node, children, styles.list, 'list'),
    list_item: (node, children, [list]) => (
      <View key={node.key} role="listitem" style={styles.listItem}>
        <Text variant="article" style={styles.listMarker}>
          {getListMarker(node, list)}
        </Text>
        <View style={styles.listContent}>{children}</View>
      </View>
    ),
    table: (node, children) => (
      <ScrollView
        key={node.key}
        horizontal
        tabIndex={0}
        style={styles.tableFrame}
        contentContainerStyle={styles.grow}
      >
        <View role="table" style={styles.grow}>
          {children}
        </View>
      </ScrollView>
    ),
    thead: (node, children) => renderView(node, children, styles.tableHead, 'rowgroup'),
    tbody: (node, children) => renderView(node, children, undefined, 'rowgroup'),
    tr: (node, children) =>
      renderView(node, children, [styles.tableRow, node.index > 0 && styles.tableRule], 'row'),
    th: (node, children) => renderView(node, children, cellStyle, 'columnheader'),
    td: (node, children) => renderView(node, children, cellStyle, 'cell'),
    hr: (node) => <Divider key={node.key} style={styles.divider} />,
    fence: (node) => (
      <Text key={node.key} selectable style={[styles.code, styles.codeBlock]}>
        {node.content.trimEnd()}
      </Text>
    ),
    figure: (node) => <PostFigure key={node.key} {...node.sourceMeta} />,
    event_card: ({ key, sourceMeta }) => (
      <EventCard key={key} orgId={sourceMeta.orgId} eventId={sourceMeta.eventId} />
    ),
    textgroup: (node, children, ancestors) => (
      <Text key={node.key} selectable variant="article" {...getTextProps(ancestors, styles)}>
        {children}
      </Text>
    ),
    text: (node) => node.content,
    softbreak: () => '\n',
    strong: (node, children) => renderSpan(node, children, styles.bold),
    em: (node, children) => renderSpan(node, children, styles.italic),
    s: (node, children) => renderSpan(node, children, styles.strikethrough),
    code_inline: (node) => renderSpan(node, node.content, styles.code),
    link: (node, children) => (
      <PostLink key={node.key} url={node.attributes.href}>
        {children}
      </PostLink>
    ),
  };
}

export default function PostBody({ body }) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const rules = useMemo(() => createRenderRules(styles, fontScale), [styles, fontScale]);
  return (
    <Markdown markdownit={postParser} rules={rules}>
      {body}
    </Markdown>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { gap: 14 },
  grow: { flexGrow: 1 },
  heading: { marginTop: 6, marginBottom: -space.sm },
  majorHeading: { fontSize: 20, lineHeight: 27 },
  minorHeading: { fontSize: 17, lineHeight: 24 },
  quote: { gap: space.sm, paddingLeft: 14, borderLeftWidth: 4, borderLeftColor: colors.accent },
  list: { gap: space.xs },
  listItem: { flexDirection: 'row', gap: space.xs },
  listMarker: { minWidth: 20, textAlign: 'center' },
  listContent: { flex: 1, gap: space.xs },
  tableFrame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  tableHead: { backgroundColor: colors.field },
  tableRow: { flexDirection: 'row' },
  tableRule: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  tableCell: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 9 },
  divider: { marginVertical: space.sm },
  bold: { fontFamily: fonts.bold },
  italic: { fontFamily: fonts.italic },
  strikethrough: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    backgroundColor: colors.field,
  },
  codeBlock: { overflow: 'hidden', padding: space.md, borderRadius: radius.control },
}));
