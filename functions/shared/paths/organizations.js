import { orgPath } from './core.js';

export const inviteCodePath = (code) => `inviteCodes/${code}`;
export const numberingPath = (orgId) => `${orgPath(orgId)}/private/numbering`;
