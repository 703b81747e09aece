import { networkInterfaces } from 'node:os';
import { PORTS } from './addresses.mjs';
import { end, Problem } from './lifetime.mjs';
import { isListening } from './ports.mjs';
import { startProcess, waitForStart } from './processes.mjs';

/** This computer's address on the Wi-Fi. Expo's own setting chooses among several. */
export function findLanAddress() {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? outward?.address;
  if (!address) throw new Problem("--lan needs a network, and this computer isn't on one.");
  return address;
}

/** Serves the dev entry. Expo takes over the keyboard, so when it quits, everything does. */
export async function startMetro({ lanAddress }) {
  const reach = lanAddress ? '--lan' : '--localhost';
  const { exited } = startProcess('expo', ['start', 'dev', reach, '--port', String(PORTS.metro)], {
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      // Makes "localhost" 127.0.0.1, where the rest of the stack listens.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    },
  });
  exited.then((code) => end(code ?? 0));
  await waitForStart('Metro', () => isListening('metro'));
}
