// Column headers that contact and member files share. Patterns match normalized headers in English,
// German, French, Spanish, Italian, Portuguese, Dutch and, for the commonest fields, other languages.
import { detectColumnType } from '../csv/index.js';
import { fold, words } from '../text.js';

/** Compiles "|"-separated alternatives into a pattern for a whole normalized header. */
export const compileExactPattern = (...alternatives) =>
  new RegExp(`^(${fold(alternatives.join('|'))})$`);

/** Compiles "|"-separated alternatives into a pattern for any words of a normalized header. */
export const compileWordPattern = (...alternatives) =>
  new RegExp(`(^| )(${fold(alternatives.join('|'))})( |$)`);

/** "E-mail 2 - Value" becomes "email", and "firstName" becomes "first name". */
export function normalizeHeader(header) {
  const spacedHeader = header.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\d+/g, ' ');
  return words(spacedHeader)
    .join(' ')
    .replace(/\be (mail|post)/, 'e$1')
    .replace(/^your | value$/g, '');
}

/** Words that make a column describe a value, or another person's, rather than hold it. */
export const METADATA_WORDS = compileWordPattern(
  'type|typ|tipo|label|display|name|nom|nombre|nome|naam|weergavenaam|status|format|opt|optin',
  'consent|verified|subscribed|unsubscribed|marketing|permission|preference|preferred contact',
  'bounced?|disabled|not|date|count|code|ext|extension|carrier|assistant\\w*|assistent\\w*|asistente',
);

export const PERSON_HEADERS = [
  {
    field: 'name',
    pattern: compileExactPattern(
      '(full|display|formatted|contact|person|member|attendee|guest|customer|client)? ?names?',
      'first and last name|contact person|person|attendee|anzeigename|angezeigter name',
      'vollständiger name|vor und nachname|ansprechpartner|nom|nom complet|nom à afficher',
      'nombre|nombre completo|nombre mostrado|nombre y apellidos?|nome|nome completo',
      'nome visualizzato|naam|volledige naam|weergavenaam|namn|navn|imię i nazwisko',
      'имя|фио|姓名|氏名|名前|이름',
    ),
  },
  {
    field: 'firstName',
    pattern: compileExactPattern(
      '(contact |member )?(first|given|fore|christian) ?names?|first|fname|vorname|prénom',
      'nombres|primeiro nome|nome próprio|voornaam|förnamn|fornavn|imię|名',
    ),
  },
  {
    field: 'middleName',
    pattern: compileExactPattern(
      '(middle|additional) ?names?|middle|weitere vornamen|zweiter vorname|deuxième prénom',
      'segundo nombre|secondo nome|segundo nome|nome do meio|middelste naam|tussenvoegsel|отчество',
    ),
  },
  {
    field: 'lastName',
    pattern: compileExactPattern(
      '(contact |member )?(last|family|sur) ?names?|last|lname|nachname|familienname',
      'nom de famille|apellidos?|cognome|sobrenome|apelido|achternaam|efternamn|efternavn',
      'etternavn|nazwisko|фамилия|姓|성',
    ),
  },
  {
    field: 'email',
    pattern: compileWordPattern(
      'e?mails?|e?mailadd?ress?e?|epost(adresse?)?|courriel|adresse de messagerie',
      'adresse électronique|correo|correio|posta elettronica|почта|почты|电子邮件(地址)?|邮箱',
      '(電子)?メール(アドレス)?|이메일',
    ),
    exclusion: METADATA_WORDS,
  },
];

/** Returns the `field` of the first of `rules` that matches `header`, or null. */
export function matchHeaderRules(rules, header) {
  const text = normalizeHeader(header);
  const rule = rules.find(({ pattern, exclusion }) => pattern.test(text) && !exclusion?.test(text));
  return rule?.field ?? null;
}

/**
 * "Name", "Nom" and "Nombre" mean half a name when the other half has its own column, unless their
 * cells already contain that half.
 */
function resolvePartialName(mapping, { rows }) {
  const nameIndex = mapping.indexOf('name');
  const hasFirstName = mapping.includes('firstName');
  if (nameIndex < 0 || hasFirstName === mapping.includes('lastName')) return;

  const partIndex = mapping.indexOf(hasFirstName ? 'firstName' : 'lastName');
  const sampleRows = rows.slice(0, 50).filter(({ cells }) => cells[nameIndex] && cells[partIndex]);
  const fullNameRows = sampleRows.filter(({ cells }) =>
    cells[nameIndex].includes(cells[partIndex]),
  );
  if (fullNameRows.length > sampleRows.length / 2) return;
  mapping[nameIndex] = hasFirstName ? 'lastName' : 'firstName';
}

const hasNameColumn = (mapping) =>
  mapping.some((field) => ['name', 'firstName', 'lastName'].includes(field));

/** Assigns `field` to the first unmapped column for which `isMatch(samples)` holds. */
function assignByContent(mapping, { columns }, field, isMatch) {
  const index = columns.findIndex(
    ({ samples }, columnIndex) => !mapping[columnIndex] && samples.length > 0 && isMatch(samples),
  );
  if (index >= 0) mapping[index] = field;
}

/**
 * Returns a field or null for each column of `table`. Fields that no header names are recognized
 * by content, for which `fieldsByType` maps a cell type to its field.
 */
export function suggestMapping(table, { matchHeader, fieldsByType }) {
  const mapping = table.columns.map(({ header }) => matchHeader(header));
  resolvePartialName(mapping, table);

  const hasKnownHeaders = mapping.some(Boolean);
  for (const [type, field] of Object.entries(fieldsByType)) {
    // Beside known headers, digits under an unknown one are likelier an id or a birthday.
    if (mapping.includes(field) || (hasKnownHeaders && type !== 'email')) continue;
    assignByContent(mapping, table, field, (samples) => detectColumnType(samples) === type);
  }
  const isPersonList = mapping.includes('email') || mapping.includes('phone');
  if (isPersonList && !hasNameColumn(mapping) && !mapping.includes('company')) {
    const isName = (cell) => /^\p{L}[\p{L}\p{M}\s.,'’-]{1,79}$/u.test(cell);
    const areDistinct = (samples) => new Set(samples).size > samples.length * 0.7;
    const areNames = (samples) => samples.every(isName) && areDistinct(samples);
    assignByContent(mapping, table, 'name', areNames);
  }
  return mapping;
}

/** Returns the non-empty cells of `row` as `{ text, columnIndex }` lists, keyed by field. */
export function groupCellsByField({ cells }, mapping) {
  const cellsByField = {};
  mapping.forEach((field, columnIndex) => {
    const text = cells[columnIndex];
    if (!field || !text) return;
    cellsByField[field] ??= [];
    cellsByField[field].push({ text, columnIndex });
  });
  return cellsByField;
}

export const getFirstText = (fieldCells) => fieldCells?.[0].text ?? '';

/** Returns the display name, or else the first, middle and last names joined. */
export function buildPersonName({ name, firstName, middleName, lastName }) {
  return getFirstText(name) || [firstName, middleName, lastName].map(getFirstText).join(' ').trim();
}
