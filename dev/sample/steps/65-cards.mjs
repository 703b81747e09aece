import { dateIn, HOUR } from '../../../functions/shared/dates.js';
import {
  getCardLinkPath,
  getCardSettingsPath,
  getReplyPath,
} from '../../../functions/shared/paths/cards.js';
import { getConnectionPath } from '../../../functions/shared/paths/contacts.js';
import { exchangeCards } from '../../../functions/src/cards/exchange.js';
import { getSampleToken, sampleCardSettings, sampleReplies } from '../cards.mjs';

const OWNER_ID = 'ada';
const EXCHANGED_WITH = ['mei', 'alvaro', 'bea', 'chloe', 'soren', 'maria'];

/** Dates the exchange to when Ada's sample contact says that they met. */
async function addExchange(ctx, ownerId) {
  const connection = await ctx.store.get(getConnectionPath(OWNER_ID, ownerId));
  const now = connection?.createdAt ?? ctx.now;
  const input = {
    token: getSampleToken(ownerId),
    ownerId,
    sendsCard: true,
    metOn: dateIn('UTC', now),
  };
  await exchangeCards.run(input, { ...ctx, uid: OWNER_ID, now });
}

export default async function addCards({ store, quietStore, now, ctx }) {
  await quietStore.batch((writer) => {
    for (const [uid, settings] of Object.entries(sampleCardSettings)) {
      writer.set(getCardSettingsPath(uid), settings);
    }
    for (const uid of new Set([...Object.keys(sampleCardSettings), ...EXCHANGED_WITH])) {
      writer.set(getCardLinkPath(uid), { token: getSampleToken(uid), createdAt: now });
    }
    for (const [index, { hoursAgo, ...reply }] of sampleReplies.entries()) {
      const createdAt = new Date(now - hoursAgo * HOUR);
      writer.set(getReplyPath(OWNER_ID, `reply-${index}`), { ...reply, createdAt });
    }
  });
  await Promise.all(EXCHANGED_WITH.map((ownerId) => addExchange(ctx, ownerId)));

  // A new number after the exchange, so that Ada sees one card marked as updated.
  const phones = [{ value: '+1 202 555 0190', isShown: true }];
  await store.update(getCardSettingsPath('soren'), { phones });
}
