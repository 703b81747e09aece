import { safeFileName } from '@lapel/functions/shared/fileName';
import fc from 'fast-check';

test.each([
  ["Zoë Müller-O'Neil.vcf", "Zoë Müller-O'Neil.vcf"],
  ['李雷.vcf', '李雷.vcf'],
  ['<script>\nAda.vcf', 'script Ada.vcf'],
  ['../../Members 2027/28.csv', 'Members 2027 28.csv'],
  ['???.png', 'Lapel.png'],
  ['Lapel data.json.gz', 'Lapel data.json.gz'],
])('%j is saved as %j', (name, expected) => {
  expect(safeFileName(name)).toBe(expected);
});

test('any text makes a name that a file system takes, with its extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (text) => {
      const name = safeFileName(`${text}.vcf`);
      expect(name).toMatch(/^[^./\\:*?"<>|\p{Cc}]+\.vcf$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
