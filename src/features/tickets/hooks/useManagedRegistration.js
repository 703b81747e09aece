import { formatPaymentTotal, isRefundPending } from '@lapel/functions/shared/payments';
import { toast, useDialogs } from '../../../components';
import { useCommand, useCommandQuery } from '../../../data';

const REFUND_POLL_INTERVAL_MS = 3000;

function getRefetchInterval({ state }) {
  const payment = state.data?.payment;
  return payment && isRefundPending(payment) ? REFUND_POLL_INTERVAL_MS : false;
}

function buildRevokeDialog({ attendeeName, payment }) {
  const effect = 'The QR code stops working and the seats go back on sale.';
  if (!payment) {
    return { title: `Cancel ${attendeeName}'s ticket?`, message: effect, action: 'Cancel ticket' };
  }
  const isOffline = payment.method === 'offline';
  return {
    title: `Refund ${formatPaymentTotal(payment)} to ${attendeeName}?`,
    message: isOffline
      ? `They paid at the door, so hand the money back yourself. ${effect}`
      : effect,
    action: 'Refund',
  };
}

export function useManagedRegistration({ orgId, registrationId }) {
  const ids = { orgId, registrationId };
  const { confirm } = useDialogs();
  const registration = useCommandQuery('viewRegistration', ids, {
    staleTime: 0,
    refetchInterval: getRefetchInterval,
  });
  const { run, isBusy } = useCommand('revokeTicket', { refreshes: ['viewRegistration'] });

  async function revokeTicket() {
    const dialog = buildRevokeDialog(registration.data);
    if (!(await confirm({ ...dialog, cancel: 'Keep it', danger: true }))) return;
    try {
      await run(ids);
      toast.show(registration.data.payment ? 'Ticket refunded.' : 'Ticket canceled.');
    } catch (error) {
      toast.error(error);
    }
  }

  return { registration, revokeTicket, isRevoking: isBusy };
}
