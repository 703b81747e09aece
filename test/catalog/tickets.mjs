const CONFERENCE_LINK = '/e/northshore/cities-forward';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

export default [
  {
    name: 'Register',
    route: 'Register',
    as: 'nora',
    link: `${CONFERENCE_LINK}/register`,
    shows: 'Continue to payment',
  },
  {
    name: 'Register, too few seats',
    route: 'Register',
    as: 'oscar',
    link: `${CONFERENCE_LINK}/register`,
    shows: 'Needs an active membership',
    async act(page) {
      await page.getByRole('radio', { name: /^Student/ }).click();
      await pressButton(page, 'Increase quantity');
      await pressButton(page, 'Increase quantity');
    },
  },
  // The sample's hold expires 15 minutes after loading, and the title fits both states.
  {
    name: 'Register, seats held',
    route: 'Register',
    as: 'bilal',
    link: '/e/northshore/awards-dinner/register',
    shows: 'Register',
  },
  {
    name: 'Register, closed',
    route: 'Register',
    as: 'ada',
    link: '/e/northshore/members-mixer/register',
    shows: 'This event has ended.',
  },
  {
    name: 'Ticket',
    route: 'Ticket',
    as: 'ada',
    link: '/tickets/cities-forward-ada',
    shows: 'Add event to calendar',
  },
  {
    name: 'Ticket, refunded',
    route: 'Ticket',
    as: 'gus',
    link: '/tickets/cities-forward-gus',
    shows: 'This ticket is no longer valid',
  },
  { name: 'My tickets', route: 'MyTickets', as: 'ada', link: '/tickets', shows: '2 × Member' },
  {
    name: 'Issue a ticket',
    route: 'IssueTicket',
    as: 'nora',
    link: `${CONFERENCE_LINK}/issue`,
    shows: 'Paid at the door',
  },
  {
    name: 'Issue a ticket, choosing a member',
    route: 'IssueTicket',
    as: 'nora',
    link: `${CONFERENCE_LINK}/issue`,
    shows: 'Paid at the door',
    async act(page) {
      await pressButton(page, 'Choose a member');
      await page.getByRole('button', { name: /Ada Okafor/ }).waitFor();
    },
  },
  {
    name: 'Registration',
    route: 'ManageRegistration',
    as: 'nora',
    link: '/registrations/northshore/cities-forward-ada',
    shows: 'Refund $240.00',
  },
];
