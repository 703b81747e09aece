import { useEffect, useState } from 'react';

const OFFLINE_AFTER_MS = 2000;
const RESTORED_FOR_MS = 1500;

/** 'offline' once an outage has lasted, 'restored' for a moment after it, and otherwise null. */
export function useConnectionNotice(isOnline) {
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    if (isShown === !isOnline) return undefined;
    const timer = setTimeout(
      () => setShown(!isOnline),
      isOnline ? RESTORED_FOR_MS : OFFLINE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [isOnline, isShown]);

  if (!isShown) return null;
  return isOnline ? 'restored' : 'offline';
}
