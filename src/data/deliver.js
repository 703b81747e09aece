import { refuse } from '@lapel/functions/shared/refusal';
import { isRefusal } from './errors';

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
async function commitChanges({ changes, deniedMessage }, backend) {
  try {
    await backend.commit(changes);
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

/** Hands one outbox operation to the server. */
export const deliver = (operation, { backend, device }) =>
  operation.command ? call(operation, backend, device) : commitChanges(operation, backend);
