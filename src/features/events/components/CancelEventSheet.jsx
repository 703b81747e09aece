import {
  MAX_CANCEL_REASON_LENGTH,
  cancellationSchema,
} from '@lapel/functions/shared/events/schema';
import { countOf } from '@lapel/functions/shared/text';
import {
  Button,
  FormField,
  Sheet,
  SubmitButton,
  Text,
  toast,
  useSchemaForm,
} from '../../../components';
import { useCommand } from '../../../data';

export default function CancelEventSheet({ event, visible, onClose }) {
  const cancelCommand = useCommand('cancelEvent');
  const form = useSchemaForm({ schema: cancellationSchema, defaultValues: { reason: '' } });

  const cancelEvent = form.submit(async ({ reason }) => {
    await cancelCommand.run({ orgId: event.orgId, eventId: event.id, reason });
    onClose();
    toast.show('Event canceled.');
  });

  const consequence =
    event.sold > 0
      ? `${countOf(event.sold, 'seat is', 'seats are')} taken. Everyone who registered is told, and online payments are refunded.`
      : 'Nobody has registered yet.';

  return (
    <Sheet
      visible={visible}
      title="Cancel this event?"
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} kind="danger" title="Cancel event" onPress={cancelEvent} />
          <Button kind="plain" title="Keep event" onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">{`${consequence} This can't be undone.`}</Text>
      <FormField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Optional. Shown on the event."
        maxLength={MAX_CANCEL_REASON_LENGTH}
        multiline
      />
    </Sheet>
  );
}
