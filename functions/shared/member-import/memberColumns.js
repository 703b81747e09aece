import {
  compileExactPattern,
  compileWordPattern,
  matchHeaderRules,
  normalizeHeader,
  PERSON_HEADERS,
  suggestMapping,
} from '../contact-files/headers.js';

/** The fields that a column can be mapped to, as `{ value, label }` options. */
export const MEMBER_FIELDS = [
  { value: 'name', label: 'Full name' },
  { value: 'firstName', label: 'First name' },
  { value: 'middleName', label: 'Middle name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'email', label: 'Email' },
  { value: 'memberNumber', label: 'Member number' },
  { value: 'tier', label: 'Tier' },
  { value: 'expiryDate', label: 'Expiry date' },
];

const SPECIFIC_HEADERS = [
  ...PERSON_HEADERS,
  {
    field: 'memberNumber',
    pattern: compileExactPattern(
      '(member|membership|mem) ?(number|num|no|nr|id|code|ref)|mitglieds? ?(nummer|nr)|lid ?nummer',
      '(numéro|no?)( de| d)? (membre|adhérent|socio|miembro|tessera)|medlemsnummer|会員番号|会员编号',
    ),
  },
  {
    field: 'tier',
    pattern: compileExactPattern(
      'tier( name)?|(member|membership) ?(tier|type|level|category|class|grade|plan)( name)?',
      'mitgliedsart|beitragsart|type d adhésion|tipo de (socio|membresía)',
    ),
  },
  {
    field: 'expiryDate',
    pattern: compileWordPattern(
      'expir(y|es|e|ation)(date)?|exp date|end ?date|membership ends?|renewal (date|due)|next renewal',
      'renews|(valid|paid|good) (until|till|to|through|thru)|ablauf(datum)?|gültig bis|date de fin',
      'vencimiento|caducidad|scadenza|validade|vervaldatum|geldig tot|有効期限',
    ),
    exclusion: compileWordPattern('last|previous|credit|passport|licen[cs]e|insurance|days'),
  },
];

// These apply only where no specific header names the field.
const GENERIC_HEADERS = [
  { field: 'name', pattern: compileExactPattern('member|mitglied') },
  { field: 'memberNumber', pattern: compileExactPattern('(user )?id|number|num|no|nr|nummer') },
  {
    field: 'tier',
    pattern: compileExactPattern('membership|level|type|category|plan|grade|mitgliedschaft'),
  },
  { field: 'expiryDate', pattern: compileExactPattern('renewal|due( date)?|ends?|until|exp') },
];

const spellOutNumberSign = (header) => header.replace('#', ' number');

export const matchMemberHeader = (header) =>
  matchHeaderRules([...SPECIFIC_HEADERS, ...GENERIC_HEADERS], spellOutNumberSign(header));

function rankHeader(header) {
  if (/^email( address)?$/.test(normalizeHeader(header))) return 2;
  return matchHeaderRules(SPECIFIC_HEADERS, spellOutNumberSign(header)) ? 1 : 0;
}

/** Returns a MEMBER_FIELDS value or null for each column of `table`, each field at most once. */
export function suggestMemberMapping(table) {
  const mapping = suggestMapping(table, {
    // A bare "#" column numbers the rows, not the members.
    matchHeader: (header) => (header === '#' ? null : matchMemberHeader(header)),
    fieldsByType: { email: 'email' },
  });
  const ranks = table.columns.map(({ header }) => rankHeader(header));
  const bestIndexByField = new Map();
  mapping.forEach((field, index) => {
    const bestIndex = bestIndexByField.get(field);
    if (bestIndex === undefined || ranks[index] > ranks[bestIndex]) {
      bestIndexByField.set(field, index);
    }
  });
  return mapping.map((field, index) => (bestIndexByField.get(field) === index ? field : null));
}
