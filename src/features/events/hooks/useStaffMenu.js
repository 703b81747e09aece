import { isUpcoming } from '@lapel/functions/shared/events/status';
import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { newId, useCommand } from '../../../data';
import { useActiveOrgId } from '../../../store';
import { useOpenEventRoute } from './useOpenEventRoute';

/** The staff's "Manage event" menu. `onCancelEvent` opens the cancellation form. */
export function useStaffMenu(event, { onCancelEvent }) {
  const ids = { orgId: event.orgId, eventId: event.id };
  const navigation = useNavigation();
  const [, setActiveOrgId] = useActiveOrgId();
  const { choose, confirm } = useDialogs();
  const openRoute = useOpenEventRoute(ids);
  const duplicateCommand = useCommand('duplicateEvent');
  const deleteCommand = useCommand('deleteDraftEvent', { refreshes: ['searchEvents'] });

  async function duplicateEvent() {
    const copyId = newId();
    await duplicateCommand.run({ ...ids, copyId });
    setActiveOrgId(event.orgId);
    // The editor returns to the screen beneath it, which must show the copy.
    navigation.setParams({ eventId: copyId });
    navigation.navigate('EventEditor', { ...ids, eventId: copyId });
    toast.show('Copied as a draft. Choose its date.');
  }

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: "Its ticket types, sessions and speakers go with it. This can't be undone.",
      action: 'Delete',
      danger: true,
    });
    if (!isConfirmed) return;
    await deleteCommand.run(ids);
    navigation.goBack();
    toast.show('Draft deleted.');
  }

  function listActions() {
    const isDraft = event.status === 'draft';
    const isOpen = isUpcoming(event, Date.now());
    return [
      isOpen && {
        icon: 'scan-outline',
        label: 'Check-in',
        run: () => openRoute('CheckIn'),
      },
      !isDraft && {
        icon: 'bar-chart-outline',
        label: 'Sales and attendees',
        run: () => openRoute('EventReport'),
      },
      event.status !== 'cancelled' && {
        icon: 'create-outline',
        label: 'Edit event',
        run: () => openRoute('EventEditor'),
      },
      !isDraft && {
        icon: 'megaphone-outline',
        label: 'Post about this event',
        run: () => openRoute('ComposePost'),
      },
      isOpen && {
        icon: 'ticket-outline',
        label: 'Issue a ticket',
        run: () => openRoute('IssueTicket'),
      },
      { icon: 'copy-outline', label: 'Duplicate', run: duplicateEvent },
      isOpen && {
        icon: 'close-circle-outline',
        label: 'Cancel event',
        danger: true,
        run: onCancelEvent,
      },
      isDraft && { icon: 'trash-outline', label: 'Delete draft', danger: true, run: deleteDraft },
    ].filter(Boolean);
  }

  async function openMenu() {
    const options = listActions().map((action) => ({ ...action, value: action }));
    const action = await choose({ title: 'Manage event', options });
    await action?.run();
  }

  return {
    openMenu: () => openMenu().catch(toast.error),
    isBusy: duplicateCommand.isBusy || deleteCommand.isBusy,
  };
}
