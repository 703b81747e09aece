import { getConnectionsPath, getNotesPath } from '@lapel/functions/shared/paths/contacts';
import { applyChanges, expectedChanges } from '../../../src/data/overlay';
import { createContactActions } from '../../../src/features/contacts/services/contactActions';
import { createContactJoin } from '../../../src/features/contacts/services/contactJoin';
import { findConflictingNoteIds } from '../../../src/features/contacts/services/notes';

// The data layer's index also exports hooks, which need React Native.
jest.mock('../../../src/data', () => ({
  ...jest.requireActual('../../../src/data/changes'),
  ...jest.requireActual('../../../src/data/newId'),
}));

const UID = 'ada';

/** Applies writes in order. Two actions on one contact snapshot model two offline devices. */
async function createScenario(fields) {
  const recordsByPath = new Map();
  const writes = [];

  async function writeChanges(changes) {
    writes.push(changes);
    for (const [path, pathChanges] of expectedChanges({ changes, createdAt: writes.length })) {
      recordsByPath.set(path, applyChanges(recordsByPath.get(path) ?? [], pathChanges));
    }
  }

  const readRecords = (path) => (recordsByPath.get(path) ?? []).filter(({ deleted }) => !deleted);

  function readContact() {
    const joinContacts = createContactJoin();
    const connections = readRecords(getConnectionsPath(UID));
    return joinContacts(connections, [], readRecords(getNotesPath(UID))).contacts[0];
  }

  const actions = createContactActions({ uid: UID, write: writeChanges });
  await actions.addContact({ name: 'Mei', tags: ['maps'], ...fields }, { noteText: 'Original' });
  return { actions, contact: readContact(), readContact, writes };
}

const getNoteTexts = (contact) => contact.notes.map(({ text }) => text).sort();

describe('concurrent changes', () => {
  test('two edits of one note keep both texts, marked as conflicting', async () => {
    const { actions, contact, readContact } = await createScenario();
    await actions.editNote(contact, contact.notes[0], { text: 'First' });
    await actions.editNote(contact, contact.notes[0], { text: 'Second' });
    expect(getNoteTexts(readContact())).toEqual(['First', 'Second']);
    expect(findConflictingNoteIds(readContact().notes).size).toBe(2);
  });

  test('an edit survives a later deletion of the old revision', async () => {
    const { actions, contact, readContact } = await createScenario();
    await actions.editNote(contact, contact.notes[0], { text: 'Edited' });
    await actions.deleteNote(contact, contact.notes[0]);
    expect(getNoteTexts(readContact())).toEqual(['Edited']);
  });

  test('a new note survives the deletion of its contact', async () => {
    const { actions, contact, readContact } = await createScenario();
    await actions.addNote(contact, { text: 'Unsynced' });
    await actions.deleteContacts([contact]);
    expect(readContact()).toMatchObject({
      name: 'Mei',
      isRecovered: true,
      notes: [{ text: 'Unsynced' }],
    });
  });

  test('an update after a deletion restores the contact under its name', async () => {
    const { actions, contact, readContact } = await createScenario();
    await actions.deleteContacts([contact]);
    await actions.updateContact(contact, { stage: 'engaged' });
    expect(readContact()).toMatchObject({ name: 'Mei', stage: 'engaged' });
  });

  test('tag additions and removals both apply', async () => {
    const { actions, contact, readContact } = await createScenario();
    await actions.updateContact(contact, { tags: ['client'] });
    await actions.updateContact(contact, { tags: ['maps', 'mentor'] });
    expect(readContact().tags).toEqual(['client', 'mentor']);
  });

  test('saving an account holder again keeps their stage and tags', async () => {
    const { actions, readContact } = await createScenario({
      contactUserId: 'mei',
      stage: 'engaged',
    });
    await actions.addContact({ contactUserId: 'mei', name: 'Mei' });
    expect(readContact()).toMatchObject({ id: 'mei', stage: 'engaged', tags: ['maps'] });
  });
});

test('sequential edits leave one note', async () => {
  const { actions, contact, readContact } = await createScenario();
  await actions.editNote(contact, contact.notes[0], { text: 'First' });
  await actions.editNote(contact, readContact().notes[0], { text: 'Second' });
  expect(getNoteTexts(readContact())).toEqual(['Second']);
});

test('restoreContacts restores the fields and notes of a deleted contact', async () => {
  const fields = { company: 'Metro', favorite: true, followUpAt: '2027-03-10' };
  const { actions, contact, readContact } = await createScenario(fields);
  await actions.deleteContacts([contact]);
  await actions.restoreContacts([contact]);
  expect(readContact()).toMatchObject({
    ...fields,
    createdAt: contact.createdAt,
    notes: [{ text: 'Original' }],
  });
});

test('revertUpdates keeps a change made after the update', async () => {
  const { actions, contact, readContact } = await createScenario();
  const getFields = ({ tags }) => ({ tags: [...tags, 'client'] });
  await actions.updateContacts([contact], getFields);
  await actions.updateContact(readContact(), { tags: ['maps', 'client', 'mentor'] });
  await actions.revertUpdates([contact], getFields);
  expect(readContact().tags).toEqual(['maps', 'mentor']);
});

test('an update with no difference writes nothing', async () => {
  const { actions, contact, writes } = await createScenario();
  await actions.updateContact(contact, { name: 'Mei', tags: ['maps'] });
  expect(writes).toHaveLength(1);
});

test('a 31st tag is refused', async () => {
  const { actions, contact } = await createScenario();
  const tags = Array.from({ length: 31 }, (_item, index) => `tag ${index}`);
  await expect(actions.updateContact(contact, { tags })).rejects.toThrow('at most 30 tags');
});

test('a new note resets remindAt when keepInTouchDays is set', async () => {
  const { actions, contact, readContact } = await createScenario({ keepInTouchDays: 7 });
  await actions.addNote(contact, { text: 'Called' });
  expect(readContact().remindAt).toBe(readContact().updatedAt);
});

test('writes are split into batches of 400 changes', async () => {
  const { actions, contact, writes } = await createScenario();
  await actions.updateContacts(Array(401).fill(contact), () => ({ favorite: true }));
  expect(writes.slice(1).map((changes) => changes.length)).toEqual([400, 1]);
});

test('the join keeps the identity of an unchanged contact', () => {
  const joinContacts = createContactJoin();
  const connection = { id: 'mei', name: 'Mei' };
  const [contact] = joinContacts([connection], [], []).contacts;
  expect(joinContacts([connection, { id: 'bea', name: 'Bea' }], [], []).contacts[0]).toBe(contact);
});
