import { inGoodStanding, isAffiliated, isStaff } from '../membership.js';

// An audience is one key: "everyone", "members", "tier:<tierId>" or "event:<eventId>".
export const EVERYONE_AUDIENCE = 'everyone';
export const MEMBERS_AUDIENCE = 'members';
export const AUDIENCE_PATTERN = /^(everyone|members|(tier|event):[A-Za-z0-9-]{1,128})$/;

export const buildTierAudience = (tierId) => `tier:${tierId}`;
export const buildEventAudience = (eventId) => `event:${eventId}`;

export function parseAudience(audience) {
  const [kind, targetId] = audience.split(':');
  return {
    kind,
    tierId: kind === 'tier' ? targetId : null,
    eventId: kind === 'event' ? targetId : null,
  };
}

/** Returns the audiences that include `membership`. Event keys come last, newest ticket first. */
export function listAudienceKeys(membership, now) {
  if (!isAffiliated(membership)) return [];
  const keys = [];
  if (!membership.guest) keys.push(EVERYONE_AUDIENCE);
  if (inGoodStanding(membership, now)) {
    keys.push(MEMBERS_AUDIENCE);
    if (membership.tierId) keys.push(buildTierAudience(membership.tierId));
  }
  return [...keys, ...membership.eventIds.map(buildEventAudience).reverse()];
}

export const isInAudience = (membership, audience, now) =>
  listAudienceKeys(membership, now).includes(audience);

/** Must match rules/news.rules. */
export function canReadPost(membership, post, now) {
  if (isStaff(membership)) return true;
  return post.status === 'published' && isInAudience(membership, post.audience, now);
}

export const isPublicPost = (post) => post?.status === 'published' && post.isPublic;
