import { addTags, matchingSuggestions } from '../../../src/components/forms/tags';

const suggestions = ['AI', 'Housing', 'Café culture'];

test('a tag is added once, spelled as its suggestion is', () => {
  expect(addTags(['AI'], 'ai, housing ,, street  trees', { suggestions, max: 10 })).toEqual({
    tags: ['AI', 'Housing', 'street trees'],
    leftOver: '',
  });
});

test("what doesn't fit is left over", () => {
  expect(addTags(['AI'], 'Parks, Rail, Buses', { suggestions, max: 2 })).toEqual({
    tags: ['AI', 'Parks'],
    leftOver: 'Rail, Buses',
  });
});

test('suggestions match without accents and leave out what is chosen', () => {
  expect(matchingSuggestions(suggestions, ['ai'], '')).toEqual(['Housing', 'Café culture']);
  expect(matchingSuggestions(suggestions, [], 'CAFE')).toEqual(['Café culture']);
});
