import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MenuRow, Sheet, SwitchRow, toast } from '../../../../components';
import { useCommand, useCommandQuery } from '../../../../data';
import { useActiveOrg } from '../../../organizations';

function getSubscriptionHint({ data, error }) {
  if (data) return `To ${data.email}`;
  return error ? error.message : 'Loading…';
}

export default function NewsOptionsSheet({ visible, onMarkAllRead, onClose }) {
  const navigation = useNavigation();
  const { orgId, isStaff } = useActiveOrg();
  const subscription = useCommandQuery('getMailSubscription', visible ? { orgId } : null);
  const setSubscription = useCommand('setMailSubscription', { refreshes: ['getMailSubscription'] });

  function handleMarkAllRead() {
    onMarkAllRead();
    onClose();
  }

  function openDrafts() {
    onClose();
    navigation.navigate('PostDrafts');
  }

  return (
    <Sheet visible={visible} title="News options" onClose={onClose}>
      <View>
        {isStaff && (
          <MenuRow icon="documents-outline" title="Drafts and scheduled" onPress={openDrafts} />
        )}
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
