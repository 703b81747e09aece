// The emulator's functions: the deployed ones, handed local services, and two for the dev tools.
import '../stack/emulatorEnvironment.mjs';
import { onRequest } from 'firebase-functions/v2/https';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { localServices } from '../standIns/serverServices.mjs';

const functions = createFunctions(localServices);

export const { api, web, paymentWebhook, triggers } = functions;

/** The emulator ignores schedules, so the dev runner calls this instead. */
export const sweepNow = onRequest(async (request, response) => {
  await functions.sweep.run({});
  response.sendStatus(204);
});

export const usage = onRequest((request, response) => response.json(functions.usage()));
