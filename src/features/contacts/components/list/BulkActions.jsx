import { STAGE_LABELS } from '@lapel/functions/shared/contacts/connection';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionTiles, useDialogs } from '../../../../components';
import { useDeleteContacts } from '../../hooks/useDeleteContacts';
import { useUndoableActions } from '../../hooks/useUndoableActions';
import { describeContacts } from '../../services/contactActions';
import { STAGE_OPTIONS } from '../../services/stages';
import TagsSheet from '../TagsSheet';

/** The actions for the selected `contacts`. `onDone` fires after one has been applied. */
export default function BulkActions({ contacts, onDone }) {
  const navigation = useNavigation();
  const { choose } = useDialogs();
  const { updateContacts } = useUndoableActions();
  const deleteContacts = useDeleteContacts();
  const [isEditingTags, setIsEditingTags] = useState(false);

  async function handleStage() {
    const subject = describeContacts(contacts);
    const stage = await choose({ title: `Move ${subject} to`, options: STAGE_OPTIONS });
    if (!stage) return;
    const message = `Moved ${subject} to ${STAGE_LABELS[stage]}`;
    if (await updateContacts(contacts, () => ({ stage }), message)) onDone();
  }

  function handleExport() {
    navigation.navigate('ExportContacts', { contactIds: contacts.map(({ id }) => id) });
    onDone();
  }

  async function handleDelete() {
    if (await deleteContacts(contacts)) onDone();
  }

  function handleTagsClosed({ isSaved }) {
    setIsEditingTags(false);
    if (isSaved) onDone();
  }

  const disabled = contacts.length === 0;
  return (
    <>
      <ActionTiles
        actions={[
          {
            title: 'Tag',
            icon: 'pricetag-outline',
            disabled,
            onPress: () => setIsEditingTags(true),
          },
          { title: 'Stage', icon: 'flag-outline', disabled, onPress: handleStage },
          { title: 'Export', icon: 'share-outline', disabled, onPress: handleExport },
          { title: 'Delete', icon: 'trash-outline', disabled, onPress: handleDelete },
        ]}
      />
      {isEditingTags && <TagsSheet contacts={contacts} onClosed={handleTagsClosed} />}
    </>
  );
}
