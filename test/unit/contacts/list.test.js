import fc from 'fast-check';
import { createCollation } from '../../../src/features/contacts/services/collation';
import {
  countFilterOptions,
  filterContacts,
} from '../../../src/features/contacts/services/contactFilters';
import {
  buildSections,
  flattenSections,
} from '../../../src/features/contacts/services/contactSections';
import { forAll } from '../shared/property';
import { createContact, getNames } from './support';

const TODAY = '2027-03-10';
const MID_JANUARY = Date.UTC(2027, 0, 15);
const MID_FEBRUARY = Date.UTC(2027, 1, 15);

function getSections(contacts, { sortOrder = 'name', locale = 'en' } = {}) {
  const collation = createCollation(locale);
  const sortedContacts = collation.sortBy(contacts, ({ name }) => name);
  return buildSections(sortedContacts, { sortOrder, collation, today: TODAY });
}

const formatSections = (contacts, options) =>
  getSections(contacts, options).map(
    (section) => `${section.title}: ${getNames(section.contacts).join(', ')}`,
  );

const getNameGroups = (contacts, options) =>
  getSections(contacts, options).map((section) => getNames(section.contacts));

describe('sections', () => {
  const contacts = ['Zoe', 'Åsa', 'adam', 'Łukasz', 'Lena'].map((name) => createContact(name));

  test('English lists accented initials under their base letter', () => {
    expect(formatSections(contacts)).toEqual(['A: adam, Åsa', 'L: Lena, Łukasz', 'Z: Zoe']);
  });

  test('Swedish lists Å after Z', () => {
    expect(formatSections(contacts, { locale: 'sv' }).slice(-2)).toEqual(['Z: Zoe', 'Å: Åsa']);
  });

  test('symbols share one section, and so do Han characters', () => {
    const others = ['3M desk', '+1 202', '陈伟', '王芳', 'Дмитрий'].map((name) =>
      createContact(name),
    );
    expect(getSections(others).map(({ title }) => title)).toEqual(['#', 'Д', '字']);
  });

  test('due follow-ups come first, earliest due date first', () => {
    const dueContacts = [
      createContact('Ada', { followUpAt: '2027-03-11' }),
      createContact('Bea', { followUpAt: TODAY }),
      createContact('Cora', { followUpAt: '2026-12-01' }),
    ];
    expect(formatSections(dueContacts)).toEqual(['Follow up: Cora, Bea', 'A: Ada']);
  });

  test('the company order ignores case and ends with contacts that have none', () => {
    const employees = [
      createContact('Ada'),
      createContact('Bea', { company: 'Metro' }),
      createContact('Cora', { company: 'METRO' }),
      createContact('Dana', { company: 'Fjord' }),
    ];
    expect(formatSections(employees, { sortOrder: 'company' })).toEqual([
      'Fjord: Dana',
      'Metro: Bea, Cora',
      'No company: Ada',
    ]);
  });

  test('the recent order groups by month, newest first', () => {
    const addedContacts = [
      createContact('Ada', { createdAt: MID_JANUARY }),
      createContact('Bea', { createdAt: MID_FEBRUARY }),
      createContact('Cora', { createdAt: MID_FEBRUARY + 1 }),
    ];
    expect(getNameGroups(addedContacts, { sortOrder: 'recent' })).toEqual([
      ['Cora', 'Bea'],
      ['Ada'],
    ]);
  });

  test('the last-note order ends with contacts that have no notes', () => {
    const notedContacts = [
      createContact('Ada'),
      createContact('Bea', { notes: [{ text: 'Earlier', notedAt: MID_JANUARY }] }),
      createContact('Cora', { notes: [{ text: 'Later', notedAt: MID_FEBRUARY }] }),
    ];
    expect(getNameGroups(notedContacts, { sortOrder: 'lastNote' })).toEqual([
      ['Cora'],
      ['Bea'],
      ['Ada'],
    ]);
  });

  test('each jump target is the item index of its header', () => {
    const { items, jumpTargets } = flattenSections(getSections(contacts));
    expect(jumpTargets.map(({ itemIndex }) => items[itemIndex].title)).toEqual(['A', 'L', 'Z']);
  });
});

test('an incremental sort agrees with Intl.Collator', () => {
  const names = fc.array(fc.string({ unit: fc.constantFrom(...'aAåÄbchøz 1-ł陈'), maxLength: 4 }));
  forAll(
    fc.constantFrom('en', 'sv', 'cs', 'da'),
    names,
    names,
    (locale, initialNames, addedNames) => {
      const collation = createCollation(locale);
      collation.sortBy(initialNames, String);
      const sortedNames = collation.sortBy([...initialNames, ...addedNames], String);

      const { compare } = new Intl.Collator(locale, { sensitivity: 'base', numeric: true });
      expect(sortedNames).toEqual([...sortedNames].sort(compare));
    },
  );
});

describe('filters', () => {
  const contacts = [
    createContact('Ada', { stage: 'engaged', tags: ['AI'], metAt: 'Summit', favorite: true }),
    createContact('Bea', { stage: 'engaged', tags: ['housing'], followUpAt: TODAY }),
    createContact('Cora', { tags: ['ai'], metAt: 'summit' }),
  ];

  test.each([
    [{ filter: 'due' }, ['Bea']],
    [{ filter: 'favorites' }, ['Ada']],
    [{ stage: 'new' }, ['Cora']],
    [{ tag: 'ai' }, ['Ada', 'Cora']],
    [{ metAt: 'Summit' }, ['Ada', 'Cora']],
    [{ tag: 'ai', stage: 'engaged' }, ['Ada']],
  ])('%j selects %j', (filters, expectedNames) => {
    expect(getNames(filterContacts(contacts, filters, TODAY))).toEqual(expectedNames);
  });

  test('counts apply the other active filters', () => {
    const { stageOptions } = countFilterOptions(contacts, { tag: 'ai' }, TODAY);
    expect(stageOptions.map(({ count }) => count)).toEqual([1, 0, 1, 0]);
  });

  test("counts ignore the filter's own value", () => {
    const { tagOptions } = countFilterOptions(contacts, { tag: 'ai' }, TODAY);
    expect(tagOptions).toMatchObject([
      { label: 'AI', count: 2 },
      { label: 'housing', count: 1 },
    ]);
  });
});
