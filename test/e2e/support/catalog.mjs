import { importFolder } from '../../../dev/stack/files.mjs';

/** Every screen in test/catalog, or in the named areas, each with its `area`. */
export async function readCatalog(areas = []) {
  const files = await importFolder('test/catalog', areas);
  return files.flatMap(([area, entries]) => entries.map((entry) => ({ ...entry, area })));
}

/** `[person | null, entries]` pairs, so that each person signs in once. */
export function groupByPerson(entries) {
  const uidOf = (entry) => entry.as ?? null;
  return [...new Set(entries.map(uidOf))].map((uid) => [
    uid && { uid },
    entries.filter((entry) => uidOf(entry) === uid),
  ]);
}

/** Launches the app on an entry's link, waits for its text and then does what it asks. */
export async function showEntry(phone, { link, shows, act }) {
  await phone.restart({ link: link ?? '/' });
  await phone.page.getByText(shows).filter({ visible: true }).first().waitFor();
  await act?.(phone.page, phone);
}
