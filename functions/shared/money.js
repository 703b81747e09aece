import { CURRENCIES } from './currencies.js';
import { refuse } from './refusal.js';

export { CURRENCIES };

/** In minor units. Totals of many such amounts still fit a safe integer. */
export const MAX_AMOUNT = 99_999_999_999;

const DECIMALS = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));
const GROUPED = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;
const MARK_THEN_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const formatters = new Map();

export const isCurrency = (code) => DECIMALS.has(code);

export function decimalsOf(currency) {
  if (!isCurrency(currency)) throw new RangeError(`Unknown currency: ${currency}`);
  return DECIMALS.get(currency);
}

/** "$19.99", and "$120" for a whole amount unless `exact` asks for "$120.00". */
export function formatMoney(amount, currency, { exact = false, locale } = {}) {
  const unit = 10 ** decimalsOf(currency);
  const digits = exact || amount % unit !== 0 ? decimalsOf(currency) : 0;
  const key = `${locale} ${currency} ${digits}`;
  if (!formatters.has(key)) {
    const places = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    formatters.set(key, new Intl.NumberFormat(locale, { style: 'currency', currency, ...places }));
  }
  return formatters.get(key).format(amount / unit);
}

const decimalMark = (locale) => ((0.5).toLocaleString(locale).includes(',') ? ',' : '.');

/** An amount as someone would type it, "19.99", with no sign or grouping. */
export function amountText(amount, currency, { locale } = {}) {
  const decimals = decimalsOf(currency);
  if (decimals === 0) return String(amount);
  const digits = String(amount).padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}${decimalMark(locale)}${digits.slice(-decimals)}`;
}

/** The whole and fractional digits of a number written with either mark, or null. */
function splitNumber(number, decimals, locale) {
  const [, mark] = number.match(MARK_THEN_THREE_DIGITS) ?? [];
  if (mark && decimals > 0) {
    // "1,500" is read only where the currency and the locale agree on what its mark means.
    const isDecimalMark = mark === decimalMark(locale);
    if (isDecimalMark !== (decimals === 3)) {
      const [whole, rest] = number.split(mark);
      const small = `${whole}${decimalMark(locale)}${rest.slice(0, decimals)}`;
      refuse('ambiguous', `"${number}" can be read two ways. Type ${whole}${rest} or ${small}.`);
    }
    if (isDecimalMark) return number.split(mark);
  }
  if (/^\d+$/.test(number) || GROUPED.test(number)) return [number.replace(/\D/g, ''), ''];

  const [, whole, lastMark, fraction] = number.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!whole && !fraction) return null;
  const isWhole = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(lastMark));
  return isWhole ? [whole.replace(/\D/g, ''), fraction] : null;
}

/** Minor units from typed text such as "19,99" or "$1,234.50". Throws a Refusal that says why not. */
export function parseMoney(text, currency, { locale } = {}) {
  const decimals = decimalsOf(currency);
  const number = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(new RegExp(`^\\s*${currency}|${currency}\\s*$`), '')
    .trim()
    .replace(/^\p{Sc}|\p{Sc}$/u, '')
    .replace(/['’]/g, ' ')
    .trim();
  const [whole, fraction] =
    splitNumber(number, decimals, locale) ??
    refuse('invalid', `Enter an amount, such as ${amountText(2500, currency, { locale })}.`);

  if (/[1-9]/.test(fraction.slice(decimals))) {
    const places = decimals === 0 ? 'no' : `at most ${decimals}`;
    refuse('invalid', `Amounts in ${currency} have ${places} decimal places.`);
  }
  const amount = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (amount > MAX_AMOUNT) refuse('tooLarge', 'That amount is too large.');
  return amount;
}
