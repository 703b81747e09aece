import { createWorld } from '../../server/world.mjs';
import { localServices } from '../../../dev/standIns/serverServices.mjs';
import { localUrl, PROJECT_ID } from '../../../dev/stack/addresses.mjs';
import { requestJson } from '../../../dev/stack/requestJson.mjs';

async function readInbox(tray, filter) {
  const answer = await requestJson(`${localUrl('inbox')}/${tray}?${new URLSearchParams(filter)}`);
  return answer[tray];
}

const mailTo = (address) => readInbox('mail', { to: address.trim().toLowerCase() });
const pushesTo = (userId) => readInbox('pushes', { userId });

async function latestCode(address) {
  const codes = (await mailTo(address)).flatMap(({ subject }) => subject.match(/^\d{6}\b/) ?? []);
  if (codes.length === 0) throw new Error(`No sign-in code has been mailed to ${address}.`);
  return codes.at(-1);
}

/** The server tests' world on the running backend: its data, its inbox and the real time. */
export function openLiveWorld() {
  const services = localServices();
  return createWorld({
    ...services,
    projectId: PROJECT_ID,
    mail: { ...services.mail, sentTo: mailTo, latestCode },
    push: { ...services.push, sentTo: pushesTo },
  });
}
