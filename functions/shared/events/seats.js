import { isUpcoming } from './status.js';

/** Both `ticketType.quantity` and `event.capacity` limit the result. `sold` includes holds. */
export const countSeatsLeft = (event, ticketType) =>
  Math.max(0, Math.min(ticketType.quantity - ticketType.sold, event.capacity - event.sold));

/** Seats left across all of the event's ticket types. */
export const countEventSeatsLeft = ({ capacity, ticketQuantity, sold }) =>
  Math.max(0, Math.min(capacity, ticketQuantity) - sold);

export const hasSeatsOnSale = (event, now) =>
  isUpcoming(event, now) && now < event.salesEndAt && countEventSeatsLeft(event) > 0;
