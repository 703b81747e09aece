import { isIPv6 } from 'node:net';

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function networkOf(address) {
  const [head, tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return groups.slice(0, 4).join(':');
}

/** Google's front end appends the address that it saw. Earlier entries are the caller's to forge. */
export function callerAddress(headers = {}) {
  const address = headers['x-forwarded-for']?.split(',').at(-1).trim() || 'unknown';
  return isIPv6(address) && !address.includes('.') ? networkOf(address) : address;
}
