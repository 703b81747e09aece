import { randomUUID } from 'node:crypto';
import { registrationPath } from '../../functions/shared/paths/core.js';

/** The input of `registerForEvent`: one seat of the first ticket type unless `overrides` differ. */
export const buildRegistrationInput = (person, { orgId, eventId, ticketTypeId }, overrides) => ({
  registrationId: randomUUID(),
  orgId,
  eventId,
  ticketTypeId,
  quantity: 1,
  attendeeName: person.name,
  attendeeEmail: person.email,
  ...overrides,
});

export const readRegistration = (world, { id }) => world.store.get(registrationPath(id));

/** Registers `person` for an event from `createEvent`. Returns the record, a hold if it has a price. */
export async function registerAttendee(world, person, event, overrides) {
  const input = buildRegistrationInput(person, event, overrides);
  await person.run('registerForEvent', input);
  return readRegistration(world, { id: input.registrationId });
}

/** Holds seats and opens their payment. Returns the hold. */
export async function startCheckout(world, person, event, overrides) {
  const hold = await registerAttendee(world, person, event, overrides);
  await person.run('startTicketPayment', { registrationId: hold.id });
  return hold;
}

/** Buys a paid ticket in a `createPaymentWorld`. Returns the confirmed record. */
export async function buyTicket(world, person, event, overrides) {
  const hold = await startCheckout(world, person, event, overrides);
  await world.provider.approve(hold.paymentId);
  return readRegistration(world, hold);
}
