import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { mock, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../functions/shared/dates.js';
import { html } from '../../../functions/shared/html.js';
import { jobPath } from '../../../functions/shared/paths/platform.js';
import {
  cancelJob,
  PermanentFailure,
  queueMail,
  rescheduleJob,
  startJob,
} from '../../../functions/src/platform/index.js';
import { createWorld } from '../world.mjs';

/** A world with a job that works through `input.names`, one a step, calling `before` first. */
async function withJob(before = () => {}) {
  const done = [];
  const log = { error: mock.fn() };
  async function greet({ input, cursor }) {
    const index = cursor ?? 0;
    await before(input.names[index], world);
    done.push(input.names[index]);
    return index + 1 < input.names.length ? index + 1 : null;
  }
  const world = await createWorld({ log, areas: { test: { jobs: { greet } } } });
  const start = (names, more) =>
    startJob(world.store, world.ctx, { id: 'one', name: 'greet', input: { names }, ...more });
  const sweepAfter = (ms) => {
    world.advance(ms);
    return world.sweep();
  };
  return { world, done, log, start, sweepAfter, inAnHour: Number(world.now) + HOUR };
}

test('a job runs at once, once for its id, and keeps none of its input', async () => {
  const { world, done, start } = await withJob();
  for (const names of [['Ada', 'Mei'], ['Nora']]) {
    await start(names);
    await world.redeliver(await world.settle());
    assert.deepEqual(done, ['Ada', 'Mei']);
    assert.deepEqual(await world.store.get(jobPath('one')), {
      id: 'one',
      name: 'greet',
      outcome: 'done',
      expiresAt: new Date(Number(world.now) + 30 * DAY),
    });
  }
});

test('a failing step backs off, and then resumes where it stopped', async () => {
  let failuresLeft = 2;
  const { world, done, log, start, sweepAfter } = await withJob((name) => {
    if (name === 'Mei' && failuresLeft-- > 0) throw new Error('Not now');
  });
  await start(['Ada', 'Mei', 'Nora']);
  await world.settle();
  await sweepAfter(MINUTE - 1);
  assert.equal(log.error.mock.callCount(), 1);
  await sweepAfter(1);
  await sweepAfter(2 * MINUTE - 1);
  assert.deepEqual([done, log.error.mock.callCount()], [['Ada'], 2]);
  await sweepAfter(1);
  assert.deepEqual(done, ['Ada', 'Mei', 'Nora']);
});

test('a scheduled job waits, and can be moved or cancelled', async () => {
  const { world, done, start, sweepAfter, inAnHour } = await withJob();
  for (const id of ['kept', 'moved', 'cancelled']) await start([id], { id, runAt: inAnHour });
  await world.settle();
  assert.deepEqual(done, []);

  await rescheduleJob(world.store, world.ctx, { id: 'moved', runAt: inAnHour + HOUR });
  await rescheduleJob(world.store, world.ctx, { id: 'unknown', runAt: inAnHour });
  await cancelJob(world.store, world.ctx, { id: 'cancelled' });
  await sweepAfter(HOUR);
  assert.deepEqual(done, ['kept']);
  await sweepAfter(HOUR);
  assert.deepEqual(done, ['kept', 'moved']);
  assert.equal(await world.store.get(jobPath('unknown')), null);
});

test('cancelling a running job stops it after its step', async () => {
  const { world, done, start, sweepAfter } = await withJob((name, { store, ctx }) =>
    cancelJob(store, ctx, { id: 'one' }),
  );
  await start(['Ada', 'Mei']);
  await world.settle();
  await sweepAfter(HOUR);
  assert.deepEqual(done, ['Ada']);
});

test('two sweeps at once run a job once', async () => {
  const { world, done, start, inAnHour } = await withJob();
  await start(['Ada', 'Mei'], { runAt: inAnHour });
  world.advance(HOUR);
  await Promise.all([world.sweep(), world.sweep()]);
  assert.deepEqual(done, ['Ada', 'Mei']);
});

test('a run that dies holds the job until its lease ends, whoever starts it again', async () => {
  const run = new EventEmitter();
  const { world, done, start, sweepAfter } = await withJob(
    (name) => name === 'Mei' && run.emit('died') && new Promise(() => {}),
  );
  await start(['Ada', 'Mei', 'Nora']);
  await Promise.race([once(run, 'died'), world.server.runJob('one')]);

  await start(['Someone else']);
  await sweepAfter(4 * MINUTE);
  assert.deepEqual(done, ['Ada']);
  await sweepAfter(MINUTE);
  assert.deepEqual(done, ['Ada', 'Mei', 'Nora']);
});

test('a long job hands itself on to a new run', async () => {
  const { world, done, start } = await withJob((name, { advance }) => advance(MINUTE));
  await start(['Ada', 'Mei', 'Nora']);
  await world.server.runJob('one');
  assert.deepEqual(done, ['Ada']);
  await world.settle();
  assert.deepEqual(done, ['Ada', 'Mei', 'Nora']);
});

const MAIL = { id: 'hello', to: 'ada@lapel.example', subject: 'Hello', text: 'Hi' };

test('a queued mail goes only if its transaction commits', async () => {
  const { world } = await withJob();
  const abandoned = world.store.transaction((tx) => {
    queueMail(tx, world.ctx, { ...MAIL, id: 'abandoned' });
    throw new Error('No');
  });
  await assert.rejects(abandoned);
  await world.store.transaction((tx) => queueMail(tx, world.ctx, { ...MAIL, html: html`<hr />` }));
  await world.settle();
  assert.deepEqual(world.mail.sent, [{ ...MAIL, html: '<hr />' }]);
});

test('a mail is retried after a passing failure, and not after a permanent one', async () => {
  const { world, sweepAfter } = await withJob();
  const failures = [new Error('Busy'), new PermanentFailure('No such mailbox')];
  world.mail.send = mock.fn(() => Promise.reject(failures.shift()));
  await queueMail(world.store, world.ctx, MAIL);
  for (const wait of [0, HOUR, HOUR]) await sweepAfter(wait);

  assert.equal(world.mail.send.mock.callCount(), 2);
  const { outcome, input } = await world.store.get(jobPath('mail-hello'));
  assert.deepEqual([outcome, input], ['failed', undefined]);
});
