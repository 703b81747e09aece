import { findDuplicates } from '../../../functions/shared/contact-files/findDuplicates';
import { planMerge } from '../../../functions/shared/contact-files/planMerge';
import { runTask } from '../../../functions/shared/tasks';
import { createContact } from './support';

const OFFICE = ['+1 202 555 0100'];

/** Returns a summary such as "match:email:2" for each group among contacts with `fieldSets`. */
function summarizeGroups(...fieldSets) {
  const groups = runTask(findDuplicates(fieldSets.map(createContact), { region: 'US' }));
  return groups.map(
    ({ isMatch, kind, contacts }) =>
      `${isMatch ? 'match' : 'suggestion'}:${kind}:${contacts.length}`,
  );
}

const mergeContacts = (fieldSets, choices) =>
  planMerge(fieldSets.map(createContact), { choices, region: 'US' });

describe('finding duplicates', () => {
  test('an email matches regardless of case and name', () => {
    const groups = summarizeGroups(
      { name: 'Bob', emails: ['R@h.example'] },
      { name: 'Robert', emails: ['r@h.example'] },
    );
    expect(groups).toEqual(['match:email:2']);
  });

  test.each([
    ['+1 202 555 0142', '(202) 555-0142', ['match:phone:2']],
    ['+44 20 7946 0321', '020 7946 0321', ['match:phone:2']],
    ['+44 (0)20 7946 0321', '0044 20 7946 0321', ['match:phone:2']],
    ['+44 20 7946 0321', '+1 207 946 0321', []],
    ['+1 202 555 0100 x12', '+1 202 555 0100 x13', []],
    ['112', '112', []],
  ])('the phones %s and %s give %j', (firstPhone, secondPhone, expectedGroups) => {
    const groups = summarizeGroups(
      { name: 'Dee', phones: [firstPhone] },
      { name: 'Deirdre', phones: [secondPhone] },
    );
    expect(groups).toEqual(expectedGroups);
  });

  test('a shared name is a suggestion', () => {
    expect(summarizeGroups({ name: 'Müller, Jan' }, { name: 'jan muller' })).toEqual([
      'suggestion:name:2',
    ]);
  });

  test("two colleagues' shared number is a suggestion", () => {
    const colleague = { company: 'Metro', phones: OFFICE };
    expect(summarizeGroups({ ...colleague, name: 'Ada' }, { ...colleague, name: 'Mei' })).toEqual([
      'suggestion:phone:2',
    ]);
  });

  test('a shared role address is a suggestion', () => {
    const emails = ['info@metro.example'];
    expect(summarizeGroups({ name: 'Ada', emails }, { name: 'Mei', emails })).toEqual([
      'suggestion:email:2',
    ]);
  });

  test('namesakes on a switchboard match only each other', () => {
    const contacts = ['Ada', 'Ada', 'Mei', 'Jo'].map((name) => ({ name, phones: OFFICE }));
    expect(summarizeGroups(...contacts)).toEqual(['match:phone:2', 'suggestion:phone:4']);
  });

  test('matches are transitive', () => {
    const emails = ['ada@h.example'];
    const groups = summarizeGroups(
      { name: 'Ada', emails },
      { name: 'Ada', emails, phones: OFFICE },
      { name: 'Ada', phones: OFFICE },
    );
    expect(groups).toEqual(['match:email:3']);
  });

  test('two accounts are never duplicates', () => {
    expect(
      summarizeGroups({ name: 'Ada', contactUserId: 'a' }, { name: 'Ada', contactUserId: 'b' }),
    ).toEqual([]);
  });
});

describe('merging', () => {
  test('the contact with an account survives', () => {
    const plan = mergeContacts([{ name: 'Ada' }, { name: 'Ada', contactUserId: 'ada' }]);
    expect(plan.primary.contactUserId).toBe('ada');
  });

  test('lists are combined without second spellings', () => {
    const { fields } = mergeContacts([
      { name: 'Ada', phones: OFFICE, tags: ['Transit'] },
      { name: 'Ada', phones: ['202-555-0100'], tags: ['transit', 'donor'] },
    ]);
    expect(fields).toMatchObject({ phones: OFFICE, tags: ['Transit', 'donor'] });
  });

  test('tags past the limit are kept in a note', () => {
    const tags = Array.from({ length: 30 }, (_, index) => `tag ${index}`);
    const plan = mergeContacts([
      { name: 'Ada', tags },
      { name: 'Ada', tags: ['donor'] },
    ]);
    expect(plan.overflowNotes).toMatchObject([{ text: 'Tag: donor' }]);
  });

  test('a choice resolves a conflict', () => {
    const contacts = [
      { name: 'Ada', company: 'Harbor' },
      { name: 'Ada', company: 'Metro' },
    ];
    expect(mergeContacts(contacts, { company: 'Metro' }).fields.company).toBe('Metro');
  });

  test('a real name replaces a fallback name without a conflict', () => {
    const plan = mergeContacts([{ name: OFFICE[0], phones: OFFICE }, { name: 'Ada' }]);
    expect(plan).toMatchObject({ fields: { name: 'Ada' }, conflicts: [] });
  });

  test('the earlier follow-up is kept', () => {
    const contacts = [
      { name: 'Ada', followUpAt: '2027-05-01' },
      { name: 'Ada', followUpAt: '2027-04-01' },
    ];
    expect(mergeContacts(contacts).fields.followUpAt).toBe('2027-04-01');
  });
});
