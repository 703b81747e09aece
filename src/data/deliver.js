import { refuse } from '@lapel/functions/shared/refusal';
import { isRefusal } from './errors';

async function commit({ changes }, backend) {
  try {
    await backend.commit(changes);
    return { isWritten: true };
  } catch (error) {
    // The rules deny creating twice, which is what a resend after a lost acknowledgement does.
    const created = changes.find((change) => change.kind === 'create');
    if (!isRefusal(error) || !created) throw error;
    const landed = await backend.getDocument(created.path).catch((lookupError) => {
      throw isRefusal(lookupError) ? error : lookupError;
    });
    if (!landed) throw error;
    return { isWritten: false };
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
  operation.command ? call(operation, backend, device) : commit(operation, backend);
