import { words } from '@lapel/functions/shared/text';

/** The options in which every typed word starts a word. Those matched by their label come first. */
export function searchOptions(options, typed) {
  const starts = words(typed);
  const matches = (...texts) => {
    const known = words(texts.join(' '));
    return starts.every((start) => known.some((word) => word.startsWith(start)));
  };
  const found = options.filter(({ label, hint, keywords }) => matches(label, hint, keywords));
  return [...new Set([...found.filter(({ label }) => matches(label)), ...found])];
}
