import { fold, sameText, uniqueTexts } from '@lapel/functions/shared/text';

export const TAG_SEPARATOR = /[,，、\n]/;

/** Adds typed tags, in a suggestion's spelling where one matches. What doesn't fit is left over. */
export function addTags(tags, typed, { suggestions, max }) {
  const added = typed
    .split(TAG_SEPARATOR)
    .map((text) => text.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .map((text) => suggestions.find((suggestion) => sameText(suggestion, text)) ?? text);
  const all = uniqueTexts([...tags, ...added]);
  const room = Math.max(max, tags.length);
  return { tags: all.slice(0, room), leftOver: all.slice(room).join(', ') };
}

export const matchingSuggestions = (suggestions, tags, typed) =>
  suggestions.filter(
    (suggestion) =>
      fold(suggestion).includes(fold(typed.trim())) &&
      !tags.some((tag) => sameText(tag, suggestion)),
  );
