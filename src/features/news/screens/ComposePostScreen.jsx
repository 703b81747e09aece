import { buildEventAudience } from '@lapel/functions/shared/news/audience';
import { BLANK_CONTENT } from '@lapel/functions/shared/news/post';
import { getPostPath } from '@lapel/functions/shared/paths/news';
import { useState } from 'react';
import { FallbackScreen } from '../../../components';
import { newId, useDocument } from '../../../data';
import { useActiveOrg } from '../../organizations';
import PostComposer from '../components/composer/PostComposer';
import ConflictSheet from '../components/composer/ConflictSheet';
import { usePostEdit } from '../hooks/usePostEdit';

const DELETED = {
  icon: 'trash-outline',
  title: 'This post is gone',
  hint: 'It has been deleted.',
};

function getInitialContent(eventId) {
  if (!eventId) return BLANK_CONTENT;
  return { ...BLANK_CONTENT, eventId, audience: buildEventAudience(eventId) };
}

function EditSession({ orgId, postId, post, eventId }) {
  const postEdit = usePostEdit({ orgId, postId, post, initialContent: getInitialContent(eventId) });
  const [isComparing, setComparing] = useState(false);
  return (
    <>
      {/* Loading a colleague's revision starts a new session, which resets the body editor. */}
      <PostComposer
        key={postEdit.edit.editSessionId}
        postId={postId}
        post={post}
        postEdit={postEdit}
        onCompare={() => setComparing(true)}
      />
      {post && (
        <ConflictSheet
          visible={isComparing}
          post={post}
          postEdit={postEdit}
          onClose={() => setComparing(false)}
        />
      )}
    </>
  );
}

export default function ComposePostScreen({ route }) {
  const { orgId } = useActiveOrg();
  const [newPostId] = useState(newId);
  const { postId = newPostId, eventId } = route.params ?? {};
  const query = useDocument(getPostPath(orgId, postId));

  if (postId !== newPostId && !query.data) {
    return <FallbackScreen title="Edit post" query={query} empty={DELETED} />;
  }
  return (
    <EditSession
      key={postId}
      orgId={orgId}
      postId={postId}
      post={query.data ?? null}
      eventId={eventId}
    />
  );
}
