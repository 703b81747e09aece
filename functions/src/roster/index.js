import { approveMember, cancelMember, restoreMember, setMemberRole } from './admission.js';
import { notifyStaffOfApplication } from './applications.js';
import { countRoster, exportRoster, listMemberPayments } from './listing.js';
import { personalData } from './personalData.js';
import { searchRoster, syncRosterSearch } from './search.js';
import { changeMemberTerm, recordMemberPayment } from './terms.js';

async function handleMembershipChange(change, ctx) {
  await syncRosterSearch(change, ctx);
  await notifyStaffOfApplication(change, ctx);
}

export const area = {
  commands: {
    countRoster,
    searchRoster,
    exportRoster,
    listMemberPayments,
    approveMember,
    cancelMember,
    restoreMember,
    setMemberRole,
    changeMemberTerm,
    recordMemberPayment,
  },
  triggers: { 'memberships/{membershipId}': handleMembershipChange },
  personalData,
};
