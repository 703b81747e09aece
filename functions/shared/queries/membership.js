import { MEMBERSHIPS } from '../paths/core.js';

export const buildDueRemindersQuery = ({ now }) => ({
  path: MEMBERSHIPS,
  where: [['remindAt', '<=', now]],
  limit: 150,
});

export const buildMembershipByCardQuery = ({ orgId, cardToken }) => ({
  path: MEMBERSHIPS,
  where: [
    ['orgId', '==', orgId],
    ['cardToken', '==', cardToken],
  ],
  limit: 1,
});
