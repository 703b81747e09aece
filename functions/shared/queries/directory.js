import { getDirectoryPath } from '../paths/directory.js';

export const buildDirectoryQuery = ({ orgId, interestKeys }) => ({
  path: getDirectoryPath(orgId),
  where: interestKeys ? [['interestKeys', 'array-contains-any', interestKeys]] : [],
  orderBy: [['sortName', 'asc']],
  limit: 30,
});

export const storage = { directorySearch: { searchable: true, unindexed: ['entry'] } };
