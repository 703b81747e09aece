import { localUrl } from '../../stack/addresses.mjs';
import { requestJson } from '../../stack/requestJson.mjs';

const postJson = (path, body) =>
  requestJson(`${localUrl('inbox')}/payments${path}`, { method: 'POST', body });

/** The HTTP client of the provider that routes.mjs serves. */
export const remoteProvider = {
  createCharge: (request) => postJson('/', request),
  refundCharge: (paymentId) => postJson(`/${paymentId}/refund`),
  approve: (paymentId) => postJson(`/${paymentId}/approve`),
};
