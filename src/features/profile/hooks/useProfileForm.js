import { userPath } from '@lapel/functions/shared/paths/core';
import { profileSchema } from '@lapel/functions/shared/profile';
import { useState } from 'react';
import { useDialogs, useSchemaForm } from '../../../components';
import { mergeChange, useData, useDevice } from '../../../data';
import { changedFields, formValuesOf } from '../services/profileEdits';

export function useProfileForm({ profile, suggested, onSaved }) {
  const data = useData();
  const dialogs = useDialogs();
  const device = useDevice();
  const [opened] = useState(profile);
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { ...formValuesOf(opened), ...suggested },
    draftKey: 'profile',
  });

  const save = form.submit(async (values) => {
    const changes = changedFields(opened, { ...values, locale: device.locale().tag });
    if (Object.keys(changes).length > 0) {
      const { name, jobTitle, company, headline, bio } = changes;
      await data.write([mergeChange(userPath(data.uid), changes)], {
        label: 'Your profile',
        text: [name, jobTitle, company, headline, bio].filter(Boolean).join('\n'),
      });
    }
    onSaved?.();
  });

  async function discard() {
    const isSure = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'Your profile goes back to how it was last saved.',
      action: 'Discard changes',
      danger: true,
    });
    if (isSure) form.discard();
  }

  return { form, save, discard };
}
