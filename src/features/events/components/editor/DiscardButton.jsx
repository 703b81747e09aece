import { useFormState } from 'react-hook-form';
import { Button, useDialogs } from '../../../../components';

export default function DiscardButton({ form }) {
  const { isDirty } = useFormState({ control: form.control });
  const { confirm } = useDialogs();
  if (!isDirty) return null;

  async function discardEdits() {
    const isConfirmed = await confirm({
      title: 'Discard your unsaved edits?',
      action: 'Discard',
      cancel: 'Keep editing',
      danger: true,
    });
    if (isConfirmed) form.discard();
  }

  return <Button kind="plain" title="Discard unsaved edits" onPress={discardEdits} />;
}
