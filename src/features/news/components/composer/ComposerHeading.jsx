import { draftContentSchema } from '@lapel/functions/shared/news/post';
import { View } from 'react-native';
import { Text } from '../../../../components';
import { useOnline } from '../../../../data';

const TITLES = { draft: 'Draft', scheduled: 'Scheduled', published: 'Edit post' };

function formatSaveStatus({ post, postEdit, isOnline }) {
  const { status, content, hasConflict, hasUnsavedChanges } = postEdit;
  if (status !== 'draft') return hasUnsavedChanges ? 'Unsaved changes' : 'No changes yet';
  if (!post) return 'Saves as you write';
  if (!hasUnsavedChanges) return 'Saved';
  const canSave = isOnline && !hasConflict && draftContentSchema.safeParse(content).success;
  return canSave ? 'Saving…' : 'Kept on this phone';
}

export default function ComposerHeading({ post, postEdit, isPreviewing }) {
  const isOnline = useOnline();
  return (
    <View>
      <Text role="heading" variant="section" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {isPreviewing ? 'Preview' : TITLES[postEdit.status]}
      </Text>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formatSaveStatus({ post, postEdit, isOnline })}
      </Text>
    </View>
  );
}
