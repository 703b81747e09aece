const STUDIO_LINK = '/e/northshore/open-studio';
const CONFERENCE_LINK = '/e/northshore/cities-forward';

export default [
  {
    name: 'Check-in',
    route: 'CheckIn',
    as: 'nora',
    link: `${STUDIO_LINK}/check-in`,
    shows: 'Search by name',
  },
  {
    name: 'Check-in, refused',
    route: 'CheckIn',
    as: 'nora',
    link: `${CONFERENCE_LINK}/check-in`,
    shows: 'Search by name',
    async act(page, phone) {
      await phone.showToCamera(`evt:open-studio:${'A'.repeat(32)}`);
      await page.getByText('Ticket for another event').waitFor();
    },
  },
  {
    name: 'Search by name',
    route: 'CheckInSearch',
    as: 'nora',
    link: `${STUDIO_LINK}/check-in/search`,
    shows: 'ada@lapel.example',
  },
  {
    name: 'Overview, on sale',
    route: 'EventReport',
    as: 'nora',
    link: `${CONFERENCE_LINK}/overview`,
    shows: 'Export as CSV',
  },
  {
    name: 'Overview, charts',
    route: 'EventReport',
    as: 'nora',
    link: `${STUDIO_LINK}/overview`,
    shows: 'Ticket types',
    act: (page) => page.getByText(/of 60 sold/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'Overview, no tickets',
    route: 'EventReport',
    as: 'nora',
    link: '/e/northshore/zoning-basics/overview',
    shows: 'No tickets yet',
  },
  {
    name: 'Attendees',
    route: 'Attendees',
    as: 'nora',
    link: `${CONFERENCE_LINK}/attendees`,
    shows: 'Ticket 2 of 2 · Member',
  },
];
