const buildEntry = (name, route, link, shows) => ({ name, route, as: 'nora', link, shows });

export default [
  buildEntry('Roster', 'Roster', '/roster', 'All 41'),
  buildEntry('Roster member', 'RosterMember', '/roster/members/colm', 'Paid'),
  buildEntry('Roster applicant', 'RosterMember', '/roster/members/zoe', 'Approve'),
  buildEntry('Tier and expiry', 'EditMemberTerm', '/roster/members/maria/term', 'Save changes'),
  buildEntry(
    'Record a payment',
    'RecordMemberPayment',
    '/roster/members/colm/payment',
    'Record payment',
  ),
  buildEntry('Change log', 'RosterLog', '/roster/log', 'Made staff'),
];
