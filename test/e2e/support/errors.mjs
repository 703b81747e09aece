/** What Chromium and Firestore print about a connection that is down. */
const NETWORK_ERRORS = [/net::ERR_/, /Could not reach Cloud Firestore backend/];

/** Collects every console error and uncaught exception in a browser context. */
export function watchErrors(context) {
  const seen = [];
  const allowed = new Set();
  const note = (text) => {
    if (![...allowed].some((pattern) => pattern.test(text))) seen.push(text);
  };

  context.on('weberror', (failure) => note(failure.error().stack || String(failure.error())));
  context.on('console', (message) => {
    if (message.type() === 'error') note(`${message.text()} (${message.location().url})`);
  });

  return {
    seen,
    allow: (pattern) => allowed.add(pattern),
    allowNetworkErrors: () => NETWORK_ERRORS.forEach((pattern) => allowed.add(pattern)),
  };
}
