import { localUrl, visitorUrl } from '../stack/addresses.mjs';
import { requestJson } from '../stack/requestJson.mjs';
import { remoteProvider } from './payments/remoteProvider.mjs';
import { createLocalPaymentService } from './payments/service.mjs';

const deliver = (path, body) =>
  requestJson(`${localUrl('inbox')}${path}`, { method: 'POST', body });

/** What the server is handed in development: by the functions entry, the sample and the tests. */
export const localServices = () => ({
  settings: { publicUrl: process.env.LAPEL_DEV_PUBLIC_URL ?? visitorUrl('publicOrigin') },
  mail: { send: (message) => deliver('/mail', message) },
  push: { send: (userId, payload) => deliver('/pushes', { userId, payload }) },
  payments: createLocalPaymentService(remoteProvider),
});
