import { refuse } from '@lapel/functions/shared/refusal';
import { isRefusal } from './errors';

const FIRST_RECONNECT_DELAY_MS = 30_000;
const MAX_RECONNECT_DELAY_MS = 240_000;

/**
 * Firestore waits 10 minutes on a silently dropped request, which would block the outbox.
 * Reconnecting makes it resend. The delay doubles so that a slow upload can still finish.
 */
async function commitWithReconnects(changes, { backend, isOpen }) {
  let timer;
  function scheduleReconnect(delayMs) {
    timer = setTimeout(() => {
      if (!isOpen()) return;
      backend.reconnect();
      scheduleReconnect(Math.min(2 * delayMs, MAX_RECONNECT_DELAY_MS));
    }, delayMs);
  }

  scheduleReconnect(FIRST_RECONNECT_DELAY_MS);
  try {
    await backend.commit(changes);
  } finally {
    clearTimeout(timer);
  }
}

/** The rules deny a second create, which is what a resend after a lost acknowledgement is. */
async function isAlreadyCreated(changes, backend) {
  const creation = changes.find((change) => change.kind === 'create');
  if (!creation) return false;
  try {
    return Boolean(await backend.getDocument(creation.path));
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}

/** The rules give no reason for a denial, so an operation can supply one as `deniedMessage`. */
async function commitChanges({ changes, deniedMessage }, { backend, isOpen }) {
  try {
    await commitWithReconnects(changes, { backend, isOpen });
    return { isWritten: true };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (await isAlreadyCreated(changes, backend)) return { isWritten: false };
    if (deniedMessage) refuse(error.reason, deniedMessage);
    throw error;
  }
}

async function call({ command, input, files = {} }, backend, device) {
  const attached = {};
  for (const [field, name] of Object.entries(files)) {
    attached[field] = await device.files
      .read(name)
      .catch(() => refuse('missingFile', 'The photo is no longer on this phone.'));
  }
  return { result: await backend.call(command, { ...input, ...attached }) };
}

/** Sends one outbox operation. `isOpen()` is false once the user's data has been closed. */
export const deliver = (operation, { backend, device, isOpen }) =>
  operation.command
    ? call(operation, backend, device)
    : commitChanges(operation, { backend, isOpen });
