import { createOrganization } from './create.js';
import { invitePage } from './invitePage.js';
import { rotateInviteCode } from './invites.js';
import { joinOrganization, previewInvitation } from './join.js';
import { personalData } from './personalData.js';
import { closeOrganization, updateJoinSettings, updateOrganization } from './settings.js';
import { syncMemberships } from './syncMemberships.js';
import { deleteTier, saveTier } from './tiers.js';
import { copyProfileToMemberships, refreshStatuses } from './upkeep.js';

export { membershipOnJoining, refuseIfAtMembershipLimit, refuseIfBarred } from './admission.js';
export { assertNotLastStaff, assertNotLastStaffAnywhere } from './lastStaff.js';
export { openNumbering } from './memberNumbers.js';
export {
  cancellationFields,
  buildGuestMembership,
  buildMembershipFields,
  getStoredTerm,
} from './membershipFields.js';
export { requireTier } from './tiers.js';

export const area = {
  commands: {
    createOrganization,
    previewInvitation,
    joinOrganization,
    rotateInviteCode,
    updateOrganization,
    updateJoinSettings,
    closeOrganization,
    saveTier,
    deleteTier,
  },
  triggers: { 'users/{uid}': copyProfileToMemberships },
  jobs: { syncMemberships },
  sweeps: { refreshStatuses },
  pages: { 'GET /j/:code': invitePage },
  personalData,
};
