import { Badge, Cover, Row } from '../../../components';
import { useNow } from '../../../data';
import { useOpenPost } from '../hooks/useOpenPost';
import { formatRowSubtitle } from '../services/labels';

export default function PostRow({ post, isUnread }) {
  const openPost = useOpenPost();
  const subtitle = formatRowSubtitle(post, useNow());
  const labelParts = [
    isUnread && 'Unread',
    post.title,
    ...subtitle.split(' · '),
    post.pinned && 'Pinned',
  ];
  return (
    <Row
      leading={<Cover id={post.id} path={post.coverUrl} size={52} />}
      title={post.title}
      subtitle={subtitle}
      trailing={isUnread && <Badge dot aria-hidden />}
      lines={2}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openPost(post)}
    />
  );
}
