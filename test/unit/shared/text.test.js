import {
  countOf,
  fold,
  sameText,
  truncateLine,
  uniqueTexts,
  words,
} from '@lapel/functions/shared/text';
import fc from 'fast-check';
import { formatPeopleCount } from '../../../functions/shared/text';
import { forAll } from './property';

test.each([
  ['Álvaro Núñez', 'alvaro nunez'],
  ['Søren Straße', 'soren strasse'],
  ['ŁÓDŹ', 'lodz'],
  ['İstanbul ılık', 'istanbul ilik'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ＡＩ', 'ai'],
  ['李雷', '李雷'],
])('%s folds to %s', (text, expected) => {
  expect(fold(text)).toBe(expected);
});

test('folding is stable, however the accents were encoded', () => {
  forAll(fc.string({ unit: 'grapheme' }), (text) => {
    expect(fold(fold(text))).toBe(fold(text));
    expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
  });
});

test('words split at punctuation and keep other scripts whole', () => {
  expect(words("Zoë Müller-O'Neil, R2")).toEqual(['zoe', 'muller', 'o', 'neil', 'r2']);
  expect(words('प्रिया शर्मा')).toEqual(['प्रिया', 'शर्मा']);
  expect(words(' … ')).toEqual([]);
});

test('texts that differ in case or accents are one, in the first spelling', () => {
  expect(sameText(' AI', 'ai ')).toBe(true);
  expect(uniqueTexts(['AI', 'Café', 'ai', 'cafe', 'C++', 'C'])).toEqual(['AI', 'Café', 'C++', 'C']);
});

test('the curly apostrophe that an iPhone types equals a straight one', () => {
  expect(sameText('Planners’ Guild', "Planners' Guild")).toBe(true);
});

test('counts agree with their noun', () => {
  expect(countOf(1, 'seat')).toBe('1 seat');
  expect(countOf(0, 'seat')).toBe('0 seats');
  expect(formatPeopleCount(2)).toBe('2 people');
});

test.each([
  ['a\n b ', 'a b'],
  ['abc def', 'abc…'],
  ['😀😀😀😀😀😀', '😀😀😀😀…'],
])('truncateLine(%j, 5) is %j', (text, expected) => {
  expect(truncateLine(text, 5)).toBe(expected);
});
