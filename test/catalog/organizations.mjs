import { makers, northshore } from '../../dev/sample/organizations.mjs';
import { joinLink } from '../../functions/shared/links.js';

export default [
  {
    name: 'Organizations',
    route: 'Organizations',
    as: 'ada',
    link: '/organizations',
    shows: 'Staff · Neighbor',
  },
  {
    name: 'Organizations, pending',
    route: 'Organizations',
    as: 'zoe',
    link: '/organizations',
    shows: 'Waiting for approval',
  },
  {
    name: 'Organizations, none',
    route: 'Organizations',
    as: 'victor',
    link: '/organizations',
    shows: 'No organizations yet',
  },
  {
    name: 'No organization',
    route: 'Home',
    as: 'victor',
    link: '/',
    shows: 'Find your organization',
    audit: true,
  },
  {
    name: 'New organization',
    route: 'CreateOrganization',
    as: 'ada',
    link: '/organizations/new',
    shows: 'Create organization',
  },
  {
    name: 'Invite people',
    route: 'Invite',
    as: 'nora',
    link: '/invite',
    shows: northshore.inviteCode,
  },
  {
    name: 'Invitation',
    route: 'Join',
    as: 'nora',
    link: joinLink(makers.inviteCode),
    shows: 'Your membership starts right away.',
  },
  {
    name: 'Invitation, already joined',
    route: 'Join',
    as: 'ada',
    link: joinLink(northshore.inviteCode),
    shows: "You've already joined.",
  },
  {
    name: 'Invitation, refused',
    route: 'Join',
    as: 'victor',
    link: joinLink(northshore.inviteCode),
    shows: "This invitation can't be used",
  },
];
