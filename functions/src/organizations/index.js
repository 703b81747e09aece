import { createOrganization } from './create.js';
import { invitePage } from './invitePage.js';
import { rotateInviteCode } from './invites.js';
import { joinOrganization, previewInvitation } from './join.js';
import { copyProfileToMemberships, refreshStatuses } from './upkeep.js';

export { refuseIfAtMembershipLimit, refuseIfBarred } from './admission.js';
export { openNumbering } from './memberNumbers.js';
export { cancellationFields, guestMembership, membershipFields } from './membershipFields.js';

export const area = {
  commands: { createOrganization, previewInvitation, joinOrganization, rotateInviteCode },
  triggers: { 'users/{uid}': copyProfileToMemberships },
  sweeps: { refreshStatuses },
  pages: { 'GET /j/:code': invitePage },
};
