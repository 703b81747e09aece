import { useNavigation } from '@react-navigation/native';
import { Button, Card, Columns, MenuRow, Notice } from '../../../components';
import { useMemberActions } from '../hooks/useMemberActions';

export default function MemberActions({ member }) {
  const navigation = useNavigation();
  const { approveMember, restoreMember, cancelMember, toggleStaffRole, isBusy } =
    useMemberActions(member);
  const { userId, status, cancelledBy, approved, guest, role } = member;

  if (status === 'cancelled' && cancelledBy === 'self') {
    return (
      <Notice tone="neutral">They chose to leave, and can come back with the invite code.</Notice>
    );
  }
  if (status === 'cancelled') {
    return <Button title="Restore membership" busy={isBusy} onPress={restoreMember} />;
  }
  if (!approved) {
    return (
      <Columns>
        <Button
          kind="danger"
          title={guest ? 'Remove' : 'Decline'}
          disabled={isBusy}
          onPress={cancelMember}
        />
        <Button
          title={guest ? 'Approve to join' : 'Approve'}
          disabled={isBusy}
          onPress={approveMember}
        />
      </Columns>
    );
  }
  return (
    <Card divided>
      <MenuRow
        icon="cash-outline"
        title="Record a payment"
        hint="Check, cash or bank transfer"
        onPress={() => navigation.navigate('RecordMemberPayment', { userId })}
      />
      <MenuRow
        icon="create-outline"
        title="Change tier or expiry"
        onPress={() => navigation.navigate('EditMemberTerm', { userId })}
      />
      <MenuRow
        icon="shield-outline"
        title={role === 'staff' ? 'Remove from staff' : 'Make staff'}
        disabled={isBusy}
        onPress={toggleStaffRole}
      />
      <MenuRow
        danger
        icon="close-circle-outline"
        title="Cancel membership"
        disabled={isBusy}
        onPress={cancelMember}
      />
    </Card>
  );
}
