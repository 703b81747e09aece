/**
 * Batches requests that would contend for one document. Returns `enqueue(key, request)`.
 * For each `key`, one `processBatch(requests)` runs at a time, with at most `batchSize` requests,
 * and resolves with their results in the same order.
 */
export function createBatchQueue({ batchSize, processBatch }) {
  const queues = new Map();

  async function drainQueue(key) {
    const queue = queues.get(key);
    while (queue.length > 0) {
      const batch = queue.splice(0, batchSize);
      try {
        const results = await processBatch(batch.map(({ request }) => request));
        batch.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    queues.delete(key);
  }

  return (key, request) =>
    new Promise((resolve, reject) => {
      const entry = { request, resolve, reject };
      if (queues.has(key)) {
        queues.get(key).push(entry);
      } else {
        queues.set(key, [entry]);
        drainQueue(key);
      }
    });
}
