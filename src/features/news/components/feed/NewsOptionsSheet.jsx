import { View } from 'react-native';
import { MenuRow, Sheet, SwitchRow, toast } from '../../../../components';
import { useCommand, useCommandQuery } from '../../../../data';

function getSubscriptionHint({ data, error }) {
  if (data) return `To ${data.email}`;
  return error ? error.message : 'Loading…';
}

export default function NewsOptionsSheet({ orgId, visible, onMarkAllRead, onClose }) {
  const subscription = useCommandQuery('getMailSubscription', visible ? { orgId } : null);
  const setSubscription = useCommand('setMailSubscription', { refreshes: ['getMailSubscription'] });

  function handleMarkAllRead() {
    onMarkAllRead();
    onClose();
  }

  return (
    <Sheet visible={visible} title="News options" onClose={onClose}>
      <View>
        <MenuRow
          icon="checkmark-done-outline"
          title="Mark all read"
          trailing={false}
          onPress={handleMarkAllRead}
        />
        <SwitchRow
          icon="mail-outline"
          title="Newsletters by email"
          hint={getSubscriptionHint(subscription)}
          value={subscription.data?.isSubscribed}
          disabled={!subscription.data || setSubscription.isBusy}
          onChange={(isSubscribed) =>
            setSubscription.run({ orgId, isSubscribed }).catch(toast.error)
          }
        />
      </View>
    </Sheet>
  );
}
