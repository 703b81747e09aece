import { Badge, Cover, Row } from '../../../components';
import { useNow } from '../../../data';
import { useOpenPost } from '../hooks/useOpenPost';
import { formatAccessibilityLabel, formatRowSubtitle } from '../services/labels';

export default function PostRow({ post, isUnread }) {
  const openPost = useOpenPost();
  const now = useNow();
  return (
    <Row
      leading={<Cover id={post.id} path={post.coverUrl} size={52} />}
      title={post.title}
      subtitle={formatRowSubtitle(post, now)}
      trailing={isUnread && <Badge dot aria-hidden />}
      lines={2}
      label={formatAccessibilityLabel({ post, isUnread, now })}
      onPress={() => openPost(post)}
    />
  );
}
