import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { LOOPBACK, PORTS } from '../../../dev/stack/addresses.mjs';

const LOCAL_HOSTS = ['localhost', LOOPBACK];
const NEVER_SETTLES = new Promise(() => {});

/** One direction of a request: runs steps in order, each after `travel()` from when it was sent. */
function createLane(travel) {
  let last = Promise.resolve();
  return (step) => {
    last = Promise.all([travel(), last]).then(step);
  };
}

function relay(request, response, url, delayRequest, delayResponse = delayRequest) {
  const [up, down] = [createLane(delayRequest), createLane(delayResponse)];
  const { method, headers } = request;
  const path = `${url.pathname}${url.search}`;
  const upstreamRequest = forward({
    host: LOOPBACK,
    port: url.port,
    path,
    method,
    headers,
    agent: false,
  });
  const abortResponse = () => down(() => response.destroy());

  request.on('data', (chunk) => up(() => upstreamRequest.write(chunk)));
  request.on('end', () => up(() => upstreamRequest.end()));
  upstreamRequest.on('response', (upstreamResponse) => {
    down(() =>
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers).flushHeaders(),
    );
    upstreamResponse.on('data', (chunk) => down(() => response.write(chunk)));
    upstreamResponse.on('end', () => down(() => response.end()));
    upstreamResponse.on('error', abortResponse);
  });
  upstreamRequest.on('error', abortResponse);
  response.on('close', () => upstreamRequest.destroy());
  return upstreamRequest;
}

/**
 * One phone's line to the backend, as an HTTP proxy that can be cut, stalled or slowed. It works
 * on each chunk, so it reaches Firestore's streamed listens, which Playwright's routes can't.
 * The app's own files always pass, since a phone has them installed. Nothing leaves the machine.
 */
export async function createConnection({ onDelivered }) {
  const open = new Set();
  const line = { isCut: false, isDropping: false, latency: 0, stall: null, resume: null };

  async function crossNetwork() {
    await line.stall;
    if (line.latency > 0) await pause(line.latency / 2);
  }

  const delayResponse = () => (line.isDropping ? NEVER_SETTLES : crossNetwork());

  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const url = new URL(request.url);
    if (!LOCAL_HOSTS.includes(url.hostname)) return response.destroy();
    if (Number(url.port) === PORTS.webExport) return relay(request, response, url, () => null);
    if (line.isCut) return response.destroy();

    open.add(response);
    response.on('close', () => open.delete(response));
    // A phone sends no preflight, so slowing one would charge the round trip twice.
    if (request.method === 'OPTIONS') return relay(request, response, url, () => line.stall);

    const bodyChunks = [];
    request.on('data', (chunk) => bodyChunks.push(chunk));
    return relay(request, response, url, crossNetwork, delayResponse).on('finish', () => {
      onDelivered({ url, method: request.method, body: Buffer.concat(bodyChunks) });
    });
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    proxyUrl: `http://${LOOPBACK}:${server.address().port}`,
    setCut(isCut) {
      line.isCut = isCut;
      if (isCut) open.forEach((response) => response.destroy());
    },
    setHanging(isHanging) {
      if (isHanging) {
        line.stall ??= new Promise((resolve) => (line.resume = resolve));
      } else {
        line.resume?.();
        line.stall = null;
      }
    },
    setDroppingResponses(isDropping) {
      line.isDropping = isDropping;
    },
    setLatency(roundTripMs) {
      line.latency = roundTripMs;
    },
    close: () => server.close().closeAllConnections(),
  };
}
