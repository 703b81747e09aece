import pLimit from 'p-limit';
import { DAY, HOUR, MINUTE } from '../../shared/dates.js';
import { JOBS } from '../../shared/paths/platform.js';
import { dueJobs } from '../../shared/queries/platform.js';
import { randomToken } from './tokens.js';

/** How long a background function may run. A lease outlasts it, so only a dead run loses one. */
export const LONGEST_RUN = 4 * MINUTE;
const LEASE = LONGEST_RUN + MINUTE;
const TURN = MINUTE;
const ID_REMEMBERED_FOR = 30 * DAY;
const JOBS_AT_ONCE = 8;

const later = (now, ms) => new Date(Number(now) + ms);
const backOff = (failures) => Math.min(MINUTE * 2 ** (failures - 1), HOUR);

const held = (job, now) => ({ ...job, leaseUntil: later(now, LEASE), dueAt: later(now, LEASE) });
const released = (job, dueAt) => ({ ...job, lease: null, leaseUntil: null, dueAt });

/** Only what is needed to know the id again: the input and cursor may be personal. */
const ended = ({ name }, outcome, now) => ({
  name,
  outcome,
  expiresAt: later(now, ID_REMEMBERED_FOR),
});

/** The job, if it is due and this run is the one that gets to work on it. */
function claim(path, { store, clock }) {
  return store.transaction(async (tx) => {
    const stored = await tx.get(path);
    const now = clock();
    if (!stored?.dueAt) return null;
    const { name, input } = stored.name ? stored : (stored.request?.[0] ?? {});

    if (!name) tx.remove(path);
    else if (stored.outcome) tx.set(path, ended(stored, stored.outcome, now));
    else if (stored.dueAt <= now && !(stored.leaseUntil > now)) {
      const { cursor = null, failures = 0, subjectKeys } = stored;
      const job = held({ name, input, cursor, failures, subjectKeys, lease: randomToken(20) }, now);
      tx.set(path, job);
      return job;
    }
    return null;
  });
}

/** False when the job was cancelled or taken over meanwhile. */
function save(path, lease, job, { store }) {
  return store.transaction(async (tx) => {
    const isStillOurs = (await tx.get(path))?.lease === lease;
    if (isStillOurs) tx.set(path, job);
    return isStillOurs;
  });
}

/** Runs one step, and gives the job as it should then be saved. */
async function step(job, turnEnd, ctx) {
  const { name, input, cursor, failures } = job;
  const { clock } = ctx;
  try {
    if (!ctx.jobs.has(name)) throw new Error(`No area has a job named ${name}.`);
    const next = await ctx.jobs.get(name)({ input, cursor, failures }, { ...ctx, now: clock() });
    if (next === null || next === undefined) return ended(job, 'done', clock());
    const advanced = { ...job, cursor: next, failures: 0 };
    return clock() < turnEnd ? held(advanced, clock()) : released(advanced, clock());
  } catch (error) {
    ctx.log.error(`The job ${name} failed.`, error);
    if (error.permanent) return ended(job, 'failed', clock());
    return released({ ...job, failures: failures + 1 }, later(clock(), backOff(failures + 1)));
  }
}

/** A job that outlasts its turn is released as due, and that write starts the next turn. */
export async function runJob(path, ctx) {
  const turnEnd = later(ctx.now, TURN);
  let job = await claim(path, ctx);
  while (job?.lease) {
    const next = await step(job, turnEnd, ctx);
    job = (await save(path, job.lease, next, ctx)) ? next : null;
  }
}

export async function startWrittenJob({ after }, ctx) {
  const needsRun = after?.dueAt && (after.dueAt <= ctx.now || after.outcome);
  if (needsRun) await runJob(`${JOBS}/${after.id}`, ctx);
}

export async function resumeDueJobs(ctx) {
  const inTurn = pLimit(JOBS_AT_ONCE);
  const resume = (path) => ctx.clock() < later(ctx.now, TURN) && runJob(path, ctx);
  const paths = await ctx.store.findPaths(dueJobs({ now: ctx.now }));
  const runs = await Promise.allSettled(paths.map((path) => inTurn(resume, path)));
  const failed = runs.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}
