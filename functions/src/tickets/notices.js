import { formatDateTime, formatTimeRange } from '../../shared/format.js';
import { html } from '../../shared/html.js';
import { eventLink } from '../../shared/links.js';
import { formatOrder, getTicketLink } from '../../shared/tickets/registration.js';
import { queueNotification } from '../notifications/index.js';
import { mailLayout, queueMail } from '../platform/index.js';

// What attendees are told. Every function only writes, so each notice commits with its cause.

/** Takes an event or a registration. */
export function formatTimeAndVenue({ startAt, timezone, venueName }) {
  const startTime = formatDateTime(startAt, { timezone, withZone: true });
  return venueName ? `${startTime} · ${venueName}` : startTime;
}

export const getUserIds = (tickets) => tickets.map(({ userId }) => userId).filter(Boolean);

function queueAttendeeMail(tx, ctx, ticket, { key, subject, paragraphs }) {
  if (!ticket.attendeeEmail) return;
  const lines = paragraphs.filter(Boolean);
  const url = `${ctx.settings.publicUrl}${eventLink(ticket.orgId, ticket.eventId)}`;
  queueMail(tx, ctx, {
    id: `${key}-${ticket.id}`,
    userId: ticket.userId,
    to: ticket.attendeeEmail,
    subject,
    text: [...lines, url].join('\n\n'),
    html: mailLayout({
      title: subject,
      preview: lines[0],
      body: lines.map((line) => html`<p>${line}</p>`),
      action: { label: 'View event', url },
    }),
  });
}

function queueTicketNotification(tx, ctx, ticket, { key, title, body }) {
  if (!ticket.userId) return;
  queueNotification(tx, ctx, {
    userIds: [ticket.userId],
    cause: `${key}/${ticket.id}`,
    kind: 'ticket',
    title,
    body,
    link: getTicketLink(ticket.id),
  });
}

function queueEventNotification(tx, ctx, tickets, { key, title, body }) {
  const userIds = getUserIds(tickets);
  if (userIds.length === 0) return;
  const [{ orgId, eventId }] = tickets;
  queueNotification(tx, ctx, {
    userIds,
    cause: `${key}/${orgId}/${eventId}`,
    kind: 'event',
    title,
    body,
    link: eventLink(orgId, eventId),
    orgId,
  });
}

export function queueConfirmationMail(tx, ctx, ticket) {
  const admission = ticket.userId
    ? 'Show the QR code in Lapel at the door. It works without a connection.'
    : "You're on the guest list. Give your name at the door.";
  queueAttendeeMail(tx, ctx, ticket, {
    key: 'ticket-confirmed',
    subject: `You're going to ${ticket.eventTitle}`,
    paragraphs: [formatTimeAndVenue(ticket), ticket.address, formatOrder(ticket), admission],
  });
}

/** For a ticket that arrives while its holder is not waiting on the Register screen. */
export function queueConfirmationNotice(tx, ctx, ticket) {
  queueTicketNotification(tx, ctx, ticket, {
    key: 'ticket-confirmed',
    title: `You have a ticket for ${ticket.eventTitle}`,
    body: formatTimeAndVenue(ticket),
  });
}

export function queueRevocationNotice(tx, ctx, ticket) {
  const key = 'ticket-revoked';
  const title = `Your ticket for ${ticket.eventTitle} was canceled`;
  const body = ticket.paymentId
    ? 'The organizers canceled it, and your payment will be refunded.'
    : 'The organizers canceled it.';
  queueTicketNotification(tx, ctx, ticket, { key, title, body });
  queueAttendeeMail(tx, ctx, ticket, { key, subject: title, paragraphs: [body] });
}

export function queueEventMovedNotices(tx, ctx, event, tickets) {
  const { startAt, endAt, timezone } = event;
  const key = `event-moved-${event.revision}`;
  const title = `${event.title} has moved`;
  const times = formatTimeRange(startAt, endAt, { timezone, withDate: true, withZone: true });
  const body = [`Now ${times}`, event.venueName, event.address].filter(Boolean).join(' · ');

  queueEventNotification(tx, ctx, tickets, { key, title, body });
  for (const ticket of tickets) {
    const paragraphs = [body, 'Your ticket is still valid.'];
    queueAttendeeMail(tx, ctx, ticket, { key, subject: title, paragraphs });
  }
}

export function queueEventCancelledNotices(tx, ctx, event, registrations) {
  const key = 'event-cancelled';
  const title = `${event.title} is canceled`;
  const body = event.cancelReason || 'The organizers have canceled this event.';

  queueEventNotification(tx, ctx, registrations, { key, title, body });
  for (const registration of registrations) {
    const isPaid = registration.paymentId && registration.confirmedAt;
    const paragraphs = [body, isPaid && 'Your payment will be refunded in full.'];
    queueAttendeeMail(tx, ctx, registration, { key, subject: title, paragraphs });
  }
}
