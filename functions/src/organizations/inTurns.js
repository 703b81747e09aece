/**
 * Queues requests that would fight over one document and settles each key's queue in turns.
 * `settle(requests)` gets up to `size` of them and resolves with their results, in order.
 */
export function inTurns({ size, settle }) {
  const queues = new Map();

  async function drain(key) {
    const queue = queues.get(key);
    while (queue.length > 0) {
      const turn = queue.splice(0, size);
      try {
        const results = await settle(turn.map(({ request }) => request));
        turn.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        turn.forEach(({ reject }) => reject(error));
      }
    }
    queues.delete(key);
  }

  return (key, request) =>
    new Promise((resolve, reject) => {
      const waiting = { request, resolve, reject };
      if (queues.has(key)) {
        queues.get(key).push(waiting);
      } else {
        queues.set(key, [waiting]);
        drain(key);
      }
    });
}
