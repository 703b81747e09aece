/**
 * The phone's half of `PushService`, handed to `createApp({ push })`. The server's half is
 * `send(userId, payload)`, handed to `createFunctions({ push })`. Lapel ships no provider, and
 * works without one: the bell and the in-app banner follow the notification records.
 *
 * @typedef {object} PushService
 * @property {() => Promise<PushPermission>} permission
 *   The system's permission as it stands. Never prompts.
 * @property {(userId: string) => Promise<PushPermission>} register
 *   Prompts if the person hasn't been asked yet. If allowed, ties this phone to that person alone.
 * @property {() => Promise<void>} unregister
 *   Called at sign-out. Unties this phone and clears its delivered pushes. It doesn't wait for the
 *   network: offline, it finishes when the connection returns.
 * @property {(handler: (push: ReceivedPush) => void) => () => void} onReceive
 *   Reports pushes that arrive while the app is open, which the system must not show as well, and
 *   taps. The tap that launched the app goes to the first handler. Returns an unsubscribe.
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} PushPermission
 *
 * @typedef {object} ReceivedPush
 * @property {boolean} tapped
 * @property {PushPayload} payload
 *
 * @typedef {object} PushPayload
 * @property {string} id The same on every attempt to send one notification.
 * @property {string} topic A collapse key: a push replaces an earlier one with the same topic.
 * @property {string} userId
 * @property {string} kind
 * @property {string} title
 * @property {string} body
 * @property {string} link
 * @property {?string} orgId
 */

export const PUSH_PERMISSION = Object.freeze({
  granted: 'granted',
  denied: 'denied',
  undetermined: 'undetermined',
});
