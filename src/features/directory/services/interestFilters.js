import { getInterestKey } from '@lapel/functions/shared/directory';
import { uniqueTexts } from '@lapel/functions/shared/text';

const MAX_INTEREST_FILTERS = 16;

/** The interests of `entries`, most frequent first. */
function rankInterests(entries) {
  const tallies = new Map();
  for (const interest of entries.flatMap((entry) => entry.interests)) {
    const key = getInterestKey(interest);
    if (!tallies.has(key)) tallies.set(key, { interest, count: 0 });
    tallies.get(key).count += 1;
  }
  return [...tallies.values()].sort((a, b) => b.count - a.count).map(({ interest }) => interest);
}

/** Chip options: everyone, any interest in common, the viewer's interests, then popular ones. */
export function buildInterestFilters({ viewerInterests, entries }) {
  const filters = [{ value: 'all', label: 'All', interestKeys: null }];
  if (viewerInterests.length > 1) {
    const interestKeys = viewerInterests.map(getInterestKey);
    filters.push({ value: 'common', label: 'In common', icon: 'sparkles-outline', interestKeys });
  }

  const interests = uniqueTexts([...viewerInterests, ...rankInterests(entries)]);
  for (const interest of interests.slice(0, MAX_INTEREST_FILTERS)) {
    const key = getInterestKey(interest);
    filters.push({ value: `interest:${key}`, label: interest, interestKeys: [key] });
  }
  return filters;
}
