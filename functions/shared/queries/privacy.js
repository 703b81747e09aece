import { blocksPath } from '../paths/core.js';

export const buildBlocksQuery = ({ uid }) => ({
  path: blocksPath(uid),
  orderBy: [['createdAt', 'desc']],
  limit: 500,
});
