import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { test } from 'node:test';
import { buildRegistrationInput } from '../ticket.mjs';
import { countOutcomes, seedBuyers } from './buyers.mjs';
import { createSale, readSoldCount } from './support.mjs';

const PROCESS_COUNT = 4;
const PROCESS_MODULE = new URL('rushProcess.mjs', import.meta.url);

const receiveMessage = (child) =>
  new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('close', (code) => reject(new Error(`A server process exited with code ${code}.`)));
  });

test('500 buyers across four processes get exactly 100 seats, and the rest "Sold out"', async (t) => {
  const { world, organization, event, readSeats } = await createSale({
    ticketTypes: [{ quantity: 100 }],
  });
  const buyers = await seedBuyers(world, organization.org, 500);
  const requests = buyers.map((buyer) => ({
    uid: buyer.uid,
    input: buildRegistrationInput(buyer, event),
  }));

  const children = Array.from({ length: PROCESS_COUNT }, () =>
    fork(PROCESS_MODULE, [world.projectId]),
  );
  t.after(() => children.forEach((child) => child.kill()));
  await Promise.all(children.map(receiveMessage));

  const outcomes = await Promise.all(
    children.map((child, processIndex) => {
      child.send(requests.filter((request, index) => index % PROCESS_COUNT === processIndex));
      return receiveMessage(child);
    }),
  );

  assert.deepEqual(countOutcomes(outcomes.flat()), { confirmed: 100, 'Sold out': 400 });
  assert.equal(await readSoldCount(event), 100);
  assert.equal((await readSeats()).length, 100);
});
