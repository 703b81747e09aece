const OUT_OF_VIEW_MS = 2000;

/**
 * A camera reports a code many times a second. The gate lets each through once, and again only
 * after it has been out of view. A code first seen while locked gets through once the lock lifts.
 */
export function createCodeGate() {
  const lastSeen = new Map();

  return function admit(code, { now, isLocked }) {
    for (const [seen, at] of lastSeen) {
      if (now - at > OUT_OF_VIEW_MS) lastSeen.delete(seen);
    }
    const isHeld = lastSeen.has(code);
    if (isHeld || !isLocked) lastSeen.set(code, now);
    return !isHeld && !isLocked;
  };
}
