import { isLiveRegistration } from '@lapel/functions/shared/events/status';
import { findCancellationError } from '@lapel/functions/shared/tickets/registration';
import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { useCommand } from '../../../data';
import { useEventAccess } from '../../events';

/** Returns the handler that opens a ticket's menu. */
export function useTicketMenu(registration) {
  const navigation = useNavigation();
  const { choose, confirm } = useDialogs();
  const { isAffiliated } = useEventAccess(registration?.orgId);
  const { run } = useCommand('cancelTicket');

  async function cancelTicket() {
    const { id, quantity } = registration;
    const isConfirmed = await confirm({
      title: quantity === 1 ? 'Cancel this ticket?' : `Cancel all ${quantity} tickets?`,
      message: 'Your place goes to someone else, and the QR code stops working.',
      action: 'Cancel ticket',
      cancel: 'Keep it',
      danger: true,
    });
    if (!isConfirmed) return;
    try {
      await run({ registrationId: id });
      toast.show('Ticket canceled.');
    } catch (error) {
      toast.error(error);
    }
  }

  return async function openMenu() {
    const { orgId, eventId, paymentId, confirmedAt, endAt } = registration;
    const now = Date.now();
    const isLive = isLiveRegistration(registration);
    const hasReceipt = paymentId && confirmedAt;
    const canAddTickets = isAffiliated && isLive && now < endAt;
    const canCancel = isLive && !findCancellationError(registration, now);

    const options = [
      { value: 'event', label: 'View event', icon: 'calendar-outline' },
      hasReceipt && { value: 'receipt', label: 'View receipt', icon: 'receipt-outline' },
      canAddTickets && { value: 'register', label: 'Get more tickets', icon: 'add-circle-outline' },
      canCancel && {
        value: 'cancel',
        label: 'Cancel ticket',
        icon: 'close-circle-outline',
        danger: true,
      },
    ];
    const choice = await choose({
      title: registration.eventTitle,
      message: isLive && paymentId ? 'For a refund, ask the organizers.' : undefined,
      options,
    });

    if (choice === 'event') navigation.navigate('EventDetail', { orgId, eventId });
    if (choice === 'receipt') navigation.navigate('Receipt', { paymentId });
    if (choice === 'register') navigation.navigate('Register', { orgId, eventId });
    if (choice === 'cancel') await cancelTicket();
  };
}
