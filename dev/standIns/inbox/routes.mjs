import { fileURLToPath } from 'node:url';
import express from 'express';
import { fromRoot } from '../../stack/addresses.mjs';
import { createTray } from './tray.mjs';

/** `POST /name` records one; `GET /name?<recipientField>=&after=` lists them, oldest first. */
function trayRoutes(name, recipientField) {
  const tray = createTray();
  const router = express.Router();

  router.post(`/${name}`, (request, response) => {
    if (typeof request.body[recipientField] !== 'string') {
      return response.status(400).json({ error: `"${recipientField}" is required.` });
    }
    tray.add(request.body);
    return response.status(204).end();
  });

  router.get(`/${name}`, (request, response) => {
    const recipient = request.query[recipientField];
    const after = Number(request.query.after) || 0;
    const items = tray
      .since(after)
      .filter((item) => !recipient || item[recipientField] === recipient);
    response.set('Cache-Control', 'no-store');
    response.json({ [name]: items, cursor: Math.max(after, tray.cursor()) });
  });
  return router;
}

export function inboxRoutes() {
  return express
    .Router()
    .use(trayRoutes('mail', 'to'), trayRoutes('pushes', 'userId'))
    .use(express.static(fileURLToPath(new URL('page', import.meta.url))))
    .use('/fonts', express.static(fromRoot('assets/fonts')));
}
