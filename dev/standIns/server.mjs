import express from 'express';
import { inboxRoutes } from './inbox/routes.mjs';
import { createPaymentRoutes } from './payments/routes.mjs';

/** The app is served from this same host on another port; no other site may read the inbox. */
function allowTheApp(request, response, next) {
  const { origin = '' } = request.headers;
  const ownHosts = [request.hostname, 'localhost', '127.0.0.1'];
  if (URL.canParse(origin) && ownHosts.includes(new URL(origin).hostname)) {
    response.set('Access-Control-Allow-Origin', origin);
    response.set('Access-Control-Allow-Headers', 'content-type');
  }
  next();
}

/** The outside services' side of the stand-ins: one router for each provider. */
export function createStandInServer() {
  const server = express();
  server.use(allowTheApp, express.json({ limit: '10mb' }));
  server.use(inboxRoutes());
  server.use('/payments', createPaymentRoutes());
  return server;
}
