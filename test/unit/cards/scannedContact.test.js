import {
  buildMergedFields,
  findScannedContact,
} from '../../../src/features/cards/services/scannedContact';

const PAOLO = {
  name: 'Paolo Ricci',
  jobTitle: '',
  company: 'Ricci',
  emails: ['paolo@ricci.example'],
  phones: ['555 0129'],
  urls: [],
};

test('the same name and number in another format find the saved contact', () => {
  const details = { ...PAOLO, name: 'PAOLO RICCI', emails: [], phones: ['(555) 01-29'] };
  expect(findScannedContact([PAOLO], details)).toBe(PAOLO);
});

test('a colleague on the same number is a different contact', () => {
  expect(findScannedContact([PAOLO], { ...PAOLO, name: 'Gina Ricci' })).toBeNull();
});

test('a namesake with other details is a different contact', () => {
  expect(
    findScannedContact([PAOLO], { ...PAOLO, emails: ['p@other.example'], phones: [] }),
  ).toBeNull();
});

test('a rescan adds new details and replaces none', () => {
  const details = { ...PAOLO, jobTitle: 'Owner', company: 'Other', phones: ['555 0130'] };
  expect(buildMergedFields(PAOLO, details)).toMatchObject({
    jobTitle: 'Owner',
    company: 'Ricci',
    phones: ['555 0129', '555 0130'],
  });
});
