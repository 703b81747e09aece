import { ACCOUNTS, blocksPath } from '../paths/core.js';

export const buildBlocksQuery = ({ uid }) => ({
  path: blocksPath(uid),
  orderBy: [['createdAt', 'desc']],
  limit: 500,
});

/** The accounts that block `uid` or that `uid` blocks. */
export const buildHidingAccountsQuery = ({ uid, limit }) => ({
  path: ACCOUNTS,
  where: [['hiddenIds', 'array-contains', uid]],
  limit,
});
