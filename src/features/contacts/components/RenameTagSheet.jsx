import { MAX_TAG_LENGTH } from '@lapel/functions/shared/schemas';
import { useState } from 'react';
import { Button, FormField, Sheet, useSchemaForm } from '../../../components';
import { useTagActions } from '../hooks/useTagActions';
import { tagNameSchema } from '../services/formSchemas';

/** Opens on mount; unmount it in `onClosed`. */
export default function RenameTagSheet({ tag, onClosed }) {
  const { renameTag } = useTagActions();
  const [isVisible, setIsVisible] = useState(true);
  const form = useSchemaForm({ schema: tagNameSchema, defaultValues: { name: tag } });

  const handleSave = form.submit(async ({ name }) => {
    if (name === tag || (await renameTag(tag, name))) setIsVisible(false);
  });

  return (
    <Sheet
      visible={isVisible}
      title="Rename tag"
      footer={<Button title="Rename everywhere" busy={form.isSubmitting} onPress={handleSave} />}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
    >
      <FormField
        form={form}
        name="name"
        label="Tag name"
        hint="Use the name of another tag to merge the two."
        autoCapitalize="none"
        maxLength={MAX_TAG_LENGTH}
        onSubmitEditing={handleSave}
      />
    </Sheet>
  );
}
