import {
  compileExactPattern,
  compileWordPattern,
  matchHeaderRules,
  METADATA_WORDS,
  PERSON_HEADERS,
  suggestMapping,
} from './headers.js';
import { RELATIONSHIP_FIELDS } from './relationshipFields.js';

/** The fields that a column can be mapped to. Several columns may share a repeatable one. */
export const CONTACT_FIELDS = [
  { value: 'name', label: 'Full name' },
  { value: 'firstName', label: 'First name' },
  { value: 'middleName', label: 'Middle name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'nickname', label: 'Nickname, if unnamed' },
  { value: 'company', label: 'Company' },
  { value: 'jobTitle', label: 'Job title' },
  { value: 'email', label: 'Email', isRepeatable: true },
  { value: 'phone', label: 'Phone', isRepeatable: true },
  { value: 'url', label: 'Website', isRepeatable: true },
  { value: 'note', label: 'Note', isRepeatable: true },
  { value: 'tags', label: 'List of tags', isRepeatable: true },
  { value: 'tag', label: 'One tag', isRepeatable: true },
  ...RELATIONSHIP_FIELDS.map(({ key, label }) => ({ value: key, label })),
];

const CONTACT_HEADERS = [
  ...PERSON_HEADERS,
  { field: 'nickname', pattern: compileExactPattern('nick ?name|spitzname|surnom|apodo|bijnaam') },
  {
    field: 'phone',
    pattern: compileWordPattern(
      '\\w*phones?(number|no)?|\\w*telefoo?n\\w*|tel|tlf|mobile?|mobiel|móvil|cell|cell?ular\\w*',
      'cellulaire|telemóvel|portable|handy\\w*|gsm|whats ?app|fax\\w*|télécopie|pager|isdn|rnis',
      'callback|rückmeldung|rufnummer|landline|contact (number|no)|телефон|(携帯|会社|自宅)?電話(番号)?',
      '(移动|商务|住宅)?电话|手机(号码?)?|전화(번호)?|휴대폰',
    ),
    exclusion: METADATA_WORDS,
  },
  {
    field: 'company',
    pattern: compileExactPattern(
      '(current )?(company|organi[sz]ation|org|employer|institution|firm)( ?name| organi[sz]ation)?',
      '(account|business) name|affiliation|firma|unternehmen|société|entreprise|empresa|compañía',
      'organización|organização|azienda|società|organizzazione|bedrijf|organisatie|företag',
      'компания|организация|公司|单位|会社名?|회사',
    ),
  },
  {
    field: 'jobTitle',
    pattern: compileExactPattern(
      'job ?title|organi[sz]ation title|(job |current )?(position|role)|job|designation|arbeitstitel',
      'funktion|fonction|poste|cargo|puesto|posizione|qualifica|ruolo|functie|stanowisko',
      'должность|职务|职位|役職|직함',
    ),
  },
  // Resolved by `suggestContactMapping`, since it can also mean an honorific.
  { field: 'title', pattern: compileExactPattern('title|titel|titre|título|titolo') },
  {
    field: 'url',
    pattern: compileWordPattern(
      'web ?(site|page|seite|pagina)s?|web|home ?page|urls?|linked ?in|сайт|网站|网页',
    ),
    exclusion: compileWordPattern('type|label|photo|image|picture|avatar'),
  },
  {
    field: 'note',
    pattern: compileExactPattern(
      '(\\w+ )?notes?|comments?|remarks?|memo|description|notiz(en)?|bemerkung(en)?|anmerkung(en)?',
      'kommentare?|remarques?|commentaires?|notas?|comentarios?|observaciones|anotações',
      'observações|notities|opmerkingen|заметки|备注|メモ|備考|메모',
    ),
  },
  {
    field: 'tags',
    pattern: compileExactPattern(
      'tags?|labels|groups?|group membership|category|categories|kategorien?|categorías?|etiquetas',
    ),
  },
  { field: 'stage', pattern: compileExactPattern('stage') },
  { field: 'favorite', pattern: compileExactPattern('favou?rite|starred') },
  { field: 'followUpAt', pattern: compileExactPattern('(next )?follow ?up( date| on| by)?') },
  { field: 'followedUpOn', pattern: compileExactPattern('last followed up') },
  { field: 'keepInTouchDays', pattern: compileExactPattern('keep in touch days') },
  { field: 'metAt', pattern: compileExactPattern('met at|where (we )?met') },
  { field: 'metOn', pattern: compileExactPattern('met on|date met|connected on') },
  { field: 'metAtEventId', pattern: compileExactPattern('lapel event') },
];

const HONORIFIC =
  /^(mrs?|ms|mx|miss|dr|prof|sir|dame|rev|herrn?|frau|m|mme|mlle|sra?|dhr|mevr)\.?$/i;
const NUMBERED_TAG_HEADER = /^tag \d+$/i;

export function matchContactHeader(header) {
  if (NUMBERED_TAG_HEADER.test(header)) return 'tag';
  return matchHeaderRules(CONTACT_HEADERS, header);
}

/** Returns a CONTACT_FIELDS value or null for each column of `table`. */
export function suggestContactMapping(table) {
  const mapping = suggestMapping(table, {
    matchHeader: matchContactHeader,
    fieldsByType: { email: 'email', phone: 'phone', url: 'url' },
  });
  // Outlook's "Title" is the honorific. Its French export has two, of which the last is the job.
  return mapping.map((field, index) => {
    if (field !== 'title') return field;
    if (mapping.includes('jobTitle') || index !== mapping.lastIndexOf('title')) return null;
    const { samples } = table.columns[index];
    const honorificCount = samples.filter((cell) => HONORIFIC.test(cell)).length;
    return honorificCount > samples.length / 2 ? null : 'jobTitle';
  });
}
