import {
  continueList,
  insertLink,
  toggleInlineStyle,
  toggleLineStyle,
} from '../../../src/features/news/services/formatting';
import { parseLinkTarget } from '../../../src/features/news/services/links';

// In these cases, « and » delimit the selection.
function parseState(markedText) {
  const start = markedText.indexOf('«');
  return { text: markedText.replace(/[«»]/g, ''), start, end: markedText.indexOf('»') - 1 };
}

const formatState = ({ text, start, end }) =>
  `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;

test.each([
  ['bold', 'Be «early» now', 'Be **«early»** now'],
  ['bold', 'Be« early »now', 'Be **«early»** now'],
  ['bold', 'Be ea«»rly now', 'Be **«early»** now'],
  ['bold', 'Be «»', 'Be **«bold text»**'],
  ['bold', 'Be **«early»**', 'Be «early»'],
  ['bold', 'Be «**early**»', 'Be «early»'],
  ['bold', 'Be **very early«»**', 'Be **very early**«»'],
  ['bold', '«- One\n- Two»', '- **One**\n- **Two**«»'],
  ['italic', 'Be **«early»**', 'Be ***«early»***'],
  ['italic', 'Be ***«early»***', 'Be **«early»**'],
  ['italic', 'Søren«»', '*«Søren»*'],
])('%s turns %j into %j', (style, input, expected) => {
  expect(formatState(toggleInlineStyle(parseState(input), style))).toBe(expected);
});

test.each([
  ['heading', 'Intro\nPl«»an\nMore', 'Intro\n## Plan«»\nMore'],
  ['heading', '## Plan«»', 'Plan«»'],
  ['heading', 'Intro\n«»', 'Intro\n## «»'],
  ['quote', '- One«»', '> One«»'],
  ['bulletList', '«One\nTwo\n»Three', '- One\n- Two«»\nThree'],
  ['numberedList', '«One\n\nTwo»', '1. One\n2. Two«»'],
])('%s turns %j into %j', (style, input, expected) => {
  expect(formatState(toggleLineStyle(parseState(input), style))).toBe(expected);
});

test.each([
  ['- One«»', '- One\n- «»'],
  ['9. Nine«»', '9. Nine\n10. «»'],
  ['- One«»Two', '- One\n- «»Two'],
  ['- One\n- «»', '- One\n\n«»'],
])('Enter turns %j into %j', (input, expected) => {
  expect(formatState(continueList(parseState(input)))).toBe(expected);
});

test('Enter outside a list is not handled', () => {
  expect(continueList(parseState('Plain«»'))).toBeNull();
});

test('a link escapes the brackets in its label and the parentheses in its URL', () => {
  const link = { label: 'Plan [draft]', url: 'https://example.org/a_(b)' };
  expect(insertLink(parseState('See «it»'), link).text).toBe(
    'See [Plan \\[draft\\]](https://example.org/a_%28b%29)',
  );
});

test.each([
  ['example.org/map', 'https://example.org/map'],
  ['https://social.example/@ada.okafor', 'https://social.example/@ada.okafor'],
  ['social.example/@ada.okafor', 'https://social.example/@ada.okafor'],
  [' Ada@Example.org ', 'mailto:ada@example.org'],
  ['+1 (202) 555-0100', 'tel:+12025550100'],
  ['http://example.org', null],
  ['javascript:alert(1)', null],
  ['', null],
])('parseLinkTarget(%j) is %j', (input, expected) => {
  expect(parseLinkTarget(input)).toBe(expected);
});
