import { fold, sameText, uniqueTexts } from '@lapel/functions/shared/text';

const compareByCount = (a, b) => b.count - a.count || (a.id < b.id ? -1 : 1);

/** Returns `{ id, label, count }` per folded label, most frequent first. */
export function countLabels(labels) {
  const entriesById = new Map();
  for (const label of labels) {
    const id = fold(label);
    if (!entriesById.has(id)) entriesById.set(id, { id, label, count: 0 });
    entriesById.get(id).count += 1;
  }
  return [...entriesById.values()].sort(compareByCount);
}

export const countTags = (contacts) =>
  countLabels(contacts.flatMap(({ tags }) => uniqueTexts(tags)));

export const includesTag = (tags, tag) => tags.some((other) => sameText(other, tag));

/** Returns `tags` without `removedTags` and with `addedTags`, ignoring case and accents. */
export function applyTagChanges(tags, { removedTags = [], addedTags = [] }) {
  const remainingTags = tags.filter((tag) => !includesTag(removedTags, tag));
  return uniqueTexts([...remainingTags, ...addedTags]);
}

/** Returns the tags that every one of `contacts` has. */
export function getCommonTags(contacts) {
  const candidateTags = contacts[0]?.tags ?? [];
  return candidateTags.filter((tag) => contacts.every(({ tags }) => includesTag(tags, tag)));
}

export const diffTags = (previousTags, nextTags) => ({
  removedTags: previousTags.filter((tag) => !includesTag(nextTags, tag)),
  addedTags: nextTags.filter((tag) => !includesTag(previousTags, tag)),
});
