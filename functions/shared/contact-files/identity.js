// How two contacts' names, emails, phones and links are compared.
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizeEmail } from '../contacts/details.js';
import { detectCellType } from '../csv/cellTypes.js';
import { shortUrl } from '../socialLinks.js';
import { extractDigits, fold, words } from '../text.js';

const MIN_PHONE_DIGITS = 7;
const HONORIFICS = new Set(['mr', 'mrs', 'ms', 'mx', 'miss', 'dr', 'prof']);

/** Returns 24 hex digits that depend only on `value`. */
export const hashValue = (value) =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(value)))).slice(0, 24);

/** Appends `item` to the array at `key` of `index`, unless it is already that array's last item. */
export function addToIndex(index, key, item) {
  const items = index.get(key);
  if (!items) index.set(key, [item]);
  else if (items.at(-1) !== item) items.push(item);
}

/** Equal phones have equal suffixes, so only those need parsing. Null for a short code. */
export function getPhoneSuffix(phone) {
  const digits = extractDigits(phone);
  return digits.length >= MIN_PHONE_DIGITS ? digits.slice(-MIN_PHONE_DIGITS) : null;
}

/** `callingCode` is null for a number in national format that isn't valid in `region`. */
function normalizePhone(phone, region) {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const text = phone.replace(/^00(?!11)/, '+');
  const parsed = parsePhoneNumberFromString(text, defaultCountry);
  if (parsed && (text.includes('+') || parsed.isValid())) {
    const digits = parsed.nationalNumber.replace(/^0/, '') + (parsed.ext ?? '');
    return { callingCode: parsed.countryCallingCode, digits };
  }
  return { callingCode: null, digits: extractDigits(text).replace(/^0/, '') };
}

/** `region` is the device's, and applies to numbers without a country code. */
export function isSamePhone(first, second, region) {
  if (first === second) return true;
  const suffix = getPhoneSuffix(first);
  if (suffix === null || suffix !== getPhoneSuffix(second)) return false;
  if (extractDigits(first) === extractDigits(second)) return true;

  const firstNumber = normalizePhone(first, region);
  const secondNumber = normalizePhone(second, region);
  if (firstNumber.digits !== secondNumber.digits) return false;
  if (firstNumber.callingCode === null || secondNumber.callingCode === null) return true;
  return firstNumber.callingCode === secondNumber.callingCode;
}

const NORMALIZERS = { emails: normalizeEmail, urls: shortUrl, tags: fold };

function isSameItem(listKey, first, second, region) {
  if (listKey === 'phones') return isSamePhone(first, second, region);
  return NORMALIZERS[listKey](first) === NORMALIZERS[listKey](second);
}

/** Returns `items` followed by those `newItems` that aren't another spelling of an earlier one. */
export function appendUniqueItems(listKey, items, newItems, region) {
  const combined = [...items];
  for (const newItem of newItems) {
    if (!combined.some((item) => isSameItem(listKey, item, newItem, region)))
      combined.push(newItem);
  }
  return combined;
}

export function hasCommonItem(listKey, first, second, region) {
  return first[listKey].some((item) =>
    second[listKey].some((otherItem) => isSameItem(listKey, item, otherItem, region)),
  );
}

export const hasOnlyDifferentEmails = (first, second) =>
  first.emails.length > 0 && second.emails.length > 0 && !hasCommonItem('emails', first, second);

const getNameWords = (name) => words(name).filter((word) => !HONORIFICS.has(word));

/** "Dr. Núñez, Álvaro" and "alvaro nunez" have the same key. */
export const getNameKey = (name) => getNameWords(name).sort().join(' ') || name;

/** True if the contact was named after its email or phone for lack of a name. */
export const hasFallbackName = ({ name }) => ['email', 'phone'].includes(detectCellType(name));

const isInitialOf = (initial, word) => /^[a-z]$/.test(initial) && word.startsWith(initial);

/** True if one name can be a shorter form of the other, as "A. Núñez" of "Álvaro J. Núñez". */
export function hasCompatibleNames(first, second) {
  if (first.name === second.name || hasFallbackName(first) || hasFallbackName(second)) return true;
  const [shorter, longer] = [getNameWords(first.name), getNameWords(second.name)].sort(
    (left, right) => left.length - right.length,
  );
  const hasCounterpart = (word) =>
    longer.some((other) => word === other || isInitialOf(word, other) || isInitialOf(other, word));
  return shorter.some((word) => longer.includes(word)) && shorter.every(hasCounterpart);
}
