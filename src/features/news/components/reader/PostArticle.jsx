import { formatDate } from '@lapel/functions/shared/format';
import { EVERYONE_AUDIENCE } from '@lapel/functions/shared/news/audience';
import { formatPostLabel, getTrailingEventId } from '@lapel/functions/shared/news/post';
import { joinLabels } from '@lapel/functions/shared/text';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Cover, Gutter, Inline, Pill, Stack, Text } from '../../../../components';
import { space } from '../../../../theme';
import { EventCard } from '../../../events';
import { useAudienceLabel } from '../../hooks/useAudienceLabel';
import PostBody from './PostBody';

function AudiencePill({ post }) {
  return <Pill tone="neutral" icon="lock-closed" label={useAudienceLabel(post)} />;
}

function formatByline({ authorName, publishedAt, editedAt }) {
  const date = publishedAt && formatDate(publishedAt, { style: 'long' });
  const editMark = editedAt && `Edited ${formatDate(editedAt, { style: 'short' })}`;
  return joinLabels(authorName, date, editMark);
}

/** Renders a post for the reader and for the composer's preview. `header` precedes the body. */
export default function PostArticle({ post, header, footer }) {
  const { eventId, body } = post;
  const trailingEventId = useMemo(() => getTrailingEventId({ eventId, body }), [eventId, body]);

  return (
    <>
      <Cover id={post.id} path={post.coverUrl} height={post.coverUrl ? 208 : undefined} />
      <Gutter width={20} style={styles.article}>
        <Stack gap={6}>
          <Text variant="label" tone="accent">
            {formatPostLabel(post)}
          </Text>
          <Text selectable role="heading" aria-level={1} variant="hero" style={styles.title}>
            {post.title}
          </Text>
        </Stack>
        <Inline>
          <Avatar
            id={post.authorId}
            name={post.authorName}
            photoUrl={post.authorPhotoUrl}
            size={28}
          />
          <Text variant="secondary" style={styles.byline}>
            {formatByline(post)}
          </Text>
        </Inline>
        {post.audience !== EVERYONE_AUDIENCE && <AudiencePill post={post} />}
        {header}
        <PostBody body={body} />
        {trailingEventId ? <EventCard orgId={post.orgId} eventId={trailingEventId} /> : null}
        {footer}
      </Gutter>
    </>
  );
}

const styles = StyleSheet.create({
  article: { gap: 14, paddingTop: 18, paddingBottom: space.sm },
  title: { fontSize: 27, lineHeight: 34 },
  byline: { flex: 1 },
});
