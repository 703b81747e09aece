import { syncHiddenIds } from './blocks.js';

export { isBlocked } from './blocks.js';

export const area = {
  triggers: { 'users/{uid}/blocks/{otherUid}': syncHiddenIds },
};
