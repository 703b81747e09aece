import { hasEnded } from '@lapel/functions/shared/events/status';
import { formatDateTime } from '@lapel/functions/shared/format';
import { Notice } from '../../../components';

export default function EventStatusNotice({ event, now }) {
  const { status, movedFrom, timezone, cancelReason } = event;
  if (status === 'draft') {
    const nextStep = event.ticketQuantity === 0 ? ' Add a ticket type to publish it.' : '';
    const message = `This is a draft. Only staff can see it.${nextStep}`;
    return <Notice tone="neutral" icon="eye-off-outline" message={message} />;
  }
  if (status === 'cancelled') {
    return <Notice tone="danger" title="This event was canceled" message={cancelReason} />;
  }
  if (hasEnded(event, now)) {
    return <Notice tone="neutral" icon="time-outline" message="This event has ended." />;
  }
  if (movedFrom) {
    const previousStart = formatDateTime(movedFrom, { timezone });
    return <Notice tone="warning" icon="time-outline" message={`Moved from ${previousStart}`} />;
  }
  return null;
}
