import { orgPath } from './core.js';

export const ROSTER_LOG = 'rosterLog';
export const getRosterLogPath = (orgId) => `${orgPath(orgId)}/${ROSTER_LOG}`;
export const getRosterLogEntryPath = (orgId, changeId) => `${getRosterLogPath(orgId)}/${changeId}`;

export const getRosterSearchPath = (orgId) => `${orgPath(orgId)}/rosterSearch`;
export const getRosterSearchRecordPath = (orgId, uid) => `${getRosterSearchPath(orgId)}/${uid}`;
