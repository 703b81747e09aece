import { z } from 'zod';
import { NOT_SHARED_MESSAGE, OWN_CARD_MESSAGE } from '../../shared/cards/card.js';
import { cardToken, HOLDERS_LINK } from '../../shared/cards/links.js';
import { createConnection, getContactLink } from '../../shared/contacts/connection.js';
import { getHolderPath } from '../../shared/paths/cards.js';
import { getConnectionPath, getHeldCardPath } from '../../shared/paths/contacts.js';
import { eventPath, membershipPath } from '../../shared/paths/core.js';
import { roleLine } from '../../shared/profile.js';
import { refuse } from '../../shared/refusal.js';
import { calendarDate, id } from '../../shared/schemas.js';
import { queueNotification } from '../notifications/index.js';
import { command, serverTime, signedIn } from '../platform/index.js';
import { isBlocked } from '../privacy/index.js';
import { findCardByToken, isLiveRecord, readCard, writeHeldCard } from './cardStore.js';

/** A reset link, a block and stopped sharing get one refusal, so the caller can't tell which. */
async function requireSharedCard(reader, { token, viewerId }) {
  const owner = await findCardByToken(reader, token);
  if (!owner) refuse('notShared', NOT_SHARED_MESSAGE);
  const [holder, isPairBlocked] = await Promise.all([
    reader.get(getHolderPath(owner.ownerId, viewerId)),
    isBlocked(reader, owner.ownerId, viewerId),
  ]);
  if (isPairBlocked || holder?.status === 'stopped') refuse('notShared', NOT_SHARED_MESSAGE);
  return owner;
}

/** Shows the card behind an opened link. Writes nothing, so its owner learns nothing. */
export const previewCard = command({
  input: z.object({ token: cardToken }),
  allow: signedIn,
  async run({ token }, { store, uid }) {
    const { ownerId, card } = await requireSharedCard(store, { token, viewerId: uid });
    const holders = await store.getAll([getHolderPath(ownerId, uid), getHolderPath(uid, ownerId)]);
    return { ownerId, card, isExchanged: holders.every((holder) => holder?.status === 'active') };
  },
});

/**
 * Returns a Connection's "where we met" fields. The phone decides whether `event` was in progress,
 * since an offline scan can arrive days later; the ticket and the title are checked here.
 */
async function readMeeting({ store, uid }, { event: eventIds, metOn }) {
  if (!eventIds) return { metOn };
  const { orgId, eventId } = eventIds;
  const [membership, event] = await store.getAll([
    membershipPath(orgId, uid),
    eventPath(orgId, eventId),
  ]);
  if (!event || !membership?.eventIds.includes(eventId)) return { metOn };
  return { metOn, metAt: event.title, metAtEventId: eventId };
}

/** Reads the records of one direction of an exchange: the card of `ownerId` going to `holderId`. */
async function readTransfer(tx, { ownerId, card }, recipient) {
  const holderId = recipient.ownerId;
  const [holder, heldCard, connection] = await tx.getAll([
    getHolderPath(ownerId, holderId),
    getHeldCardPath(holderId, ownerId),
    getConnectionPath(holderId, ownerId),
  ]);
  return { ownerId, card, holderId, holderName: recipient.card.name, holder, heldCard, connection };
}

function writeTransfer(tx, transfer, { meeting, via, now }) {
  const { ownerId, card, holderId, holderName, connection } = transfer;
  tx.set(getHolderPath(ownerId, holderId), {
    ownerId,
    holderId,
    name: holderName,
    status: 'active',
    via,
    sharedAt: now,
  });
  writeHeldCard(tx, { ...transfer, now });
  if (isLiveRecord(connection)) return;

  // Only the name is copied: every other detail must disappear when it is switched off.
  const fields = { ownerId: holderId, contactUserId: ownerId, name: card.name, ...meeting, now };
  tx.set(getConnectionPath(holderId, ownerId), {
    ...createConnection(fields),
    updatedAt: serverTime(),
  });
}

function notifyOwner(tx, ctx, { owner, scanner, isMutual, meeting }) {
  const { name } = scanner.card;
  const exchanged = {
    cause: `card-exchanged/${owner.ownerId}/${scanner.ownerId}`,
    title: `${name} exchanged cards with you`,
    body: meeting.metAt ? `You met at ${meeting.metAt}.` : roleLine(scanner.card),
    link: getContactLink(scanner.ownerId),
  };
  const saved = {
    cause: `card-saved/${owner.ownerId}/${scanner.ownerId}`,
    title: `${name} saved your card`,
    link: HOLDERS_LINK,
  };
  queueNotification(tx, ctx, {
    ...(isMutual ? exchanged : saved),
    kind: 'card',
    userIds: [owner.ownerId],
    aboutUserId: scanner.ownerId,
  });
}

/** Idempotent: every record is keyed by the two uids, and an existing Connection is never written. */
export const exchangeCards = command({
  input: z.object({
    token: cardToken,
    ownerId: id,
    sendsCard: z.boolean(),
    metOn: calendarDate,
    event: z.object({ orgId: id, eventId: id }).nullish(),
  }),
  allow: signedIn,
  async run(input, ctx) {
    const { store, uid, now } = ctx;
    const meeting = await readMeeting(ctx, input);

    return store.transaction(async (tx) => {
      const owner = await requireSharedCard(tx, { token: input.token, viewerId: uid });
      if (owner.ownerId === uid) refuse('ownCard', OWN_CARD_MESSAGE);
      if (owner.ownerId !== input.ownerId) {
        refuse('mismatch', "This code doesn't match the card that it leads to.");
      }
      const scanner = await readCard(tx, uid);
      if (!scanner) refuse('noProfile', 'Set up your profile before exchanging cards.');

      const [incoming, outgoing] = await Promise.all([
        readTransfer(tx, owner, scanner),
        readTransfer(tx, scanner, owner),
      ]);
      // A scan queued on an offline phone must not undo a later "Stop sharing".
      const isMutual = input.sendsCard && outgoing.holder?.status !== 'stopped';

      writeTransfer(tx, incoming, { meeting, via: 'link', now });
      if (isMutual) writeTransfer(tx, outgoing, { meeting, via: 'return', now });
      const isNewShare = !incoming.holder || (isMutual && !outgoing.holder);
      if (isNewShare) notifyOwner(tx, ctx, { owner, scanner, isMutual, meeting });
      return { isMutual };
    });
  },
});
