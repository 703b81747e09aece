import { findStockError } from '@lapel/functions/shared/tickets/eligibility';
import { issuedTicketSchema } from '@lapel/functions/shared/tickets/schema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  FormField,
  Gutter,
  IconButton,
  Row,
  Screen,
  Section,
  Segments,
  Sheet,
  toast,
} from '../../../components';
import { useCommand } from '../../../data';
import { space } from '../../../theme';
import { PeoplePicker } from '../../directory';
import { useOrderForm } from '../hooks/useOrderForm';
import AttendeeFields from './AttendeeFields';
import EventSummary from './EventSummary';
import OrderFields from './OrderFields';
import OrderTotal from './OrderTotal';

const SOURCE_OPTIONS = [
  { value: 'complimentary', label: 'Complimentary' },
  { value: 'door', label: 'Paid at the door' },
];
const DEFAULT_VALUES = {
  source: 'complimentary',
  userId: null,
  attendeeName: '',
  attendeeEmail: '',
};

export default function IssueTicketForm({ event, ticketTypes }) {
  const { orgId, id: eventId } = event;
  const navigation = useNavigation();
  const { run } = useCommand('issueTicket');

  async function issueTicket(values) {
    const { registrationId } = await run({ orgId, eventId, ...values });
    toast.show('Ticket issued.');
    navigation.replace('ManageRegistration', { orgId, registrationId });
  }

  const order = useOrderForm({
    schema: issuedTicketSchema,
    defaultValues: DEFAULT_VALUES,
    draftKey: `issue-ticket:${orgId}:${eventId}`,
    ticketTypes,
    findError: (ticketType, quantity) => findStockError({ event, ticketType, quantity }),
    onSubmit: issueTicket,
  });
  const source = useWatch({ control: order.form.control, name: 'source' });
  const price = source === 'door' ? (order.ticketType?.price ?? 0) : 0;

  return (
    <Screen
      title="Issue a ticket"
      scroll
      offlineNote="Issuing needs a connection."
      footer={
        <>
          <OrderTotal order={order} amount={price * order.quantity} />
          <Button
            title="Issue ticket"
            busy={order.isBusy}
            disabled={!order.canSubmit}
            onPress={order.submit}
          />
        </>
      }
    >
      <EventSummary event={event} />
      <FormField
        form={order.form}
        name="source"
        as={Segments}
        label="Payment"
        options={SOURCE_OPTIONS}
      />
      <AttendeeSection form={order.form} />
      <OrderFields event={event} order={order} />
    </Screen>
  );
}

function AttendeeSection({ form }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [userId, name] = useWatch({ control: form.control, name: ['userId', 'attendeeName'] });

  function setMember(member) {
    form.setValue('userId', member?.id ?? null);
    form.setValue('attendeeName', member?.name ?? '');
    form.setValue('attendeeEmail', '');
    form.clearErrors();
    setIsPickerOpen(false);
  }

  return (
    <Section
      title="Attendee"
      action={{ title: 'Choose a member', onPress: () => setIsPickerOpen(true) }}
    >
      {userId ? (
        <Row
          leading={<Avatar id={userId} name={name} />}
          title={name}
          subtitle="Gets the ticket in Lapel"
          trailing={
            <IconButton icon="close" label={`Remove ${name}`} onPress={() => setMember(null)} />
          }
        />
      ) : (
        <AttendeeFields
          form={form}
          emailLabel="Email (optional)"
          emailHint="People who aren't members check in by name."
        />
      )}
      <Sheet
        visible={isPickerOpen}
        title="Choose a member"
        scroll={false}
        tall
        onClose={() => setIsPickerOpen(false)}
      >
        <Gutter padded={false} style={styles.picker}>
          <PeoplePicker onPick={setMember} />
        </Gutter>
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, marginHorizontal: -space.gutter },
});
