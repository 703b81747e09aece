import { Section, Sheet } from '../../../../components';
import { useNow } from '../../../../data';
import EventOverview from '../EventOverview';
import TicketTypeList from '../TicketTypeList';

/** `preview` is `{ event, ticketTypes }`, or null while the sheet is closed. */
export default function PreviewSheet({ preview, onClose }) {
  const now = useNow();
  return (
    <Sheet tall visible={Boolean(preview)} title="Preview" onClose={onClose}>
      {preview && <EventOverview event={preview.event} now={now} />}
      {preview?.ticketTypes.length > 0 && (
        <Section title="Tickets">
          <TicketTypeList event={preview.event} ticketTypes={preview.ticketTypes} now={now} />
        </Section>
      )}
    </Sheet>
  );
}
