import LinkifyIt from 'linkify-it';

const linkify = new LinkifyIt().add('ftp:', null).add('//', null);

/** The library completes a bare domain with http, where https is the safer guess. */
const getUrl = (match) => (match.schema ? match.url : `https://${match.raw}`);

/** Splits `text` into `{ text, url }` segments. Only web and email addresses have a `url`. */
export function splitByLinks(text) {
  const segments = [];
  let index = 0;
  for (const match of linkify.match(text) ?? []) {
    segments.push({ text: text.slice(index, match.index) });
    segments.push({ text: match.raw, url: getUrl(match) });
    index = match.lastIndex;
  }
  segments.push({ text: text.slice(index) });
  return segments.filter((segment) => segment.text);
}
