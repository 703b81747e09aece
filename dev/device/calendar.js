import { safeFileName } from '@lapel/functions/shared/fileName';
import ICAL from 'ical.js';
import { v4 as uuid } from 'uuid';
import { lapelDev } from '../lapelDev';
import { blobUrl } from './blobUrl';
import { askFor } from './permission';
import { showSystemSheet } from './systemSheet';

const time = (instant) => new Date(instant).toISOString().replace(/\.\d+/, '');

function calendarFile({ title, startAt, endAt, location, notes, url }) {
  const header = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', 'Lapel'],
  ];
  const details = [
    ['uid', {}, 'text', uuid()],
    ['dtstamp', {}, 'date-time', time(Date.now())],
    ['dtstart', {}, 'date-time', time(startAt)],
    ['dtend', {}, 'date-time', time(endAt)],
    ['summary', {}, 'text', title],
    ['location', {}, 'text', location],
    ['description', {}, 'text', notes],
    ['url', {}, 'uri', url],
  ].filter((property) => property.at(-1));
  return ICAL.stringify(['vcalendar', header, [['vevent', details, []]]]);
}

export const calendar = {
  async add(event) {
    askFor('calendar', 'add this event');
    lapelDev.calendar.push(event);
    await showSystemSheet({
      name: 'Add to calendar',
      title: event.title,
      lines: [new Date(event.startAt).toLocaleString(), event.location],
      action: {
        label: 'Download',
        href: blobUrl({ text: calendarFile(event), mimeType: 'text/calendar' }),
        download: safeFileName(`${event.title}.ics`),
      },
    });
  },
};
