import { wildcardIn } from './patterns.js';

const listOf = (areas, kind) =>
  Object.entries(areas).flatMap(([area, parts]) =>
    Object.entries(parts[kind] ?? {}).map(([key, handler]) => ({ area, key, handler })),
  );

function tableOf(areas, kind) {
  const entries = listOf(areas, kind);
  for (const { area, key } of entries) {
    const first = entries.find((entry) => entry.key === key);
    if (first.area !== area) {
      throw new Error(`Both ${first.area} and ${area} have "${key}" among their ${kind}.`);
    }
  }
  return new Map(entries.map(({ key, handler }) => [key, handler]));
}

/** 'users/{uid}/blocks/{otherUid}' is deployed as 'usersBlocks'. */
const functionNameOf = (pattern) =>
  pattern
    .split('/')
    .filter((segment) => !wildcardIn(segment))
    .join('/')
    .replace(/\W+(\w)/g, (match, letter) => letter.toUpperCase());

/** Gathers what the areas offer, and fails on a name that two of them claim. */
export function registerAreas(areas) {
  const triggers = listOf(areas, 'triggers');
  return {
    commands: tableOf(areas, 'commands'),
    jobs: tableOf(areas, 'jobs'),
    pages: tableOf(areas, 'pages'),
    webhooks: tableOf(areas, 'webhooks'),
    paymentPurposes: tableOf(areas, 'paymentPurposes'),
    sweeps: listOf(areas, 'sweeps'),
    triggers,
    watched: Object.fromEntries(triggers.map(({ key }) => [functionNameOf(key), key])),
    personalData: Object.fromEntries(
      Object.entries(areas)
        .map(([area, { personalData }]) => [area, personalData])
        .filter(([, personalData]) => personalData),
    ),
  };
}
