import { randomUUID } from 'node:crypto';
import { getBrowserLink } from '../../../functions/shared/cards/links.js';
import { HOUR } from '../../../functions/shared/dates.js';
import { getRoomId } from '../../../functions/shared/messages/index.js';
import { getDuplicateSettingsPath } from '../../../functions/shared/paths/contact-files.js';
import { getConnectionPath, getNotesPath } from '../../../functions/shared/paths/contacts.js';
import { blockPath, preferencesPath, userPath } from '../../../functions/shared/paths/core.js';
import { getStarPath } from '../../../functions/shared/paths/events.js';
import { getMessagePath } from '../../../functions/shared/paths/messages.js';
import { getPostReadPath } from '../../../functions/shared/paths/news.js';
import { hashOf } from '../../../functions/src/platform/index.js';
import { createCardOwner, createShownEntries, scanCard } from '../card.mjs';
import { saveContacts } from '../contact.mjs';
import { createEvent } from '../event.mjs';
import { upload } from '../images/pictures.mjs';
import {
  createGroup,
  editMessage,
  openDirectChat,
  reportMessage,
  sendMessage,
} from '../message.mjs';
import { foundOrganization } from '../organization.mjs';
import { createPaymentWorld } from '../payment.mjs';
import { createPost } from '../post.mjs';
import { buyTicket, registerAttendee, startCheckout } from '../ticket.mjs';

const NAME = 'Zenobia Quillfeather';
const EMAIL = 'zq@inkwell.example';
const WORK_EMAIL = 'office@inkwell.example';
const PHONE = '+1 202 555 0142';

/** Matches the user's name, addresses and phone number, as text and as search prefixes. */
export const IDENTITY_PATTERN = new RegExp(
  `zenobia|quillfeather|inkwell|555 0142|${hashOf(EMAIL)}`,
  'i',
);

// Job failures are part of the fixture, so they are not logged.
const SILENT_LOG = { info() {}, warn() {}, error() {} };

async function addMembership({ world, organization, orgId, user, mei }) {
  const { staff } = organization;
  const tier = await organization.addTier();
  const row = { name: NAME, email: EMAIL, memberNumber: '00777', expiryDate: '2027-03-01' };
  await staff.run('importMembers', { orgId, members: [{ ...row, tierId: tier.id }] });
  await user.run('acceptMemberOffer', { orgId });

  const paymentId = randomUUID();
  await user.run('startRenewal', { orgId, paymentId, tierId: tier.id, expectedPrice: tier.price });
  await world.provider.approve(paymentId);

  const promotion = { orgId, role: 'staff' };
  await staff.run('setMemberRole', { ...promotion, userId: user.uid, changeId: randomUUID() });
  await user.run('setMemberRole', { ...promotion, userId: mei.uid, changeId: randomUUID() });

  const { inviteCode } = await foundOrganization(world, { requiresApproval: true });
  await user.run('joinOrganization', { code: inviteCode });
}

async function addOwnerRecords({ world, orgId, user, bea }) {
  const photoUrl = await upload(user);
  await world.store.batch((writer) => {
    writer.update(userPath(user.uid), { photoUrl });
    writer.set(preferencesPath(user.uid), { timezone: 'Europe/Oslo', mutedKinds: ['post'] });
    writer.set(getDuplicateSettingsPath(user.uid), { dismissedIds: ['pair'] });
    writer.set(getStarPath(user.uid, 'event', 'session'), { orgId });
    writer.set(blockPath(user.uid, bea.uid), { name: bea.name, createdAt: world.now });
    writer.set(blockPath(bea.uid, user.uid), { name: NAME, createdAt: world.now });
  });
  await saveContacts(world, user, [
    { name: 'Imani Brooks', notes: [{ text: 'Lend Zenobia a map' }] },
  ]);
  return photoUrl;
}

async function addCardActivity({ world, user, mei, bea }) {
  await scanCard(world, mei, user);
  await scanCard(world, user, bea);
  await world.request('POST', getBrowserLink(mei.token), {
    body: { name: NAME, email: EMAIL.toUpperCase(), phone: PHONE },
  });
}

async function addNewsActivity({ world, orgId, user }) {
  const post = await createPost(
    world,
    { orgId, staff: user },
    { type: 'newsletter', sendEmail: true },
  );
  await createPost(world, { orgId, staff: user }, { draft: true });
  await world.store.set(getPostReadPath(user.uid, orgId, post.postId), post.ids);
}

