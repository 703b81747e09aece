import { idOf } from './changes';
import { UPLOAD_COMMAND } from './queuedImages';

/** Operations that share one of these keys are delivered in order. */
const listOrderKeys = ({ changes, orderKey }) =>
  [orderKey, ...changes.map(({ path }) => path)].filter(Boolean);

function listCreatedIds({ command, input, changes }) {
  if (command === UPLOAD_COMMAND) return [input.id];
  return changes.filter(({ kind }) => kind === 'create').map(({ path }) => idOf(path));
}

function referencesAnyId({ input, changes }, ids) {
  if (ids.length === 0) return false;
  const json = JSON.stringify([input, changes]);
  return ids.some((id) => json.includes(id));
}

/** The first waiting operation that is not deferred and does not depend on a skipped one. */
export function selectNextOperation(operations, isDeferred) {
  const skippedKeys = new Set();
  const uncreatedIds = [];
  for (const operation of operations) {
    if (operation.refusal) continue;
    const orderKeys = listOrderKeys(operation);
    const isSkipped =
      isDeferred(operation) ||
      orderKeys.some((key) => skippedKeys.has(key)) ||
      referencesAnyId(operation, uncreatedIds);
    if (!isSkipped) return operation;
    orderKeys.forEach((key) => skippedKeys.add(key));
    uncreatedIds.push(...listCreatedIds(operation));
  }
  return undefined;
}
