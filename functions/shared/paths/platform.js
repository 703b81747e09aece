export const JOBS = 'jobs';
export const jobPath = (jobId) => `${JOBS}/${encodeURIComponent(jobId)}`;

export const RATE_HITS = 'rateHits';
export const rateHitsPath = (keyHash) => `rateLimits/${keyHash}/${RATE_HITS}`;
