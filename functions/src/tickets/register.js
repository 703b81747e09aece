import { DAY } from '../../shared/dates.js';
import { canViewEvent } from '../../shared/events/status.js';
import {
  eventPath,
  membershipPath,
  registrationPath,
  ticketTypePath,
} from '../../shared/paths/core.js';
import { Refusal, refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import {
  findBuyerLimitError,
  findEventError,
  findTicketTypeError,
} from '../../shared/tickets/eligibility.js';
import { registrationSchema } from '../../shared/tickets/schema.js';
import { assertPaymentsAvailable } from '../payments/index.js';
import { affiliated, command, createBatchQueue, limit } from '../platform/index.js';
import { expireHolds } from './holds.js';
import { queueConfirmationMail } from './notices.js';
import { buildHold } from './records.js';
import {
  confirmHold,
  findBuyerRegistrations,
  refuseOnError,
  saveRegistration,
  takeSeats,
} from './registrationStore.js';

const BATCH_SIZE = 50;
const MAX_BATCH_ATTEMPTS = 3;
const GRPC_ABORTED = 10;
const MAX_OTHER_ADDRESSES_PER_DAY = 30;

/** Reads everything that `requests`, all for one event, depend on. `records` is keyed by path. */
async function readBatchState(tx, requests) {
  const { orgId, eventId } = requests[0].input;
  const requestPaths = requests.flatMap(({ input, ctx }) => [
    ticketTypePath(orgId, eventId, input.ticketTypeId),
    registrationPath(input.registrationId),
    membershipPath(orgId, ctx.uid),
  ]);
  const paths = [...new Set([eventPath(orgId, eventId), ...requestPaths])];
  const userIds = requests.map(({ ctx }) => ctx.uid);

  const documents = await tx.getAll(paths);
  const registrations = await findBuyerRegistrations(tx, { orgId, eventId }, userIds);
  const records = new Map(paths.map((path, index) => [path, documents[index]]));
  return { records, registrations, created: [] };
}

/** Writes one registration and updates `state`, so that later requests in the batch see it. */
function applyRequest(tx, state, { input, ctx }) {
  const { registrationId, orgId, eventId, ticketTypeId, quantity } = input;
  const { uid, now } = ctx;

  // Checked first: a retry of a successful request must not be told "Sold out".
  const existing = state.records.get(registrationPath(registrationId));
  if (existing?.userId === uid) return existing;
  if (existing) refuse('conflict', 'Something went wrong. Go back and register again.');

  const event = state.records.get(eventPath(orgId, eventId));
  const ticketType = state.records.get(ticketTypePath(orgId, eventId, ticketTypeId));
  const membership = state.records.get(membershipPath(orgId, uid));
  const registrations = state.registrations.filter(({ userId }) => userId === uid);
  const isVisible = event && canViewEvent(membership, event);

  refuseOnError(findEventError(isVisible ? event : null, now));
  refuseOnError(findBuyerLimitError({ registrations, quantity, now }));
  refuseOnError(findTicketTypeError({ event, ticketType, quantity, membership, now }));
  if (ticketType.price > 0) assertPaymentsAvailable(ctx);

  let registration = buildHold(
    { ...input, id: registrationId, event, ticketType, userId: uid },
    now,
  );
  if (registration.amount > 0) {
    saveRegistration(tx, registration, now);
  } else {
    registration = confirmHold(tx, registration, membership, now);
    queueConfirmationMail(tx, ctx, registration);
  }

  event.sold += quantity;
  ticketType.sold += quantity;
  state.records.set(registrationPath(registrationId), registration);
  state.registrations.push(registration);
  state.created.push(registration);
  return registration;
}

/** Settles `requests` in one transaction. Each result is `{ registration }` or `{ refusal }`. */
export async function registerBatch(requests) {
  const { ctx, input } = requests.at(-1);
  await expireHolds(ctx, { orgId: input.orgId, eventId: input.eventId });

  return ctx.store.transaction(async (tx) => {
    const state = await readBatchState(tx, requests);
    const results = requests.map((request) => {
      try {
        return { registration: applyRequest(tx, state, request) };
      } catch (error) {
        if (error instanceof Refusal) return { refusal: error };
        throw error;
      }
    });
    takeSeats(tx, state.created);
    return results;
  });
}

/** Other instances contend for the same event, and can outlast the SDK's own retries. */
async function registerBatchWithRetries(requests) {
  for (let attempt = 0; attempt < MAX_BATCH_ATTEMPTS; attempt += 1) {
    try {
      return await registerBatch(requests);
    } catch (error) {
      if (error.code !== GRPC_ABORTED) throw error;
    }
  }
  return refuse('busy', 'Lots of people are registering right now. Try again in a moment.');
}

// Every buyer of an event needs its `sold`, so a transaction for each would time out on the lock.
const enqueueRequest = createBatchQueue({
  batchSize: BATCH_SIZE,
  processBatch: registerBatchWithRetries,
});

export const registerForEvent = command({
  input: registrationSchema.extend({ registrationId: id, orgId: id, eventId: id }),
  allow: affiliated,
  async run(input, ctx) {
    if (input.attendeeEmail !== ctx.account.email) {
      // The confirmation goes to an address that nobody has verified.
      await limit(ctx, {
        key: `attendeeEmail/${ctx.uid}`,
        max: MAX_OTHER_ADDRESSES_PER_DAY,
        per: DAY,
      });
    }
    const queueKey = eventPath(input.orgId, input.eventId);
    const { registration, refusal } = await enqueueRequest(queueKey, { input, ctx });
    if (refusal) throw refusal;
    return { registrationId: registration.id, status: registration.status };
  },
});
