import { groupBy, hasSameItems } from '@lapel/functions/shared/collections';
import { mergeContactDetails } from '@lapel/functions/shared/contacts/details';

const NO_NOTES = [];

const compareNewestFirst = (a, b) => b.notedAt - a.notedAt || (a.id < b.id ? -1 : 1);

export function buildContact(connection, card, unsortedNotes) {
  const notes = [...unsortedNotes].sort(compareNewestFirst);
  const lastNoteAt = notes[0]?.notedAt ?? null;
  return { ...mergeContactDetails(connection, card), connection, card, notes, lastNoteAt };
}

function joinRecords({ connections, heldCards, notes }, previous) {
  const cardsById = new Map(heldCards.map((card) => [card.id, card]));
  const notesByContactId = groupBy(notes, (note) => note.contactId);
  const contactsById = new Map();

  for (const connection of connections) {
    const { id } = connection;
    const card = cardsById.get(id) ?? null;
    const contactNotes = notesByContactId.get(id) ?? NO_NOTES;
    const cached = previous.contactsById.get(id);
    const isUnchanged =
      cached?.connection === connection &&
      cached.card === card &&
      hasSameItems(contactNotes, previous.notesByContactId.get(id) ?? NO_NOTES);
    contactsById.set(id, isUnchanged ? cached : buildContact(connection, card, contactNotes));
  }

  // Orphaned notes: one device wrote them while another deleted their contact.
  for (const [id, contactNotes] of notesByContactId) {
    if (contactsById.has(id)) continue;
    const connection = { id, name: contactNotes[0].contactName, isRecovered: true };
    contactsById.set(id, buildContact(connection, cardsById.get(id) ?? null, contactNotes));
  }

  return { contacts: [...contactsById.values()], contactsById, notesByContactId };
}

/**
 * Returns a memoized join of the three synced collections. A contact whose records are unchanged
 * keeps its object identity, so list rows and the search index can skip it.
 */
export function createContactJoin() {
  let previousInputs = [];
  let result = { contacts: [], contactsById: new Map(), notesByContactId: new Map() };

  return function joinContacts(connections, heldCards, notes) {
    const inputs = [connections, heldCards, notes];
    if (!hasSameItems(inputs, previousInputs)) {
      result = joinRecords({ connections, heldCards, notes }, result);
      previousInputs = inputs;
    }
    return result;
  };
}
