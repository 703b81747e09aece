import { parseSearchTerms } from '@lapel/functions/shared/contacts/searchText';
import { buildResultSubtitle } from '../../../src/features/contacts/services/contactSubtitle';
import { createContact } from './support';

const ALVARO = createContact('Álvaro Núñez', {
  company: 'Metro Transit',
  createdAt: Date.UTC(2026, 5, 15),
  notes: ['Runs the pilot.'],
});

const buildSubtitle = (contact, searchText) =>
  buildResultSubtitle(contact, {
    terms: parseSearchTerms(searchText),
    sortOrder: 'name',
    today: '2027-01-09',
  });

test('an empty search shows when the contact was added', () => {
  expect(buildSubtitle(ALVARO, '')).toEqual([
    expect.stringMatching(/^Added .*2026 · Metro Transit$/),
  ]);
});

test('a match in a note is labelled and highlighted', () => {
  expect(buildSubtitle(ALVARO, 'pil')).toEqual(['Note: Runs the ', 'pilot', '.']);
});

test('a match in the name keeps the usual subtitle', () => {
  expect(buildSubtitle(ALVARO, 'alv')).toEqual(['Metro Transit']);
});

test('a contact with only a name has no subtitle', () => {
  expect(buildSubtitle(createContact('Dee'), 'dee')).toBeNull();
});
