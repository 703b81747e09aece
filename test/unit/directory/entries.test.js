import { findCommonInterests, getSortName } from '@lapel/functions/shared/directory';
import {
  addLetterHeadings,
  matchesSearchText,
} from '../../../src/features/directory/services/entries';
import { buildInterestFilters } from '../../../src/features/directory/services/interestFilters';

test('addLetterHeadings marks the first entry of each folded initial', () => {
  const entries = ['Ada', 'Álvaro', 'Łukasz', 'Дмитрий', '陈伟'].map((name) => ({
    sortName: getSortName(name),
  }));
  const headings = addLetterHeadings(entries).map(({ heading }) => heading);
  expect(headings).toEqual(['A', undefined, 'L', '#', undefined]);
});

test.each([
  ['metro NUN', true],
  ['cycl', true],
  ['varo', false],
])('matchesSearchText for "%s" is %s', (searchText, expected) => {
  const entry = { name: 'Álvaro Núñez', company: 'Metro', jobTitle: '', interests: ['Cycling'] };
  expect(matchesSearchText(entry, searchText)).toBe(expected);
});

test('findCommonInterests ignores case and accents', () => {
  expect(findCommonInterests(['Cafés', 'AI'], ['cafes', 'Parks'])).toEqual(['Cafés']);
});

test("buildInterestFilters lists the viewer's interests before the most frequent", () => {
  const entries = [{ interests: ['Zoning', 'Parks'] }, { interests: ['parks', 'housing'] }];
  const filters = buildInterestFilters({ viewerInterests: ['Housing', 'AI'], entries });
  expect(filters.map(({ label }) => label)).toEqual([
    'All',
    'In common',
    'Housing',
    'AI',
    'Parks',
    'Zoning',
  ]);
});
