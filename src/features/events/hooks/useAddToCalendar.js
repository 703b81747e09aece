import { eventLink } from '@lapel/functions/shared/links';
import { toast } from '../../../components';
import { useDevice, useServices } from '../../../data';

/** Returns a function that opens the system's new-event form and shows any failure as a toast. */
export function useAddToCalendar() {
  const device = useDevice();
  const { publicUrl } = useServices().settings;

  return function addToCalendar({
    orgId,
    eventId,
    title,
    startAt,
    endAt,
    timezone,
    venueName,
    address,
    description,
  }) {
    const entry = {
      title,
      startAt,
      endAt,
      timezone,
      location: [venueName, address].filter(Boolean).join(', '),
      notes: description,
      url: `${publicUrl}${eventLink(orgId, eventId)}`,
    };
    return device.calendar.add(entry).catch(toast.error);
  };
}
