import { getPaymentPath } from '../../../functions/shared/paths/payments.js';
import { getSeatsPath } from '../../../functions/shared/paths/tickets.js';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { createPaymentWorld } from '../payment.mjs';

export const PRICE = 4000;

const silentLog = { info() {}, warn() {}, error() {} };

/**
 * A world with an organization, a published event and a member, `ada`. `eventOptions` go to
 * `createEvent`. Pass `expectsErrors` when the test makes the server log a failure.
 */
export async function createSale({ expectsErrors, worldOptions, ...eventOptions } = {}) {
  const world = await createPaymentWorld({
    log: expectsErrors ? silentLog : console,
    ...worldOptions,
  });
  const organization = await foundOrganization(world);
  const event = await createEvent(world, organization, eventOptions);
  const ada = await organization.member({ name: 'Ada Okafor' });

  return {
    world,
    organization,
    event,
    ada,
    readPayment: ({ paymentId }) => world.store.get(getPaymentPath(paymentId)),
    readSeats: () => world.store.find({ path: getSeatsPath(event.orgId, event.eventId) }),
    listPushTitles: ({ uid }) =>
      world.push.sent.filter(({ userId }) => userId === uid).map(({ payload }) => payload.title),
    listMailSubjects: ({ email }) =>
      world.mail.sent.filter(({ to }) => to === email).map(({ subject }) => subject),
    listChargeStatuses: () => world.provider.listCharges().map(({ status }) => status),
  };
}

export const createPaidSale = ({ quantity = 100, ...options } = {}) =>
  createSale({ ticketTypes: [{ price: PRICE, quantity }], ...options });

/** The event's `sold`, which must equal the sum over its ticket types. */
export async function readSoldCount(event) {
  const [{ sold }, ticketTypes] = await Promise.all([event.readEvent(), event.readTicketTypes()]);
  const typeTotal = ticketTypes.reduce((total, type) => total + type.sold, 0);
  if (sold !== typeTotal)
    throw new Error(`event.sold is ${sold}, but its types total ${typeTotal}.`);
  return sold;
}
