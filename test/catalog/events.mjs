import { eventLink } from '../../functions/shared/links.js';
import { getButton } from '../e2e/support/locators.mjs';

const getLink = (eventId) => eventLink('northshore', eventId);

const LIST = { route: 'Events', as: 'ada' };
const DETAIL = { route: 'EventDetail', as: 'ada' };
const STAFF_DETAIL = {
  ...DETAIL,
  as: 'nora',
  link: getLink('cities-forward'),
  shows: 'Members only',
};
const EDITOR = {
  route: 'EventEditor',
  as: 'nora',
  link: '/events/edit?eventId=cities-forward',
  shows: 'Save changes',
};

export default [
  { ...LIST, name: 'Events', link: '/events', shows: 'Recommended' },
  {
    ...LIST,
    name: 'Events, registered',
    link: '/events?segment=registered',
    shows: "Members' mixer",
  },
  { ...LIST, name: 'Events, past', link: '/events?segment=past', shows: 'Curb data workshop' },
  {
    ...LIST,
    name: 'Events, drafts',
    as: 'nora',
    link: '/events?segment=drafts',
    shows: 'Street trees field day',
  },
  {
    ...LIST,
    name: 'Events, search',
    link: '/events',
    shows: 'Recommended',
    async act(page) {
      await getButton(page, 'Search events').click();
      await page.getByRole('searchbox').fill('library');
      await page.getByText('Curb data workshop').waitFor();
    },
  },
  { ...DETAIL, name: 'Event', link: getLink('walking-tour'), shows: 'Standard' },
  { ...DETAIL, name: 'Event, with tickets', link: getLink('cities-forward'), shows: 'Show ticket' },
  {
    ...DETAIL,
    name: 'Event, ended',
    link: getLink('curb-workshop'),
    shows: 'This event has ended.',
  },
  {
    ...DETAIL,
    name: 'Event, as an outsider',
    as: 'aylin',
    link: getLink('cities-forward'),
    shows: 'Hosted by Northshore Planners',
  },
  {
    ...DETAIL,
    name: 'Event, unavailable',
    as: 'aylin',
    link: getLink('awards-dinner'),
    shows: "This event isn't available",
  },
  {
    ...STAFF_DETAIL,
    name: 'Event, draft',
    link: getLink('street-trees'),
    shows: 'No ticket types yet',
  },
  { ...STAFF_DETAIL, name: 'Manage event', act: (page) => getButton(page, 'Manage event').click() },
  {
    ...STAFF_DETAIL,
    name: 'Cancel event',
    async act(page) {
      await getButton(page, 'Manage event').click();
      await getButton(page, 'Cancel event').click();
      await page.getByRole('textbox', { name: 'Reason' }).waitFor();
    },
  },
  { ...EDITOR, name: 'New event', link: '/events/edit', shows: 'Save draft' },
  {
    ...EDITOR,
    name: 'Edit event, schedule',
    act: (page) =>
      page.getByRole('heading', { name: 'When' }).evaluate((node) => node.scrollIntoView()),
  },
  {
    ...EDITOR,
    name: 'Edit event, tickets',
    act: (page) => page.getByRole('button', { name: 'Add a ticket type' }).scrollIntoViewIfNeeded(),
  },
  { ...EDITOR, name: 'Event preview', act: (page) => getButton(page, 'Preview').click() },
];
