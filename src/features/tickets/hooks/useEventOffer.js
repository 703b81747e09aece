import { useEvent, useTicketTypes } from '../../events';

/** One read result for an event and its ticket types, with `data` as `{ event, ticketTypes }`. */
export function useEventOffer(ids) {
  const event = useEvent(ids);
  const ticketTypes = useTicketTypes(ids);
  if (!event.data) return event;
  if (!ticketTypes.data) return ticketTypes;
  return { ...ticketTypes, data: { event: event.data, ticketTypes: ticketTypes.data } };
}
