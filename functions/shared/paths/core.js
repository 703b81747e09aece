export const ACCOUNTS = 'accounts';
export const accountPath = (uid) => `${ACCOUNTS}/${uid}`;
export const userPath = (uid) => `users/${uid}`;
export const preferencesPath = (uid) => `${userPath(uid)}/settings/preferences`;
export const blocksPath = (uid) => `${userPath(uid)}/blocks`;
export const blockPath = (uid, otherUid) => `${blocksPath(uid)}/${otherUid}`;

export const orgPath = (orgId) => `organizations/${orgId}`;
export const invitePath = (orgId) => `${orgPath(orgId)}/private/invite`;
export const tiersPath = (orgId) => `${orgPath(orgId)}/tiers`;
export const tierPath = (orgId, tierId) => `${tiersPath(orgId)}/${tierId}`;

export const MEMBERSHIPS = 'memberships';
export const membershipPath = (orgId, uid) => `${MEMBERSHIPS}/${orgId}_${uid}`;

export const eventsPath = (orgId) => `${orgPath(orgId)}/events`;
export const eventPath = (orgId, eventId) => `${eventsPath(orgId)}/${eventId}`;
export const ticketTypesPath = (orgId, eventId) => `${eventPath(orgId, eventId)}/ticketTypes`;
export const ticketTypePath = (orgId, eventId, ticketTypeId) =>
  `${ticketTypesPath(orgId, eventId)}/${ticketTypeId}`;

export const REGISTRATIONS = 'registrations';
export const registrationPath = (registrationId) => `${REGISTRATIONS}/${registrationId}`;
