import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { LOOPBACK, PORTS } from './addresses.mjs';
import { onEnd, Problem } from './lifetime.mjs';

export function isListening(service) {
  const socket = connect(PORTS[service], LOOPBACK);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export async function requireFreePorts(services) {
  for (const service of services) {
    if (await isListening(service)) {
      throw new Problem(
        `Port ${PORTS[service]} (${service}) is busy: stop whatever uses it and try again.`,
      );
    }
  }
}

/** Serves `handler` on the service's port until the program ends. */
export async function serve(service, handler, bind = LOOPBACK) {
  const server = createServer(handler).listen(PORTS[service], bind);
  await once(server, 'listening');
  onEnd(() => server.close().closeAllConnections());
}
