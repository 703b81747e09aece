import { DAY } from '@lapel/functions/shared/dates';
import { useDialogs } from '../../../components';
import { useDraft, useServices } from '../../../data';
import { PUSH_PERMISSION } from '../../../device/push';
import { usePushPermission } from './usePushPermission';

const PAUSE_BETWEEN_ASKS = 14 * DAY;
const GENERAL_REASON = 'Hear about messages, news and your events, even when Lapel is closed.';

/**
 * Returns `ask(reason)`, to call just after something that a push would follow up. A phone shows its
 * own prompt only once, so the person first hears why, and "Not now" doesn't use that prompt up.
 */
export function useAskForPush() {
  const { push } = useServices();
  const { request } = usePushPermission();
  const { confirm } = useDialogs();
  const [askedAt, setAskedAt] = useDraft('push-asked-at', 0);

  return async (reason = GENERAL_REASON) => {
    if ((await push?.permission()) !== PUSH_PERMISSION.undetermined) return;
    if (Date.now() - askedAt < PAUSE_BETWEEN_ASKS) return;
    setAskedAt(Date.now());
    const isWanted = await confirm({
      title: 'Turn on notifications?',
      message: reason,
      action: 'Turn on',
      cancel: 'Not now',
    });
    if (isWanted) await request();
  };
}
