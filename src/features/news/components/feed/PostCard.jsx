import { formatRelative } from '@lapel/functions/shared/format';
import { formatPostLabel } from '@lapel/functions/shared/news/post';
import { hasSearchWord } from '@lapel/functions/shared/news/search';
import { Text as Span, View } from 'react-native';
import { Avatar, Badge, Card, Cover, Icon, Inline, Stack, Text } from '../../../../components';
import { useNow } from '../../../../data';
import { fonts, space, themedStyles, useTheme } from '../../../../theme';
import { useOpenPost } from '../../hooks/useOpenPost';

function highlightMatches(text, searchText, style) {
  if (!searchText) return text;
  return text.split(/(\s+)/).map((word, index) => {
    if (!hasSearchWord(word, searchText)) return word;
    return (
      <Span key={index} style={style}>
        {word}
      </Span>
    );
  });
}

/** A `compact` card omits the cover. Words that match `searchText` are highlighted. */
export default function PostCard({ post, isUnread, compact, hasByline = true, searchText }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const openPost = useOpenPost();
  const now = useNow();
  const hasCover = !compact && (post.type === 'newsletter' || Boolean(post.coverUrl));
  const time = formatRelative(post.publishedAt, now);
  const Byline = isLargeText ? Stack : Inline;

  return (
    <Card padded={false} onPress={() => openPost(post)}>
      {hasCover && <Cover id={post.id} path={post.coverUrl} height={144} />}
      <View style={styles.content}>
        <Inline gap="xs">
          {post.pinned && <Icon name="pin" size={13} tone="accent" />}
          <Text variant="label" tone="accent" style={styles.fill}>
            {post.pinned ? `Pinned · ${formatPostLabel(post)}` : formatPostLabel(post)}
          </Text>
          {isUnread && <Badge dot accessible={false} />}
        </Inline>
        <Text variant="headline">{highlightMatches(post.title, searchText, styles.match)}</Text>
        {post.excerpt ? (
          <Text tone="secondary" numberOfLines={2} style={styles.excerpt}>
            {highlightMatches(post.excerpt, searchText, styles.match)}
          </Text>
        ) : null}
        {hasByline && (
          <Inline style={styles.byline}>
            <Avatar
              id={post.authorId}
              name={post.authorName}
              photoUrl={post.authorPhotoUrl}
              size={22}
            />
            <Byline gap={0} fill>
              <Text variant="secondary" numberOfLines={1} style={styles.author}>
                {post.authorName}
              </Text>
              <Text variant="secondary">{isLargeText ? time : ` · ${time}`}</Text>
            </Byline>
          </Inline>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { padding: 14, gap: space.xs },
  fill: { flex: 1 },
  excerpt: { fontSize: 14, lineHeight: 20 },
  byline: { marginTop: 6 },
  author: { flexShrink: 1 },
  match: { color: colors.accent, fontFamily: fonts.bold },
}));
