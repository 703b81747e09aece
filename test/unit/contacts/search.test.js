import { createSearchIndex } from '@lapel/functions/shared/contacts/searchIndex';
import { buildSnippet, findMatchedLine } from '@lapel/functions/shared/contacts/searchSnippet';
import { parseSearchTerms } from '@lapel/functions/shared/contacts/searchText';
import fc from 'fast-check';
import { forAll } from '../shared/property';
import { createContact, getNames } from './support';

const ALVARO = createContact('Álvaro Núñez', {
  jobTitle: 'Mobility Planner',
  company: 'Metro Transit',
  tags: ['possible speaker'],
  metAt: 'Winter Mixer',
  emails: ['anunez@buses.example'],
  phones: ['+44 20 7946 0321'],
  notes: ['Send the study.', 'Runs the night-bus pilot.'],
});
const CONTACTS = [
  ALVARO,
  createContact('Søren Kjær'),
  createContact('Łukasz Wiśniewski'),
  createContact('Hanna Müller', { notes: ['Plant den Nachtbus.'] }),
  createContact('Tomás O’Reilly'),
  createContact('陈伟', { notes: ['负责滨水区规划'] }),
];

const findNames = (searchText, contacts = CONTACTS, searchIndex = createSearchIndex()) =>
  getNames(searchIndex.searchContacts(contacts, parseSearchTerms(searchText)));

function formatSnippet(text, searchText) {
  const segments = buildSnippet(text, parseSearchTerms(searchText));
  return segments
    .map((segment, index) => (index % 2 === 1 && segment ? `[${segment}]` : segment))
    .join('');
}

describe('searchContacts', () => {
  test.each([
    ['alvaro', 'Álvaro Núñez'],
    ['soren', 'Søren Kjær'],
    ['lukasz', 'Łukasz Wiśniewski'],
    ['muller', 'Hanna Müller'],
    ['MÜLLER', 'Hanna Müller'],
    ["o'reilly", 'Tomás O’Reilly'],
    ['reilly', 'Tomás O’Reilly'],
    ['伟', '陈伟'],
    ['水区', '陈伟'],
  ])('"%s" finds %s', (searchText, expectedName) => {
    expect(findNames(searchText)).toEqual([expectedName]);
  });

  test.each([
    ['job title', 'mobil'],
    ['company', 'metro'],
    ['tag', 'speaker'],
    ['event', 'winter mix'],
    ['email', 'anunez@buses.ex'],
    ['phone digits', '79460321'],
    ['formatted phone', '+44 (20) 7946-0321'],
    ['national phone', '020 7946'],
    ['note', 'night bus'],
    ['several fields, in any order', 'pilot metro alv'],
  ])('matches by %s', (_field, searchText) => {
    expect(findNames(searchText)).toEqual([ALVARO.name]);
  });

  test('requires every term to match', () => {
    expect(findNames('alvaro ferry')).toEqual([]);
  });

  test('a short Latin term matches only at the start of a word', () => {
    expect(findNames('bus')).toEqual([ALVARO.name]);
  });

  test('punctuation alone matches nothing', () => {
    expect(findNames('.* (')).toEqual([]);
  });

  test('ranks names, then details, then notes, then infix matches', () => {
    const contacts = [
      createContact('Infix', { company: 'Sparkle' }),
      createContact('Note', { notes: ['Met in the park'] }),
      createContact('Detail', { company: 'Parks Trust' }),
      createContact('Jo Park'),
    ];
    expect(findNames('park', contacts)).toEqual(['Jo Park', 'Detail', 'Note', 'Infix']);
  });

  test('ranks a one-character term like a longer one', () => {
    const contacts = [
      createContact('Infix', { company: 'Route 17' }),
      createContact('Note', { company: 'Route 17', notes: ['Bus 7'] }),
      createContact('Detail', { company: '7 Bridges' }),
      createContact('Studio 7'),
    ];
    expect(findNames('7', contacts)).toEqual(['Studio 7', 'Detail', 'Note', 'Infix']);
  });

  test('any note is found by its own text', () => {
    forAll(fc.string({ unit: 'grapheme', maxLength: 30 }), (suffix) => {
      const text = `x ${suffix}`;
      expect(findNames(text, [createContact('Mei', { notes: [text] })])).toEqual(['Mei']);
    });
  });
});

