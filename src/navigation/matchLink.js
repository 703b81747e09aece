import { getStateFromPath } from '@react-navigation/native';

/** The route that an app path opens, with its segments, query and fragment as params. */
export function matchLink(link, routes) {
  const [address, fragment] = link.split('#');
  const path = fragment ? `${address}${address.includes('?') ? '&' : '?'}${fragment}` : address;
  const screens = Object.fromEntries(routes.map((route) => [route.name, route.path]));
  try {
    const [match] = getStateFromPath(path, { screens })?.routes ?? [];
    const route = routes.find(({ name }) => name === match?.name);
    const params = { ...match?.params };
    return route && hasSoundIds(params) ? { route, params } : null;
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

// Ids go into document paths, where an escaped slash would name another document.
const hasSoundIds = (params) =>
  Object.entries(params).every(([name, value]) => !name.endsWith('Id') || /^[\w-]+$/.test(value));
