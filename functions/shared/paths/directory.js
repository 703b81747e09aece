import { orgPath } from './core.js';

export const getDirectoryPath = (orgId) => `${orgPath(orgId)}/directory`;
export const getDirectoryEntryPath = (orgId, uid) => `${getDirectoryPath(orgId)}/${uid}`;
export const getDirectorySearchPath = (orgId) => `${orgPath(orgId)}/directorySearch`;

/** Search results come in id order, so the id starts with `sortName` to return them A–Z. */
export const getDirectorySearchRecordPath = (orgId, { sortName, userId }) =>
  `${getDirectorySearchPath(orgId)}/${sortName} -${userId}`;
