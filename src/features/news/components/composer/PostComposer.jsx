import { draftContentSchema, publishableContentSchema } from '@lapel/functions/shared/news/post';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, IconButton, Notice, Screen, toast } from '../../../../components';
import { useActiveOrg } from '../../../organizations';
import { useBodyEditor } from '../../hooks/useBodyEditor';
import { useComposerMenu } from '../../hooks/useComposerMenu';
import BodyEditor from './BodyEditor';
import ComposerHeading from './ComposerHeading';
import FormattingToolbar from './FormattingToolbar';
import PostFields from './PostFields';
import PostPreview from './PostPreview';
import PublishSheet from './PublishSheet';

/** Returns the validation message for each invalid field of `content`. */
function getFieldErrors(schema, content) {
  const issues = schema.safeParse(content).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

export default function PostComposer({ postId, post, postEdit, onCompare }) {
  const { orgId } = useActiveOrg();
  const { content, updateContent, hasConflict } = postEdit;
  const editor = useBodyEditor({
    initialBody: content.body,
    onChange: (body) => updateContent({ body }),
  });
  const openMenu = useComposerMenu({ orgId, postId, postEdit });
  const [isPreviewing, setPreviewing] = useState(false);
  const [isPublishOpen, setPublishOpen] = useState(false);
  const [hasPressedNext, setPressedNext] = useState(false);
  const errors = getFieldErrors(
    hasPressedNext ? publishableContentSchema : draftContentSchema,
    content,
  );

  // The back arrow, the swipe and Android's back button leave the preview before the screen.
  usePreventRemove(isPreviewing, () => setPreviewing(false));

  function handleNext() {
    Keyboard.dismiss();
    setPreviewing(false);
    setPressedNext(true);
    const [firstError] = Object.values(getFieldErrors(publishableContentSchema, content));
    if (hasConflict) onCompare();
    else if (firstError) toast.error(firstError);
    else setPublishOpen(true);
  }

  const conflictNotice = (
    <Notice
      tone="warning"
      message="A colleague has changed this post. Your version is kept on this phone."
      action={{ title: 'Compare', onPress: onCompare }}
    />
  );
  const actions = (
    <>
      <IconButton
        icon={isPreviewing ? 'create-outline' : 'eye-outline'}
        label={isPreviewing ? 'Back to writing' : 'Preview'}
        onPress={() => setPreviewing(!isPreviewing)}
      />
      {!isPreviewing && (
        <IconButton icon="ellipsis-vertical" label="Post options" onPress={openMenu} />
      )}
      <Button size="small" title="Next" onPress={handleNext} style={styles.next} />
    </>
  );

  return (
    <Screen
      scroll
      padded={!isPreviewing}
      header={<ComposerHeading post={post} postEdit={postEdit} isPreviewing={isPreviewing} />}
      actions={actions}
      top={hasConflict && conflictNotice}
      footer={!isPreviewing && <FormattingToolbar orgId={orgId} editor={editor} />}
      offlineNote="Your writing is kept on this phone."
    >
      {isPreviewing ? (
        <PostPreview postId={postId} post={post} content={content} />
      ) : (
        <>
          <PostFields orgId={orgId} postId={postId} postEdit={postEdit} titleError={errors.title} />
          <BodyEditor editor={editor} error={errors.body} />
        </>
      )}
      <PublishSheet
        visible={isPublishOpen}
        postId={postId}
        post={post}
        postEdit={postEdit}
        onClose={() => setPublishOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  next: { minWidth: 64, marginRight: 10 },
});
