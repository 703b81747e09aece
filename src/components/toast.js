import Toast from 'react-native-toast-message';
import { announceMessage } from './announce';

const BRIEF_MS = 3500;
const LONG_MS = 7000;

let latest = null;

/** Shows the latest toast for the time it has left. A toast moves as modals open and close. */
export function resumeToast() {
  const visibilityTime = latest ? latest.endsAt - Date.now() : 0;
  if (visibilityTime > 0) Toast.show({ ...latest.params, visibilityTime });
}

function present(type, message, action) {
  const duration = action || type === 'error' ? LONG_MS : BRIEF_MS;
  const onHide = () => {
    latest = null;
  };
  latest = {
    endsAt: Date.now() + duration,
    params: { type, text1: message, props: { action }, onHide },
  };
  resumeToast();
  announceMessage(message);
}

export const toast = {
  show: (message, { action } = {}) => present('info', message, action),
  error: (error, { action } = {}) => present('error', error.message ?? error, action),
};
