import { handleMembershipChange, handleProfileChange } from './entries.js';
import { searchDirectory } from './search.js';

export { canViewInDirectory } from './visibility.js';

// Entries are copies that the triggers remove with the membership, so there is no `personalData`.
export const area = {
  commands: { searchDirectory },
  triggers: {
    'memberships/{membershipId}': handleMembershipChange,
    'users/{uid}': handleProfileChange,
  },
};
