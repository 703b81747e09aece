import { fold, sameText, uniqueTexts } from '@lapel/functions/shared/text';

/** `{ label, count }` for each text, the commonest first. "AI" and "ai" count as one. */
export function tally(texts) {
  const counts = new Map();
  for (const label of texts) {
    const key = fold(label);
    if (!counts.has(key)) counts.set(key, { id: key, label, count: 0 });
    counts.get(key).count += 1;
  }
  return [...counts.values()].sort((a, b) => b.count - a.count || (a.id < b.id ? -1 : 1));
}

export const tagCounts = (contacts) => tally(contacts.flatMap(({ tags }) => uniqueTexts(tags)));

export const hasTag = ({ tags }, tag) => tags.some((other) => sameText(other, tag));

export const retagged = ({ tags }, { remove = [], add = [] }) => ({
  tags: uniqueTexts([...tags.filter((tag) => !hasTag({ tags: remove }, tag)), ...add]),
});
