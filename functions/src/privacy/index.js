// Blocks, and the export and deletion of what every area stores about a user.
import { deleteAccount, eraseAccount, requestDeletionCode } from './accountDeletion.js';
import { handleBlockChange } from './blocks.js';
import { exportPersonalData } from './dataExport.js';
import { personalData } from './personalData.js';

export { isBlocked } from './blocks.js';

export const area = {
  commands: { exportPersonalData, requestDeletionCode, deleteAccount },
  triggers: { 'users/{uid}/blocks/{otherUid}': handleBlockChange },
  jobs: { eraseAccount },
  personalData,
};
