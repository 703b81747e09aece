import { Notice, QueryView, Screen, Skeleton } from '../../../components';
import { useActiveOrg } from '../../organizations';
import MorePosts from '../components/reader/MorePosts';
import PostArticle from '../components/reader/PostArticle';
import ReadCountRow from '../components/reader/ReadCountRow';
import { usePostMenu } from '../hooks/usePostMenu';
import { usePostReader } from '../hooks/usePostReader';

const UNAVAILABLE = {
  icon: 'eye-off-outline',
  tone: 'neutral',
  title: "This post isn't available",
  hint: 'It may have been withdrawn, or written for a different audience.',
};

export default function PostScreen({ navigation, route }) {
  const { orgId, postId } = route.params;
  const activeOrg = useActiveOrg();
  const { query, isPublished, isSaved, toggleSaved, sharePost } = usePostReader({ orgId, postId });
  const openMenu = usePostMenu();
  const isActiveOrg = activeOrg.orgId === orgId;
  const canManage = isActiveOrg && activeOrg.isStaff;

  const actions = [
    isActiveOrg && {
      icon: isSaved ? 'bookmark' : 'bookmark-outline',
      tone: isSaved ? 'accent' : 'icon',
      label: isSaved ? 'Remove from saved' : 'Save post',
      onPress: toggleSaved,
    },
    { icon: 'share-outline', label: 'Share', onPress: sharePost },
    canManage && {
      icon: 'ellipsis-vertical',
      label: 'Manage post',
      onPress: () => openMenu(query.data),
    },
  ];
  const editAction = {
    title: 'Edit',
    onPress: () => navigation.replace('ComposePost', { postId }),
  };

  function renderStaffPanel(post) {
    if (isPublished) return canManage && <ReadCountRow post={post} />;
    return (
      <Notice
        tone="warning"
        message="Not published. Only staff can see this."
        action={canManage && editAction}
      />
    );
  }

  return (
    <Screen scroll padded={false} actions={isPublished ? actions : []}>
      <QueryView query={query} empty={UNAVAILABLE} skeleton={<Skeleton shape="card" count={1} />}>
        {(post) => (
          <PostArticle
            post={post}
            header={renderStaffPanel(post)}
            footer={isActiveOrg && isPublished && <MorePosts post={post} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
