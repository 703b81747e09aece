import { getCardSettingsPath } from '@lapel/functions/shared/paths/cards';
import { userPath } from '@lapel/functions/shared/paths/core';
import { useState } from 'react';
import { useDialogs, useSchemaForm } from '../../../components';
import { mergeChange, useData, useDevice } from '../../../data';
import {
  buildFormValues,
  createCardFormSchema,
  pickChangedFields,
  splitFormValues,
} from '../services/cardForm';

export function useCardEditor({ profile, settings, onSaved }) {
  const data = useData();
  const device = useDevice();
  const { confirm } = useDialogs();
  const [defaultValues] = useState(() => buildFormValues(profile, settings));
  const [schema] = useState(() => createCardFormSchema(device.locale().region));
  const form = useSchemaForm({ schema, defaultValues, draftKey: 'card' });

  const saveCard = form.submit(async (values) => {
    const previous = splitFormValues(defaultValues);
    const next = splitFormValues(values);
    // One write, so that a new detail and its switch take effect together.
    const changes = [
      mergeChange(userPath(data.uid), pickChangedFields(previous.user, next.user)),
      mergeChange(
        getCardSettingsPath(data.uid),
        pickChangedFields(previous.settings, next.settings),
      ),
    ].filter((change) => Object.keys(change.fields).length > 0);
    if (changes.length > 0) await data.write(changes, { label: 'Your card' });
    onSaved();
  });

  async function discardChanges() {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'Your card goes back to how it was last saved.',
      action: 'Discard changes',
      danger: true,
    });
    if (isConfirmed) form.discard();
  }

  return { form, saveCard, discardChanges };
}
