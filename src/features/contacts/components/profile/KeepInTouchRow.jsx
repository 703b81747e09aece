import { MenuRow, toast, useDialogs } from '../../../../components';
import { useAskForPush } from '../../../notifications';
import { useContactActions } from '../../hooks/useContactActions';
import { formatInterval, INTERVAL_OPTIONS, PUSH_REASON } from '../../services/followUps';

const NO_INTERVAL = 0;

export default function KeepInTouchRow({ contact }) {
  const { choose } = useDialogs();
  const askForPush = useAskForPush();
  const { updateContact } = useContactActions();
  const { keepInTouchDays } = contact;

  async function handlePress() {
    const dayCount = await choose({
      title: 'Keep in touch',
      message: 'A follow-up comes due this long after your last note or follow-up.',
      options: [...INTERVAL_OPTIONS, { value: NO_INTERVAL, label: 'Off' }],
      value: keepInTouchDays ?? NO_INTERVAL,
    });
    if (dayCount === null) return;
    updateContact(contact, { keepInTouchDays: dayCount || null }).catch(toast.error);
    if (dayCount !== NO_INTERVAL) await askForPush(PUSH_REASON);
  }

  return (
    <MenuRow
      icon="repeat-outline"
      title="Keep in touch"
      hint={keepInTouchDays ? formatInterval(keepInTouchDays) : 'Off'}
      onPress={handlePress}
    />
  );
}
