import { formatRelative } from '@lapel/functions/shared/format';
import { POST_TYPE_LABELS } from '@lapel/functions/shared/news/post';
import { membershipPath } from '@lapel/functions/shared/paths/core';
import { joinLabels } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { Button, Cover, Inline, Sheet, Text, toast, useDialogs } from '../../../../components';
import { useDocument, useNow } from '../../../../data';
import { radius } from '../../../../theme';
import { useAudienceLabel } from '../../hooks/useAudienceLabel';
import PostBody from '../reader/PostBody';

function StoredVersion({ post }) {
  const now = useNow();
  const { orgId, updatedById } = post;
  const { data: colleague } = useDocument(updatedById && membershipPath(orgId, updatedById));
  const settings = [
    POST_TYPE_LABELS[post.type],
    useAudienceLabel(post),
    post.isPublic && 'Public',
    post.sendEmail && 'By email',
  ];
  return (
    <>
      <Text variant="secondary">
        {`Saved by ${colleague?.name ?? 'a colleague'} · ${formatRelative(post.updatedAt, now)}\n`}
        {joinLabels(...settings)}
      </Text>
      {post.coverUrl ? <Cover id={post.id} path={post.coverUrl} style={styles.cover} /> : null}
      <Text variant="title">{post.title || 'Untitled'}</Text>
      <PostBody body={post.body} />
    </>
  );
}

/** Shows the stored revision of `post`, and asks how to resolve its conflict with `postEdit`. */
export default function ConflictSheet({ visible, post, postEdit, onClose }) {
  const { confirm } = useDialogs();

  function keepBothVersions() {
    postEdit.saveAsCopy();
    onClose();
    toast.show('Your version is now a separate draft.');
  }

  function keepLocalVersion() {
    postEdit.overwriteStoredPost();
    onClose();
  }

  async function keepStoredVersion() {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: "You'll carry on from your colleague's version.",
      action: 'Discard',
      danger: true,
    });
    if (!isConfirmed) return;
    await postEdit.discardChanges();
    onClose();
  }

  const footer = (
    <>
      <Inline>
        <Button kind="tinted" title="Use theirs" onPress={keepStoredVersion} style={styles.fill} />
        <Button kind="tinted" title="Use mine" onPress={keepLocalVersion} style={styles.fill} />
      </Inline>
      <Button title="Keep both" onPress={keepBothVersions} />
    </>
  );

  return (
    <Sheet visible={visible} title="Your colleague's version" footer={footer} onClose={onClose}>
      <StoredVersion post={post} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { borderRadius: radius.card },
});
