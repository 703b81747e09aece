import { request as forward } from 'node:http';
import { functionUrl } from '../stack/addresses.mjs';

/** Stands in for a domain mapped to the `web` function, which puts its pages at a host's root. */
export function createPublicOrigin() {
  const { hostname, port, pathname } = new URL(functionUrl('web'));

  return (request, response) => {
    // Google's front end adds the caller's address after whatever the caller claimed.
    const callers = [request.headers['x-forwarded-for'], request.socket.remoteAddress];
    const headers = { ...request.headers, 'x-forwarded-for': callers.filter(Boolean).join(', ') };
    const path = `${pathname}${request.url}`;
    const onward = forward({ hostname, port, path, method: request.method, headers, agent: false });

    onward.on('response', (answer) => {
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
    onward.on('error', (error) => response.destroy(error));
    request.pipe(onward);
  };
}
