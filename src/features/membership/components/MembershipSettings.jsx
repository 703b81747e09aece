import { formatDate } from '@lapel/functions/shared/format';
import { getReminderLeadDays } from '@lapel/functions/shared/renewal';
import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow, SwitchRow } from '../../../components';
import { useActiveOrg } from '../../organizations';
import { useMyPayments } from '../../payments';
import { useMembershipSettings } from '../hooks/useMembershipSettings';

export default function MembershipSettings({ tier }) {
  const navigation = useNavigation();
  const { orgId, membership } = useActiveOrg();
  const { setReminders, setEmailSharing } = useMembershipSettings();
  const lastPayment = useMyPayments({ orgId }).data?.find(({ status }) => status === 'paid');
  const leadDays = getReminderLeadDays(tier?.periodMonths);

  return (
    <Card divided>
      {!membership.guest && (
        <SwitchRow
          icon="notifications-outline"
          title="Renewal reminders"
          hint={membership.autoReminder ? `On · ${leadDays} days before expiry` : 'Off'}
          value={membership.autoReminder}
          onChange={setReminders}
        />
      )}
      {!membership.guest && (
        <SwitchRow
          icon="mail-outline"
          title="Share my email with staff"
          hint={membership.email ?? 'Other members never see it'}
          value={membership.email}
          onChange={setEmailSharing}
        />
      )}
      <MenuRow
        icon="receipt-outline"
        title="Payments and receipts"
        hint={lastPayment ? `Last paid ${formatDate(lastPayment.paidAt)}` : 'Fees and tickets'}
        onPress={() => navigation.navigate('Receipts', { orgId })}
      />
    </Card>
  );
}
