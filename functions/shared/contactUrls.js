import { httpsUrl } from './schemas.js';
import { extractDigits } from './text.js';

// Imported values are arbitrary text, so each builder fixes the scheme and escapes the rest.

const EXTENSION_SEPARATOR = /(?:ext\.?|extension|x|[,;#])[\s=]*(?=\d+$)/i;
const OPTIONAL_TRUNK_PREFIX = '(0)';

function parsePhone(phone) {
  const [mainPart, extension] = phone.split(EXTENSION_SEPARATOR);
  const number = mainPart.includes('+')
    ? `+${extractDigits(mainPart.replace(OPTIONAL_TRUNK_PREFIX, ''))}`
    : extractDigits(mainPart);
  return { number, extension };
}

/** The dialer pauses at the comma and then sends the extension. */
export function getCallUrl(phone) {
  const { number, extension } = parsePhone(phone);
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}

export const getSmsUrl = (phone) => `sms:${parsePhone(phone).number}`;

export const getMailUrl = (email) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`;

/** Returns null unless `url` is an http or https address. A missing scheme means https. */
export function getWebUrl(url) {
  if (/^http:\/\/\S+$/i.test(url)) return url;
  return httpsUrl.safeParse(url).data ?? null;
}
