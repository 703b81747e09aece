import { JOBS, RATE_HITS, rateHitsPath } from '../paths/platform.js';

export const storage = {
  [JOBS]: { expires: true, unindexed: ['request', 'input', 'cursor'] },
  [RATE_HITS]: { expires: true, unindexed: ['madeAt'] },
};

export const dueJobs = ({ now }) => ({
  path: JOBS,
  where: [['dueAt', '<=', now]],
  orderBy: [['dueAt', 'asc']],
  limit: 500,
});

export const liveRateHits = ({ keyHash, now, limit }) => ({
  path: rateHitsPath(keyHash),
  where: [['expiresAt', '>', now]],
  limit,
});

export const buildSubjectJobsQuery = ({ subjectKey, limit }) => ({
  path: JOBS,
  where: [['subjectKeys', 'array-contains', subjectKey]],
  limit,
});
