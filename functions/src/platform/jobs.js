import { jobPath } from '../../shared/paths/platform.js';

// These only write, so that a transaction may call them after its other writes.

/**
 * A job runs once for each id. Starting an id that is still waiting replaces its input and time,
 * and starting one that has begun or ended repeats nothing. Deleting an account cancels the jobs
 * whose `subjectKeys` hold its uid or the hash of its address.
 */
export const startJob = (writer, ctx, { id, name, input = {}, runAt, subjectKeys }) =>
  // In a list, because a merge replaces a list whole but would blend two maps.
  writer.merge(jobPath(id), {
    request: [{ name, input }],
    dueAt: new Date(runAt ?? ctx.now),
    subjectKeys,
  });

/** Moves a job that hasn't ended. */
export const rescheduleJob = (writer, ctx, { id, runAt }) =>
  writer.merge(jobPath(id), { dueAt: new Date(runAt ?? ctx.now) });

/** Stops a job after the step that it is on, and frees its id. */
export const cancelJob = (writer, ctx, { id }) => writer.remove(jobPath(id));
