import { truncateText } from '../contact-files/cleanText.js';
import { assertContactCount, collectDraft } from '../contact-files/record.js';
import { runTask } from '../tasks.js';
import { createLineReader, decodeValue, parseProperty } from './contentLines.js';
import { unescapeValue } from './escaping.js';
import { completeDraft, createCard, PROPERTY_READERS } from './properties.js';

const LINES_PER_STEP = 200;
const HEAD_LENGTH = 4096;
const FIRST_CARD = /^\ufeff?([ \t]*)BEGIN: ?VCARD[ \t]*$/im;
// Distinguishes a property that Lapel ignores from prose such as "Call: Monday".
const IGNORED_PROPERTY =
  /^([\w-]+\.)?([A-Z\d-]+|[Xx]-[\w-]+|adr|bday|label|photo|prodid|rev|role|uid)[;:]/;

export function isVCardText(text) {
  const cardIndex = text.slice(0, HEAD_LENGTH).search(FIRST_CARD);
  // After a quotation mark, the card is the content of a CSV cell.
  return cardIndex >= 0 && !text.slice(0, cardIndex).includes('"');
}

/** Cards pasted from a document can be indented as a whole, which would read as one folded line. */
function removeIndentation(text) {
  const indentation = FIRST_CARD.exec(text.slice(0, HEAD_LENGTH))?.[1];
  return indentation ? text.replace(new RegExp(`^${indentation}`, 'gm'), '') : text;
}

const isDelimiter = (property, name) => property?.name === name && /^ ?VCARD/i.test(property.value);

function createParser(result) {
  let card = null;
  let cardCount = 0;
  let nestingDepth = 0;
  let previousProperty = null;

  function closeCard({ isTruncated }) {
    if (!card) return;
    const draft = completeDraft(card);
    const location = `Card ${cardCount}`;
    const label = draft.name ? `${location} (${truncateText(draft.name, 80)})` : location;
    if (card.isGroup) {
      result.problems.push(`${label} was left out: it is a group, not a person.`);
    } else {
      if (isTruncated) result.problems.push(`${label} is cut short, so details may be missing.`);
      collectDraft(result, draft, location);
    }
    card = null;
  }

  function openCard() {
    closeCard({ isTruncated: true });
    cardCount += 1;
    assertContactCount(cardCount);
    card = createCard();
  }

  function handleBegin() {
    // In version 2.1 an empty AGENT property is followed by the assistant's own card.
    const isAgent = previousProperty?.name === 'AGENT' && !previousProperty.value.trim();
    if (card && isAgent) nestingDepth += 1;
    else openCard();
  }

  function handleEnd(property) {
    if (nestingDepth > 0) {
      nestingDepth -= 1;
      return;
    }
    if (!card && previousProperty?.name !== 'END') {
      cardCount += 1;
      assertContactCount(cardCount);
      result.problems.push(`Card ${cardCount} was left out: its first line is missing.`);
    }
    closeCard({ isTruncated: false });
    // Concatenating files that lack a final line break produces "END:VCARDBEGIN:VCARD".
    if (/BEGIN:VCARD/i.test(property.value)) openCard();
  }

  function handleLine(line) {
    const property = parseProperty(line);
    const readProperty = PROPERTY_READERS.get(property?.name);
    const isInCard = card !== null && nestingDepth === 0;

    if (readProperty) {
      if (isInCard) readProperty(card, decodeValue(property));
    } else if (isDelimiter(property, 'BEGIN')) {
      handleBegin();
    } else if (isDelimiter(property, 'END')) {
      handleEnd(property);
    } else if (isInCard && previousProperty.name === 'NOTE' && !IGNORED_PROPERTY.test(line)) {
      // Some exporters write a note's line breaks unescaped.
      const { notes } = card.draft;
      notes[notes.length - 1] += `\n${unescapeValue(line, card.version)}`;
      return;
    }
    previousProperty = property ?? previousProperty;
  }

  return { handleLine, handleEndOfText: () => closeCard({ isTruncated: true }) };
}

/** The task form of `readVCards`. */
export function* parseVCards(text) {
  const result = { contacts: [], problems: [] };
  const parser = createParser(result);
  const reader = createLineReader(removeIndentation(text));
  for (let lineCount = 1; reader.hasMore(); lineCount += 1) {
    parser.handleLine(reader.readLine());
    if (lineCount % LINES_PER_STEP === 0) yield reader.getProgress();
  }
  parser.handleEndOfText();
  return result;
}

/** Returns `{ contacts, problems }`. Throws a Refusal only past MAX_IMPORTED_CONTACTS cards. */
export const readVCards = (text) => runTask(parseVCards(text));