async function addTickets({ world, orgId, user, event }) {
  const ticket = await buyTicket(world, user, event);
  await startCheckout(world, user, event);
  const scan = { scanId: randomUUID(), token: ticket.qrToken, scannedAt: Number(world.now) };
  await user.run('checkInSeat', { orgId, eventId: event.eventId, ...scan });
  return ticket;
}

async function addMessages({ world, orgId, user, mei }) {
  const chatId = await openDirectChat(user, mei);
  const groupId = await createGroup(user, { orgId, members: [mei] });
  const imageUrl = await upload(user, { use: 'chat' });
  const card = { name: NAME, emails: [WORK_EMAIL], phones: [PHONE] };
  const greeting = await sendMessage(world, user, groupId, { text: 'Hello from Zenobia' });
  await sendMessage(world, mei, groupId, { text: 'Welcome', replyToId: greeting.id });
  await sendMessage(world, user, chatId, { card });
  await sendMessage(world, user, chatId, { imageUrl });
  await world.settle();
  await editMessage(world, greeting, `Zenobia here: ${EMAIL} or ${PHONE}`);
  return { greeting, imageUrl };
}

/** The user is a reported sender, a muted sender, a reporter and a resolver. */
async function addReports({ world, orgId, user, mei, event }) {
  for (const [sender, reporter] of [
    [user, mei],
    [mei, user],
  ]) {
    const text = `Tickets for sale, ask ${sender.name}`;
    const message = await sendMessage(world, sender, getRoomId(event), { text });
    const reportPath = await reportMessage(world, reporter, message, { details: reporter.email });
    await world.settle();
    const reportId = reportPath.split('/').at(-1);
    await reporter.run('resolveReport', { orgId, reportId, muteSender: true });
  }
}

/** Leaves two mail jobs waiting to retry, one of them to an address that is not the account's. */
async function addUnsentMail({ world, organization, user }) {
  const freeEvent = await createEvent(world, organization);
  await world.settle();
  const { send } = world.mail;
  world.mail.send = () => Promise.reject(new Error('SMTP is unavailable.'));
  await registerAttendee(world, user, freeEvent, { attendeeEmail: WORK_EMAIL });
  await registerAttendee(world, user, freeEvent);
  await world.settle();
  world.mail.send = send;
}

/** Returns the sorted paths of the records in which Mei names the user herself. */
async function addRecordsByOtherUser({ world, user, mei }) {
  const chatId = await openDirectChat(mei, user);
  const message = await sendMessage(world, mei, chatId, { text: 'Thanks, Zenobia' });
  await sendMessage(world, mei, chatId, { text: 'See you soon' });
  const notes = [{ text: `Call on ${PHONE}` }];
  await saveContacts(world, mei, [{ name: NAME, contactUserId: user.uid, notes }]);

  const notePaths = await world.store.findPaths({ path: getNotesPath(mei.uid) });
  const connectionPath = getConnectionPath(mei.uid, user.uid);
  return [getMessagePath(chatId, message.id), connectionPath, ...notePaths].sort();
}

/** A world in which `user` has used every feature, as a member and as staff. */
export async function createActiveUser(worldOptions) {
  const world = await createPaymentWorld({ log: SILENT_LOG, ...worldOptions });
  const organization = await foundOrganization(world);
  const settings = { emails: createShownEntries(WORK_EMAIL), phones: createShownEntries(PHONE) };
  const [user, mei, bea] = await Promise.all([
    createCardOwner(world, { name: NAME, email: EMAIL, company: 'Inkwell', settings }),
    createCardOwner(world, { name: 'Mei Tanaka' }),
    createCardOwner(world, { name: 'Bea Lindqvist' }),
  ]);
  await organization.member({ person: mei });
  const event = await createEvent(world, organization, {
    startAt: Number(world.now) + HOUR,
    ticketTypes: [{ price: 2500 }],
  });
  const fixture = { world, organization, orgId: organization.orgId, user, mei, bea, event };

  await addMembership(fixture);
  await addCardActivity(fixture);
  await addNewsActivity(fixture);
  const ticket = await addTickets(fixture);
  const { greeting, imageUrl } = await addMessages(fixture);
  await addReports(fixture);
  const photoUrl = await addOwnerRecords(fixture);
  const otherUserPaths = await addRecordsByOtherUser(fixture);
  await addUnsentMail(fixture);
  return { ...fixture, ticket, greeting, imageUrls: [photoUrl, imageUrl], otherUserPaths };
}
