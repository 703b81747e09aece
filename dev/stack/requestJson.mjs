export async function requestJson(url, { method = 'GET', body } = {}) {
  const response = await fetch(url, {
    method,
    // A busy machine can reuse a kept connection just as the server drops it.
    headers: { connection: 'close', ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text.trim() ? JSON.parse(text) : null;
}
