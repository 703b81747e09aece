import { coverSvg } from '../../shared/coverArt.js';
import {
  attachSpeakers,
  formatSpeakerNames,
  groupSessionsByDay,
} from '../../shared/events/agendaView.js';
import {
  describeAvailability,
  formatPriceRange,
  formatTicketPrice,
  formatVenueTime,
} from '../../shared/events/labels.js';
import { eventIdsSchema } from '../../shared/events/schema.js';
import { hasSeatsOnSale } from '../../shared/events/seats.js';
import { hasEnded, isUpcoming } from '../../shared/events/status.js';
import { formatDate, formatDateTime, formatTime } from '../../shared/format.js';
import { html, trusted } from '../../shared/html.js';
import { appUrl, eventLink } from '../../shared/links.js';
import { joinLabels } from '../../shared/text.js';
import { messagePage, webPage } from '../platform/index.js';
import { readPublicView } from './guests.js';

const STYLES = `
.cover svg { display: block; width: 100%; height: 100%; }
.description { white-space: pre-line; }
.list { padding: 0; list-style: none; }
.list li { display: flex; gap: 16px; padding: 12px 16px; }
.list li + li { border-top: 1px solid var(--border); }
.list li > div { flex: 1; }
.list p { margin: 0; }
.list time { flex: 0 0 76px; color: var(--accent); font-size: 15px; font-weight: 500; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--field); }
.pill { margin: 0 6px 6px 0; }
`;

function getStatusText(event, now) {
  if (event.status === 'cancelled') return `This event was canceled. ${event.cancelReason}`.trim();
  if (hasEnded(event, now)) return 'This event has ended.';
  if (!event.movedFrom) return null;
  return `Moved from ${formatDateTime(event.movedFrom, { timezone: event.timezone })}.`;
}

const renderTextPair = (title, subtitle) =>
  html`<div>
    <p><strong>${title}</strong></p>
    <p class="secondary">${subtitle}</p>
  </div>`;

function renderTicketTypes({ event, ticketTypes }, now) {
  const renderTicketType = (type) =>
    html`<li>
      ${renderTextPair(type.name, describeAvailability(event, type, now).label)}
      <strong>${formatTicketPrice(type)}</strong>
    </li>`;
  return html`<h2>Tickets</h2>
    <ul class="card list">
      ${ticketTypes.map(renderTicketType)}
    </ul>`;
}

function renderAgenda({ event, sessions, speakers }) {
  const { timezone } = event;
  const renderSession = (session) =>
    html`<li>
      <time datetime="${session.startAt.toISOString()}"
        >${formatTime(session.startAt, { timezone })}</time
      >
      ${renderTextPair(session.title, joinLabels(session.room, formatSpeakerNames(session.speakers)))}
    </li>`;
  const renderDay = (day) =>
    html`<h3>${formatDate(day.date, { style: 'full' })}</h3>
      <ul class="card list">
        ${day.sessions.map(renderSession)}
      </ul>`;

  const days = groupSessionsByDay(attachSpeakers(sessions, speakers), timezone);
  return html`<h2>Agenda</h2>
    ${days.map(renderDay)}`;
}

function renderBody(view, now) {
  const { org, event, sessions } = view;
  const statusText = getStatusText(event, now);
  const venue = joinLabels(event.venueName, event.address);
  const registerUrl = appUrl(eventLink(org.id, event.id));
  const cover = event.coverUrl
    ? html`<img class="cover" src="${event.coverUrl}" alt="" />`
    : html`<div class="cover" aria-hidden="true">${trusted(coverSvg(event.id))}</div>`;

  return html`${cover}
    <h1>${event.title}</h1>
    <p class="secondary">Hosted by ${org.name}</p>
    ${statusText && html`<p class="notice">${statusText}</p>`}
    <div>${event.tags.map((tag) => html`<span class="pill">${tag}</span>`)}</div>
    <ul class="card list">
      <li>${renderTextPair(formatVenueTime(event, now), venue)}</li>
    </ul>
    ${hasSeatsOnSale(event, now) && html`<p><a class="button" href="${registerUrl}">Register in the app</a></p>`}
    <p class="description">${event.description}</p>
    ${isUpcoming(event, now) && renderTicketTypes(view, now)}
    ${sessions.length > 0 && renderAgenda(view)}`;
}

/** A private, draft or missing event gets one identical page, so the link reveals nothing. */
export async function renderEventPage({ params }, { store, settings, now }) {
  const { data: ids } = eventIdsSchema.safeParse(params);
  if (!ids) return null;

  const appLink = eventLink(ids.orgId, ids.eventId);
  const view = await readPublicView(store, ids);
  if (!view) {
    const message = 'Open the app and sign in to see it.';
    return messagePage({ title: 'This event is in Lapel', message, appLink });
  }

  const { org, event } = view;
  const imagePath = event.coverUrl ?? org.logoUrl;
  return webPage({
    title: event.status === 'cancelled' ? `Canceled: ${event.title}` : event.title,
    description: joinLabels(
      formatVenueTime(event, now),
      event.venueName,
      formatPriceRange(event),
      `Hosted by ${org.name}`,
    ),
    imageUrl: imagePath && `${settings.publicUrl}${imagePath}`,
    appLink,
    appLinkKind: 'tinted',
    styles: STYLES,
    body: renderBody(view, now),
  });
}
