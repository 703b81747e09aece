import { rateHitsPath } from '../../shared/paths/platform.js';
import { liveRateHits } from '../../shared/queries/platform.js';
import { refuse } from '../../shared/refusal.js';
import { serverTime } from './store.js';
import { hashOf, randomToken } from './tokens.js';

const TOO_MANY = 'Too many attempts. Wait a while and try again.';
const LARGEST_BURST = 500;

/** Of callers who went for the last places at once, the earliest keep them. */
async function cameInTime(store, query, hitId, max) {
  const hits = await store.find(query);
  const own = hits.find(({ id }) => id === hitId);
  if (!own || hits.length === query.limit) return false;
  return hits.filter(({ madeAt }) => madeAt <= own.madeAt).length <= max;
}

/**
 * Allows `max` calls for a key in any `per` milliseconds. Each call is a document of its own, so a
 * crowd behind one address never waits on a counter.
 */
export async function limit({ store, now }, { key, max, per, message = TOO_MANY }) {
  const keyHash = hashOf(`${per}:${key}`);
  const query = liveRateHits({ keyHash, now, limit: max + LARGEST_BURST });
  if ((await store.count(query)) >= max) refuse('rateLimited', message);

  const hitId = randomToken(20);
  const path = `${rateHitsPath(keyHash)}/${hitId}`;
  await store.set(path, { madeAt: serverTime(), expiresAt: new Date(Number(now) + per) });
  if ((await store.count(query)) <= max || (await cameInTime(store, query, hitId, max))) return;

  await store.remove(path);
  refuse('rateLimited', message);
}
