import { writeCsv } from '@lapel/functions/shared/csv';
import { ROSTER_FILTERS } from '@lapel/functions/shared/roster';

const HEADER_ROW = [
  'Name',
  'Email',
  'Member number',
  'Tier',
  'Expiry date',
  'Status',
  'Role',
  'Start date',
  'Job title',
  'Company',
];

function getRoleLabel({ role, guest }) {
  if (guest) return 'Guest';
  return role === 'staff' ? 'Staff' : 'Member';
}

const buildRow = (member) => [
  member.name,
  member.email ?? '',
  member.memberNumber ?? '',
  member.tier,
  member.expiryDate ?? '',
  ROSTER_FILTERS[member.status].label,
  getRoleLabel(member),
  member.startDate ?? '',
  member.jobTitle,
  member.company,
];

/** `members` are the items of the `exportRoster` command. */
export const writeRosterCsv = (members) => writeCsv([HEADER_ROW, ...members.map(buildRow)]);
