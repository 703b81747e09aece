import { getCalendars, getLocales } from 'expo-localization';

/** Read afresh each time, since people travel with the app open. `region` may be null. */
export function locale() {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return { tag: languageTag, region: regionCode, timezone: timeZone ?? 'UTC' };
}
