import { collectDraft, createDraft } from './record.js';

/** A task that returns `{ contacts, problems }` for the `people` of the device's address book. */
export function* readAddressBook(people) {
  const result = { contacts: [], problems: [] };
  for (const [index, person] of people.entries()) {
    collectDraft(result, { ...createDraft(), ...person }, `Contact ${index + 1}`);
    yield index / people.length;
  }
  return result;
}
