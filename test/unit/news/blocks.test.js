import fc from 'fast-check';
import {
  insertEmbed,
  parseBlocks,
  removeEmbed,
  serializeBlocks,
} from '../../../src/features/news/services/blocks';
import { forAll } from '../shared/property';

const FIGURE = { type: 'figure', caption: 'Map', path: '/i/aaaaaaaaaaaaaaaaaaaa' };
const FIGURE_LINE = '![Map](/i/aaaaaaaaaaaaaaaaaaaa)';
const TABLE = '| Lot | Homes |\n| --- | --: |\n| Corner | 4 |';
const BODY = `${FIGURE_LINE}\n\n[Gala](/e/org/gala)\n\nOne\n\nTwo\n\n${TABLE}`;

const anyCellText = fc.string({ unit: fc.constantFrom(...'ab|*-:#>[]()\\') });

test('text blocks surround every embed', () => {
  const types = parseBlocks(BODY).map(({ type }) => type);
  expect(types).toEqual(['text', 'figure', 'text', 'event_card', 'text', 'table', 'text']);
});

test('serializing the parsed blocks restores the body', () => {
  expect(serializeBlocks(parseBlocks(BODY))).toBe(BODY);
});

test('any cell text survives a round trip', () => {
  const anyRows = fc.array(fc.tuple(anyCellText, anyCellText), { minLength: 1, maxLength: 4 });
  forAll(anyRows, (rows) => {
    const body = serializeBlocks([{ type: 'table', rows, alignments: [] }]);
    expect(parseBlocks(body)[1].rows).toEqual(rows);
  });
});

test('a figure stays a figure with any caption', () => {
  forAll(anyCellText, (caption) => {
    const body = serializeBlocks([{ ...FIGURE, caption }]);
    expect(parseBlocks(body)[1]).toMatchObject({ ...FIGURE, caption });
  });
});

test.each([
  [0, `${FIGURE_LINE}\n\nOne\nTwo`],
  [1, `One\n\n${FIGURE_LINE}\n\nTwo`],
  [7, `One\nTwo\n\n${FIGURE_LINE}`],
])('an embed inserted at offset %i never splits a line', (offset, expected) => {
  const blocks = parseBlocks('One\nTwo');
  expect(serializeBlocks(insertEmbed(blocks, { blockId: blocks[0].id, offset }, FIGURE))).toBe(
    expected,
  );
});

test('removing an embed joins the text around it', () => {
  const blocks = parseBlocks(`One\n\n${FIGURE_LINE}\n\nTwo`);
  expect(removeEmbed(blocks, blocks[1].id)).toMatchObject([{ text: 'One\n\nTwo' }]);
});
