import { importFolder } from '../../../dev/stack/files.mjs';

const TAB_ROUTES = ['Home', 'Events', 'Community', 'Messages', 'Membership', 'Me'];

/** Every screen in test/catalog, or in the named areas, each with its `area`. */
export async function readCatalog(areas = []) {
  const files = await importFolder('test/catalog', areas);
  return files.flatMap(([area, entries]) => entries.map((entry) => ({ ...entry, area })));
}

/** `[person | null, entries]` pairs, so that each person signs in once. */
export function groupByPerson(entries) {
  const getUid = (entry) => entry.as ?? null;
  return [...new Set(entries.map(getUid))].map((uid) => [
    uid && { uid },
    entries.filter((entry) => getUid(entry) === uid),
  ]);
}

/** A link to a tab pops the stack, which unmounts the previous entry's screen. */
async function returnToTabs(phone) {
  await phone.showToCamera(null);
  await phone.openLink('/me');
  await phone.page.getByRole('tab', { name: 'Me', exact: true, selected: true }).waitFor();
}

/**
 * Returns `showEntry(entry)`, which opens `entry.link` on `phone` as `person`, waits for
 * `entry.shows` and runs `entry.act`. It relaunches the app only when a link can't reset the state.
 */
export function createCatalogNavigator(phone, person) {
  // A visited tab stays mounted, with its search text and filters, until the next launch.
  const visitedTabs = new Set();
  let hasLaunched = false;

  async function isRelaunchNeeded({ link, route }) {
    if (!person || link === '/' || visitedTabs.has(route)) return true;
    return (await phone.page.getByRole('dialog').count()) > 0;
  }

  async function openEntry(entry) {
    if (!hasLaunched) {
      hasLaunched = true;
      await phone.open(person, { link: entry.link });
    } else if (await isRelaunchNeeded(entry)) {
      visitedTabs.clear();
      await phone.restart({ link: entry.link });
    } else {
      await returnToTabs(phone);
      await phone.openLink(entry.link);
    }
    if (TAB_ROUTES.includes(entry.route)) visitedTabs.add(entry.route);
  }

  return async function showEntry(entry) {
    await openEntry(entry);
    await phone.page.getByText(entry.shows).filter({ visible: true }).first().waitFor();
    await entry.act?.(phone.page, phone);
  };
}
