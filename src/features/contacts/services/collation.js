import { fold } from '@lapel/functions/shared/text';

const LETTER = /^\p{L}/u;
const HAN_CHARACTER = /^[\u3400-\u9fff]/;
const SYMBOL_INITIAL = '#';
const HAN_INITIAL = '字';

/** Approximates the collation order without calling the collator. */
function sortByFoldedText(texts) {
  const entries = texts.map((text) => ({ text, key: fold(text) }));
  entries.sort((a, b) => (a.key < b.key ? -1 : 1));
  return entries.map(({ text }) => text);
}

/**
 * Orders text by `locale`, the device's by default. On Hermes each `Intl.Collator` comparison is a
 * native call, so the order is cached and only new texts are compared.
 */
export function createCollation(locale) {
  const collator = new Intl.Collator(locale, { sensitivity: 'base', numeric: true });
  const sortedTexts = [];
  const initialsByCharacter = new Map();
  let ranksByText = new Map();

  function findInsertionIndex(text) {
    let low = 0;
    let high = sortedTexts.length;
    // Presorted input usually belongs at the end, which takes one comparison.
    if (high > 0 && collator.compare(sortedTexts[high - 1], text) <= 0) return high;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (collator.compare(sortedTexts[middle], text) <= 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function addTexts(texts) {
    const newTexts = [...new Set(texts.filter((text) => !ranksByText.has(text)))];
    if (newTexts.length === 0) return;
    for (const text of sortByFoldedText(newTexts)) {
      sortedTexts.splice(findInsertionIndex(text), 0, text);
    }
    ranksByText = new Map(sortedTexts.map((text, rank) => [text, rank]));
  }

  function computeInitial(character) {
    if (!LETTER.test(character)) return SYMBOL_INITIAL;
    if (HAN_CHARACTER.test(character)) return HAN_INITIAL;
    const folded = fold(character);
    const [letter] = collator.compare(character, folded) === 0 ? folded : character;
    return letter.toUpperCase();
  }

  return {
    /** Returns a stably sorted copy of `items`. */
    sortBy(items, getText) {
      const texts = items.map(getText);
      addTexts(texts);
      const entries = texts.map((text, index) => ({ index, rank: ranksByText.get(text) }));
      entries.sort((a, b) => a.rank - b.rank || a.index - b.index);
      return entries.map(({ index }) => items[index]);
    },

    /** Returns the index letter of `text`: "Åsa" is under "A" in English and "Å" in Swedish. */
    getInitial(text) {
      const [character = ''] = text;
      if (!initialsByCharacter.has(character)) {
        initialsByCharacter.set(character, computeInitial(character));
      }
      return initialsByCharacter.get(character);
    },
  };
}
