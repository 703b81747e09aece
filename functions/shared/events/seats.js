/** Both the ticket type's quantity and the event's capacity bind. `sold` counts holds. */
export const countSeatsLeft = (event, ticketType) =>
  Math.max(0, Math.min(ticketType.quantity - ticketType.sold, event.capacity - event.sold));

/** Over all of its ticket types. */
export const countEventSeatsLeft = ({ capacity, ticketQuantity, sold }) =>
  Math.max(0, Math.min(capacity, ticketQuantity) - sold);
