import { getCalendars, getLocales } from 'expo-localization';

/** Read afresh, since people travel with the app open. `region` and `currency` may be null. */
export function locale() {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    tag: languageTag,
    region: regionCode,
    currency: currencyCode,
    timezone: timeZone ?? 'UTC',
  };
}
