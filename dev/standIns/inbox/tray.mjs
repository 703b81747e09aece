const KEPT = 10_000;

/** The latest things sent. `seq` follows the clock, so a reader's cursor outlasts a restart. */
export function createTray() {
  const items = [];
  let cursor = 0;

  return {
    add(fields) {
      const sentAt = Date.now();
      cursor = Math.max(sentAt, cursor + 1);
      items.push({ ...fields, seq: cursor, sentAt });
      if (items.length > KEPT) items.shift();
    },
    since: (after = 0) => items.filter(({ seq }) => seq > after),
    cursor: () => cursor,
  };
}
