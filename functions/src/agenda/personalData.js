import { buildUserStarsQuery } from '../../shared/queries/agenda.js';

const COLLECT_LIMIT = 10_000;
const ERASE_BATCH_SIZE = 400;

export const personalData = {
  async collect(uid, { store }) {
    const starredSessions = await store.find(buildUserStarsQuery({ uid, limit: COLLECT_LIMIT }));
    return { starredSessions };
  },

  async erase({ uid }, { store }) {
    const paths = await store.findPaths(buildUserStarsQuery({ uid, limit: ERASE_BATCH_SIZE }));
    await store.batch((writer) => paths.forEach((path) => writer.remove(path)));
    return paths.length < ERASE_BATCH_SIZE;
  },
};
