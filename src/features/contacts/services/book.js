import { contactDetails } from '@lapel/functions/shared/contacts/details';

const NO_NOTES = [];

const newestFirst = (a, b) => b.notedAt - a.notedAt || (a.id < b.id ? -1 : 1);
const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function contactFrom(connection, card, unsorted) {
  const notes = [...unsorted].sort(newestFirst);
  const lastNoteAt = notes[0]?.notedAt ?? null;
  return Object.assign(contactDetails(connection, card), { connection, card, notes, lastNoteAt });
}

/**
 * Returns a function that joins the three synced collections into contacts. A contact whose records
 * haven't changed stays the same object, so that rows and the search index skip it.
 */
export function createBook() {
  let sources = [];
  let book = { contacts: [], byId: new Map(), notesOf: new Map() };

  function join(connections, heldCards, notes) {
    const cards = new Map(heldCards.map((card) => [card.id, card]));
    const notesOf = groupBy(notes, (note) => note.contactId);
    const byId = new Map();

    for (const connection of connections) {
      const { id } = connection;
      const card = cards.get(id) ?? null;
      const own = notesOf.get(id) ?? NO_NOTES;
      const known = book.byId.get(id);
      const isSame =
        known?.connection === connection &&
        known.card === card &&
        sameItems(own, book.notesOf.get(id) ?? NO_NOTES);
      byId.set(id, isSame ? known : contactFrom(connection, card, own));
    }
    // Notes that one phone wrote while another deleted their contact.
    notesOf.forEach((own, id) => {
      if (byId.has(id)) return;
      const connection = { id, name: own[0].contactName, isRecovered: true };
      byId.set(id, contactFrom(connection, cards.get(id) ?? null, own));
    });
    return { contacts: [...byId.values()], byId, notesOf };
  }

  return (...collections) => {
    if (!sameItems(collections, sources)) book = join(...collections);
    sources = collections;
    return book;
  };
}
