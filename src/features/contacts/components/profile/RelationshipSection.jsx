import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ChipBar, Pill, Stack, toast, Touchable } from '../../../../components';
import { space } from '../../../../theme';
import { useContactActions } from '../../hooks/useContactActions';
import { STAGE_OPTIONS } from '../../services/stages';
import TagsSheet from '../TagsSheet';
import FollowUpRow from './FollowUpRow';
import KeepInTouchRow from './KeepInTouchRow';

/** The stage, follow-up and tags of a saved `contact`. */
export default function RelationshipSection({ contact }) {
  const { updateContact } = useContactActions();
  const [isEditingTags, setIsEditingTags] = useState(false);
  const { tags } = contact;

  return (
    <Stack gap="xs" style={styles.section}>
      <ChipBar
        label="Stage"
        options={STAGE_OPTIONS}
        value={contact.stage}
        onChange={(stage) => updateContact(contact, { stage }).catch(toast.error)}
      />
      <Card divided>
        <FollowUpRow contact={contact} />
        <KeepInTouchRow contact={contact} />
        <Touchable
          label={tags.length > 0 ? `Edit tags: ${tags.join(', ')}, + Tag` : 'Add a tag'}
          onPress={() => setIsEditingTags(true)}
          style={styles.tags}
        >
          {tags.map((tag) => (
            <Pill key={tag} label={tag} tone="neutral" />
          ))}
          <Pill icon="add" label="Tag" />
        </Touchable>
      </Card>
      {isEditingTags && <TagsSheet contacts={[contact]} onClosed={() => setIsEditingTags(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: space.md },
});
