import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { useUid } from '../../../data';
import { getCancelConfirmation, getRoleConfirmation } from '../services/confirmations';
import { useRosterCommand } from './useRosterCommand';

export function useMemberActions(member) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isSelf = useUid() === member.userId;
  const approval = useRosterCommand('approveMember', member);
  const cancellation = useRosterCommand('cancelMember', member);
  const restoration = useRosterCommand('restoreMember', member);
  const roleChange = useRosterCommand('setMemberRole', member);

  const exitStaffScreens = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });

  async function approveMember() {
    await approval.run();
    toast.show(`${member.name} is approved.`);
  }

  async function restoreMember() {
    await restoration.run();
    toast.show(`${member.name} is back on the roster.`);
  }

  async function cancelMember() {
    if (!(await confirm(getCancelConfirmation(member)))) return;
    await cancellation.run();
    if (isSelf) exitStaffScreens();
  }

  async function toggleStaffRole() {
    const role = member.role === 'staff' ? 'member' : 'staff';
    if (!(await confirm(getRoleConfirmation({ member, role, isSelf })))) return;
    await roleChange.run({ role });
    if (isSelf) exitStaffScreens();
  }

  return {
    approveMember: () => approveMember().catch(toast.error),
    restoreMember: () => restoreMember().catch(toast.error),
    cancelMember: () => cancelMember().catch(toast.error),
    toggleStaffRole: () => toggleStaffRole().catch(toast.error),
    isBusy: [approval, cancellation, restoration, roleChange].some(({ isBusy }) => isBusy),
  };
}
