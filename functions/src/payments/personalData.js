import { buildUserPaymentsQuery } from '../../shared/queries/payments.js';

const MAX_COLLECTED = 5000;
const ERASE_PAGE_SIZE = 200;

async function collect(uid, { store }) {
  const payments = await store.find(buildUserPaymentsQuery({ uid, limit: MAX_COLLECTED }));
  return { payments: payments.map(({ webhookEventIds, details, ...payment }) => payment) };
}

/** The organization keeps the amounts and receipt numbers for its accounts, without the payer. */
async function erase({ uid }, { store, now }) {
  const paths = await store.findPaths(buildUserPaymentsQuery({ uid, limit: ERASE_PAGE_SIZE }));
  const anonymousFields = { userId: null, payerName: null, payerEmail: null, updatedAt: now };
  await store.batch((writer) => {
    for (const path of paths) writer.update(path, anonymousFields);
  });
  return paths.length < ERASE_PAGE_SIZE;
}

export const personalData = { collect, erase };
