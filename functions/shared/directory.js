import { inGoodStanding } from './membership.js';
import { publicProfile } from './profile.js';
import { fold, words } from './text.js';

const MAX_SORT_NAME_LENGTH = 100;

/** The folded words of `name`, so that byte order is A–Z whatever the case and accents. */
export function getSortName(name) {
  const characters = [...words(name).join(' ')];
  return characters.slice(0, MAX_SORT_NAME_LENGTH).join('');
}

export const getInterestKey = (interest) => fold(interest.trim());

export const isListedInDirectory = ({ user, membership, now }) =>
  Boolean(user?.directoryVisible && user.name) && inGoodStanding(membership, now);

/** The profile fields that a directory row shows. */
export function buildDirectoryEntry({ user, membership }) {
  const { name, photoUrl, jobTitle, company, headline, interests } = publicProfile(user);
  return {
    userId: user.id,
    name,
    sortName: getSortName(name),
    photoUrl,
    jobTitle,
    company,
    headline,
    interests,
    interestKeys: interests.map(getInterestKey),
    standingUntil: membership.standingUntil,
  };
}

/** The items of `interests` that `otherInterests` also holds, ignoring case and accents. */
export function findCommonInterests(interests, otherInterests) {
  const otherKeys = otherInterests.map(getInterestKey);
  return interests.filter((interest) => otherKeys.includes(getInterestKey(interest)));
}
