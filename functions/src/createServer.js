import { jobPath } from '../shared/paths/platform.js';
import { areas as allAreas } from './areas.js';
import { area as platform } from './platform/area.js';
import { answerCommand } from './platform/commands.js';
import { runEach } from './platform/failures.js';
import { runJob } from './platform/jobRunner.js';
import { matchPath } from './platform/patterns.js';
import { registerAreas } from './platform/registry.js';
import { callerAddress } from './platform/web/callerAddress.js';
import { answerRequest, completeResponse } from './platform/web/requests.js';

// The platform comes last, so that its sweep also runs the jobs which the others just started.
export const createRegistry = (areas = allAreas) => registerAreas({ ...areas, platform });

/** Everything that the server does, with no knowledge of Cloud Functions. */
export function createServer({
  store,
  auth,
  settings,
  mail,
  push = null,
  payments = null,
  clock = () => new Date(),
  log = console,
  registry = createRegistry(),
}) {
  const { commands, triggers, jobs, sweeps, pages, webhooks, personalData } = registry;
  const services = { store, auth, settings, mail, push, payments, clock, log, jobs, personalData };

  const context = ({ uid = null, headers } = {}) => ({
    ...services,
    paymentPurposes: registry.paymentPurposes,
    now: clock(),
    uid,
    callerKey: uid ?? callerAddress(headers),
  });

  return {
    context,

    runCommand: ({ command, input, uid, headers }) =>
      answerCommand(commands.get(command), input, context({ uid, headers })),

    runTriggers: ({ path, before, after }) =>
      runEach(
        triggers.flatMap(({ area, key, handler }) => {
          const params = matchPath(key, path);
          const run = () => handler({ params, before, after }, context());
          return params ? [{ name: `The ${area} trigger on ${key}`, run }] : [];
        }),
      ),

    runJob: (id) => runJob(jobPath(id), context()),

    sweep: () =>
      runEach(
        sweeps.map(({ area, key, handler }) => ({
          name: `The ${area} sweep ${key}`,
          run: () => handler(context()),
        })),
      ),

    handleRequest: (request) =>
      answerRequest(pages, request, context({ headers: request.headers })),

    async handleWebhook(name, request) {
      if (!webhooks.has(name)) return completeResponse({ status: 404 });
      const response = await webhooks.get(name)(request, context({ headers: request.headers }));
      return completeResponse({ type: 'text/plain', ...response });
    },
  };
}
