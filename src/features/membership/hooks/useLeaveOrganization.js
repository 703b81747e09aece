import { toast, useDialogs } from '../../../components';
import { useCommand } from '../../../data';
import { useActiveOrg } from '../../organizations';

const MEMBER_WARNING =
  "You'll lose its directory, chats and news. Fees aren't refunded. Your contacts, tickets and receipts stay, and you can come back with an invite code.";
const GUEST_WARNING =
  "You'll lose the updates and rooms of its events. Your contacts, tickets and receipts stay.";

export function useLeaveOrganization() {
  const { orgId, org, membership } = useActiveOrg();
  const { confirm } = useDialogs();
  const { run, isBusy } = useCommand('leaveOrganization');

  async function confirmAndLeave() {
    const isConfirmed = await confirm({
      title: `Leave ${org.name}?`,
      message: membership.guest ? GUEST_WARNING : MEMBER_WARNING,
      action: 'Leave',
      danger: true,
    });
    if (!isConfirmed) return;
    await run({ orgId });
    toast.show(`You've left ${org.name}.`);
  }

  return { leaveOrganization: () => confirmAndLeave().catch(toast.error), isLeaving: isBusy };
}
