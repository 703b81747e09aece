/** What to draw for a query. Anything already known wins over loading, failure and being offline. */
export function queryState({ data, isLoading, error }, isOnline) {
  const isBlank = data === undefined || data === null || data.length === 0;
  if (!isBlank) return 'ready';
  if (data !== undefined && !isLoading && !error) return 'empty';
  if (!isOnline) return 'offline';
  return error ? 'failed' : 'waiting';
}
