import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { destinationOf } from '@lapel/functions/shared/notifications';
import { matchLink } from '../../src/navigation/matchLink';
import { stackRoutes, tabRoutes, signedOutRoutes } from '../../src/navigation/routeGroups';
import { routes } from '../../src/navigation/routes';

const CALL_PATTERN = /\b(?:navigate|popTo|navigation\.(?:replace|push)|open\w*)\(\s*'([A-Z]\w+)'/g;
const PROPERTY_PATTERN = /\brouteName(?:: '|=")([A-Z]\w+)/g;
const MENU_VALUE_PATTERN = /\bvalue: '([A-Z]\w+)'/g;
const TAB_PATTERN = /\bscreen: '([A-Z]\w+)'/g;
const SERVER_LINK_PATTERN = /[{,]\s+link: ('[^']+'|`[^`]+`|\w+)/g;

function readSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name))
    .map((name) => resolve(directory, name))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));
}

/** Returns the distinct values of the first capture group of `pattern`. */
function findCaptures(files, pattern) {
  const matches = files.flatMap(({ text }) => [...text.matchAll(pattern)]);
  return [...new Set(matches.map((match) => match[1]))];
}

const appFiles = readSourceFiles('src');
const sharedFiles = readSourceFiles('functions/shared');
const navigatingFiles = appFiles.filter(({ text }) => text.includes('navigation.navigate('));
const getRouteNames = (routeList) => routeList.map((route) => route.name);

/** `expression` is a string literal, or the name of a constant or function in functions/shared. */
function buildSampleLink(expression) {
  if (/^['`]/.test(expression)) return expression.slice(1, -1).replace(/\$\{.+?\}/g, 'sample-id');
  const declaration = new RegExp(`export (const|function) ${expression}\\b`);
  const file = sharedFiles.find(({ text }) => declaration.test(text));
  if (!file) throw new Error(`functions/shared exports no link named "${expression}".`);
  const exported = jest.requireActual(file.path)[expression];
  return typeof exported === 'function' ? exported('first-id', 'second-id') : exported;
}

test.each([
  ...findCaptures(appFiles, CALL_PATTERN),
  ...findCaptures(appFiles, PROPERTY_PATTERN),
  ...findCaptures(navigatingFiles, MENU_VALUE_PATTERN),
])('the navigation target %s is a stack route', (routeName) => {
  expect(['Tabs', ...getRouteNames([...stackRoutes, ...signedOutRoutes])]).toContain(routeName);
});

test.each(findCaptures(appFiles, TAB_PATTERN))('the nested target %s is a tab', (routeName) => {
  expect(getRouteNames(tabRoutes)).toContain(routeName);
});

test.each(findCaptures(readSourceFiles('functions/src'), SERVER_LINK_PATTERN))(
  "the server's link %s opens a signed-in route",
  (expression) => {
    const link = destinationOf({ link: buildSampleLink(expression), orgId: 'northshore' });
    const routeName = matchLink(link, routes)?.route.name;
    expect(getRouteNames([...stackRoutes, ...tabRoutes])).toContain(routeName);
  },
);
