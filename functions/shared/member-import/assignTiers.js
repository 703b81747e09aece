import { words } from '../text.js';

/** A longer list of distinct values means that the tier column is mapped wrongly. */
export const MAX_FILE_TIERS = 50;

const getTierKey = (name) => words(name).join(' ');

/**
 * Maps each tier name in `members` to its `{ key, name, memberCount, tier }`. `tier` is the one of
 * `orgTiers` that `choices[key]` or its name selects, `defaultTierId` for a blank, or else null.
 */
function groupByTier(members, { orgTiers, defaultTierId, choices }) {
  const groupsByKey = new Map();
  const groupsByName = new Map();
  for (const name of new Set(members.map(({ tier }) => tier))) {
    const key = getTierKey(name);
    const tierId = choices[key] ?? (key === '' ? defaultTierId : null);
    const isMatch = (tier) => (tierId ? tier.id === tierId : getTierKey(tier.name) === key);
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { key, name, memberCount: 0, tier: orgTiers.find(isMatch) ?? null });
    }
    groupsByName.set(name, groupsByKey.get(key));
  }
  return groupsByName;
}

/** Returns the file's `tierGroups`, and `members` each with the `orgTier` of its group. */
export function assignTiers(members, options) {
  const groupsByName = groupByTier(members, options);
  const assignedMembers = members.map((member) => {
    const group = groupsByName.get(member.tier);
    group.memberCount += 1;
    return { ...member, orgTier: group.tier };
  });
  return { members: assignedMembers, tierGroups: [...new Set(groupsByName.values())] };
}
