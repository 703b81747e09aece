const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** The first letters of a name's first and last words; empty if it has no letters. */
export function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(FIRST_LETTER) ?? []);
  const ends = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return ends.join('').toUpperCase();
}
