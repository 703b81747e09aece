import {
  amountText,
  CURRENCIES,
  formatMoney,
  MAX_AMOUNT,
  parseMoney,
} from '@lapel/functions/shared/money';
import { Refusal } from '@lapel/functions/shared/refusal';
import fc from 'fast-check';
import { forAll } from './property';

const US = { locale: 'en-US' };
const anyAmount = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT }));
const anyCurrency = fc.constantFrom(...CURRENCIES.map(({ code }) => code));
const anyLocale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');

describe('formatMoney', () => {
  test.each([
    [1999, 'USD', '$19.99'],
    [1950, 'USD', '$19.50'],
    [12000, 'USD', '$120'],
    [5000, 'JPY', '¥5,000'],
    [1250, 'KWD', 'KWD\u00a01.250'],
  ])('%i %s reads %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency, US)).toBe(expected);
  });

  test('a receipt can ask for every decimal place', () => {
    expect(formatMoney(12000, 'USD', { ...US, exact: true })).toBe('$120.00');
  });
});

describe('parseMoney', () => {
  test.each([
    ['19.99', 'USD', 1999],
    ['19,99', 'EUR', 1999],
    ['1,234.50', 'USD', 123450],
    ['1.234,50', 'EUR', 123450],
    ['1 234,5 €', 'EUR', 123450],
    ["CHF 1'234.50", 'CHF', 123450],
    ['1,23,456', 'INR', 12345600],
    [' $1,200 ', 'USD', 120000],
    ['.5', 'USD', 50],
    ['20.', 'USD', 2000],
    ['0', 'USD', 0],
    ['1.15', 'USD', 115],
    ['5,000', 'JPY', 5000],
    ['5.000', 'JPY', 5000],
    ['５０００', 'JPY', 5000],
    ['1.234', 'KWD', 1234],
    ['0,500', 'KWD', 500],
  ])('%p in %s is %i', (text, currency, expected) => {
    expect(parseMoney(text, currency, US)).toBe(expected);
  });

  test.each([
    ['19.999', 'USD', '"19.999" can be read two ways. Type 19999 or 19.99.'],
    ['1,234', 'KWD', '"1,234" can be read two ways. Type 1234 or 1.234.'],
    ['0.999', 'USD', 'Amounts in USD have at most 2 decimal places.'],
    ['19.5', 'JPY', 'Amounts in JPY have no decimal places.'],
    ['9'.repeat(400), 'USD', 'That amount is too large.'],
  ])('%p in %s is refused in words', (text, currency, message) => {
    expect(() => parseMoney(text, currency, US)).toThrow(message);
  });

  test.each(['', '.', 'free', '-5', '1e3', '1,2,3', '1.234.5', '12 34', '1USD5'])(
    '%p is no amount',
    (text) => {
      expect(() => parseMoney(text, 'USD', US)).toThrow('Enter an amount, such as 25.00.');
    },
  );

  test('the locale settles what a lone mark before three digits means', () => {
    expect(parseMoney('1.200', 'EUR', { locale: 'de-DE' })).toBe(120000);
    expect(() => parseMoney('1,200', 'EUR', { locale: 'de-DE' })).toThrow('two ways');
  });

  test('any amount survives being shown in a field and read back', () => {
    forAll(anyAmount, anyCurrency, anyLocale, (amount, currency, locale) => {
      expect(parseMoney(amountText(amount, currency, { locale }), currency, { locale })).toBe(
        amount,
      );
    });
  });

  test('any amount is read as its locale groups it', () => {
    forAll(anyAmount, anyCurrency, anyLocale, (amount, currency, locale) => {
      const [digits] = formatMoney(amount, currency, { locale, exact: true }).match(/\d(.*\d)?/);
      expect(parseMoney(digits, currency, { locale })).toBe(amount);
    });
  });

  test('any text gives a whole amount or a refusal', () => {
    const anyText = fc.string({ unit: fc.constantFrom(..."0159.,' -$e") });
    forAll(anyText, anyCurrency, (text, currency) => {
      try {
        return Number.isSafeInteger(parseMoney(text, currency));
      } catch (error) {
        return error instanceof Refusal;
      }
    });
  });
});
