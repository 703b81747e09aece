export function escapeValue(text) {
  return text
    .replace(/[\\,;]/g, '\\$&')
    .replace(/\r\n|[\n\r\v\f\x85\u2028\u2029]/g, '\\n')
    .replace(/[\0-\x08\x0e-\x1f\x7f]/g, '');
}

/** Version 2.1 has no "\n" or "\\" escape, so a Windows path in such a card stays intact. */
export function unescapeValue(value, version) {
  if (!value.includes('\\')) return value;
  if (version === '2.1') return value.replace(/\\([,;:])/g, '$1');
  return value.replace(/\\([\\,;:"nN])/g, (_, character) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );
}

/** Splits `value` at each unescaped `separator`. The parts are still escaped. */
export function splitValue(value, separator) {
  if (!value.includes('\\')) return value.split(separator);
  const parts = [];
  let start = 0;
  for (let index = 0; index < value.length; index += 1) {
    if (value[index] === '\\') {
      index += 1;
    } else if (value[index] === separator) {
      parts.push(value.slice(start, index));
      start = index + 1;
    }
  }
  parts.push(value.slice(start));
  return parts;
}
