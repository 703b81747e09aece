import { getRemovalError } from '@lapel/functions/shared/events/sales';
import { BLANK_TICKET_TYPE, MAX_TICKET_TYPES } from '@lapel/functions/shared/events/schema';
import { useFieldArray } from 'react-hook-form';
import {
  Button,
  FormField,
  NumberField,
  Section,
  Stack,
  SwitchRow,
  toast,
} from '../../../../components';
import { newId } from '../../../../data';
import TicketTypeCard from './TicketTypeCard';

const FIRST_TICKET_TYPE = { ...BLANK_TICKET_TYPE, name: 'General admission', quantity: 100 };

export default function TicketFields({ form, currency, storedTypes }) {
  // The default `keyName` would overwrite each ticket type's own `id`.
  const { fields, append, insert, remove } = useFieldArray({
    control: form.control,
    name: 'ticketTypes',
    keyName: 'fieldKey',
  });
  const findStoredType = (typeId) => storedTypes.find((type) => type.id === typeId);

  function addTicketType() {
    const defaults = fields.length === 0 ? FIRST_TICKET_TYPE : BLANK_TICKET_TYPE;
    append({ ...defaults, id: newId() }, { shouldFocus: false });
    form.clearErrors('root');
  }

  function removeTicketType(index) {
    const values = form.getValues(`ticketTypes.${index}`);
    const storedType = findStoredType(values.id);
    const removalError = storedType && getRemovalError(storedType);
    if (removalError) {
      toast.error(removalError);
      return;
    }
    remove(index);
    const restoreTicketType = () => insert(index, values, { shouldFocus: false });
    toast.show('Ticket type removed.', { action: { title: 'Undo', onPress: restoreTicketType } });
  }

  return (
    <Section title="Tickets">
      <Stack gap="lg">
        {fields.map((field, index) => (
          <TicketTypeCard
            key={field.fieldKey}
            form={form}
            index={index}
            currency={currency}
            soldCount={findStoredType(field.id)?.sold ?? 0}
            onRemove={() => removeTicketType(index)}
          />
        ))}
        {fields.length < MAX_TICKET_TYPES && (
          <Button kind="tinted" icon="add" title="Add a ticket type" onPress={addTicketType} />
        )}
        <FormField
          form={form}
          name="capacity"
          as={NumberField}
          label="Capacity"
          placeholder="Optional"
          unit="seats"
          hint="A limit across all ticket types together."
        />
        <FormField
          form={form}
          name="openToGuests"
          as={SwitchRow}
          icon="globe-outline"
          title="Open to guests"
          hint="Anyone with the link can see it on the web and register."
        />
      </Stack>
    </Section>
  );
}
