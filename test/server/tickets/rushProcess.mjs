// One server process of rush.test.mjs. It reports that it is ready, then runs the requests it is sent.
import { once } from 'node:events';
import { createPaymentWorld } from '../payment.mjs';
import { getOutcome } from './buyers.mjs';

const [projectId] = process.argv.slice(2);
const world = await createPaymentWorld({ projectId, realClock: false });
process.send('ready');

const [requests] = await once(process, 'message');
const outcomes = await Promise.all(
  requests.map(({ uid, input }) => getOutcome(world.as(uid).run('registerForEvent', input))),
);
process.send(outcomes);