describe('a reused index', () => {
  const originalContact = createContact('Mei', { notes: ['Ferries'] });
  const editedContact = createContact('Mei', { notes: ['Festival'] });

  test('finds the same digits as a scan, after every keystroke', () => {
    const anyDigits = fc.stringMatching(/^[0-3]{1,6}$/);
    forAll(fc.tuple(fc.uniqueArray(anyDigits), anyDigits), ([names, searchText]) => {
      const contacts = names.map((name) => createContact(name));
      const searchIndex = createSearchIndex();
      for (let length = 1; length <= searchText.length; length += 1) {
        const prefix = searchText.slice(0, length);
        const expectedNames = names.filter((name) => name.includes(prefix)).sort();
        expect(findNames(prefix, contacts, searchIndex).sort()).toEqual(expectedNames);
      }
    });
  });

  test('finds the same words as a scan, while contacts are added', () => {
    const anyText = fc.string({ unit: fc.constantFrom(...'ab1я𠀀 '), maxLength: 7 });
    forAll(fc.tuple(fc.array(anyText), anyText), ([notes, searchText]) => {
      const terms = parseSearchTerms(searchText);
      fc.pre(terms.length > 0);
      const matchesTerms = (note) =>
        terms.every(({ text, allowsInfix }) =>
          ` ${note}`.includes(allowsInfix ? text : ` ${text}`),
        );

      const searchIndex = createSearchIndex();
      for (const note of notes) {
        const names = findNames(searchText, [createContact('Mei', { notes: [note] })], searchIndex);
        expect(names).toEqual(matchesTerms(note) ? ['Mei'] : []);
      }
    });
  });

  test('finds the new text of an edited contact', () => {
    const searchIndex = createSearchIndex();
    findNames('fe', [originalContact], searchIndex);
    expect(findNames('fes', [editedContact], searchIndex)).toEqual(['Mei']);
  });

  test('does not find the previous text of an edited contact', () => {
    const searchIndex = createSearchIndex();
    findNames('fe', [originalContact], searchIndex);
    expect(findNames('fer', [editedContact], searchIndex)).toEqual([]);
  });

  test('indexes contacts again after dropping stale documents', () => {
    const searchIndex = createSearchIndex();
    const staleContacts = Array.from({ length: 5001 }, () => createContact('Stale'));
    findNames('fer', [...staleContacts, originalContact], searchIndex);
    searchIndex.dropStaleDocuments(1);
    expect(findNames('fer', [originalContact], searchIndex)).toEqual(['Mei']);
  });
});

describe('findMatchedLine', () => {
  test('returns null when the name matches every term', () => {
    expect(findMatchedLine(ALVARO, parseSearchTerms('nunez alv'))).toBeNull();
  });

  test('returns the line that matches the most remaining terms', () => {
    const line = findMatchedLine(ALVARO, parseSearchTerms('alvaro the pilot'));
    expect(line).toMatchObject({ field: 'note', text: 'Runs the night-bus pilot.' });
  });

  test('returns a phone number as it was saved', () => {
    expect(findMatchedLine(ALVARO, parseSearchTerms('79460')).text).toBe('+44 20 7946 0321');
  });
});

describe('buildSnippet', () => {
  test.each([
    ['Álvaro Núñez Gil', 'nun alv', '[Álvaro] [Núñez] Gil'],
    ['Anna Andersen', 'an ann', '[Anna] Andersen'],
    ["Tomás O'Reilly, MBA", 'ore', "Tomás [O'Reilly], MBA"],
    ["O'Reilly at Großmann Bau", 'at', "O'Reilly [at] Großmann Bau"],
    ['ليلى منصور', 'من', 'ليلى [منصور]'],
    ['김민준 대표', '기', '[김민준] 대표'],
    ['负责滨水区规划', '滨水', '负责[滨水]区规划'],
    ['ながの', 'か', 'な[が]の'],
    ['Room 20417', '041', 'Room 2[041]7'],
    ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['Rene\u0301 Roy', 'rene', '[Rene\u0301] Roy'],
    ['🚌 night\nbus', 'bus', '🚌 night [bus]'],
  ])('highlights %j for "%s"', (text, searchText, expected) => {
    expect(formatSnippet(text, searchText)).toBe(expected);
  });

  test('starts near a match that is deep in a long note', () => {
    const text = `${'Some other topic. '.repeat(50)}Runs the pilot. ${'More. '.repeat(100)}`;
    expect(formatSnippet(text, 'pilot')).toMatch(/^…Runs the \[pilot\]/);
  });

  const anyText = fc.string({
    unit: fc.constantFrom('a', 'ß', 'é', 'e\u0301', "'", '-', '7', '½', '🚌', '𠮷', '한', 'a '),
    maxLength: 200,
    size: 'max',
  });
  const anyTerms = fc.constantFrom('a', 'ss e', '7 77', '2', '𠮷', '하').map(parseSearchTerms);

  test('the segments are a contiguous part of the text', () => {
    forAll(anyText, anyTerms, (text, terms) => {
      expect(text).toContain(buildSnippet(text, terms).join('').replace(/^…/, ''));
    });
  });

  test('no segment splits a surrogate pair or starts with a combining mark', () => {
    forAll(anyText, anyTerms, (text, terms) => {
      for (const segment of buildSnippet(text, terms)) {
        expect(segment).not.toMatch(/\p{Surrogate}|^\p{M}/u);
      }
    });
  });
});
