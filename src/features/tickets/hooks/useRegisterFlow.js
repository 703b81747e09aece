import { isLiveRegistration } from '@lapel/functions/shared/events/status';
import { isHold } from '@lapel/functions/shared/tickets/registration';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { toast } from '../../../components';
import { newId, useCommand, useDevice } from '../../../data';
import { useMyRegistrations } from '../../events';
import { usePayment } from '../../payments';

/**
 * Tracks one registration from the form, through its hold, to the Ticket screen. `hold` is the
 * pending or expired registration to show in place of the form, or null.
 */
export function useRegisterFlow({ orgId, eventId }) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { data: registrations = [] } = useMyRegistrations();
  const registerCommand = useCommand('registerForEvent');
  const releaseCommand = useCommand('releaseHold');
  const payment = usePayment('startTicketPayment');
  const [trackedId, setTrackedId] = useState(null);
  const [dismissedId, setDismissedId] = useState(null);

  // A hold from an earlier visit, or from another phone, is resumed.
  const pendingHold = registrations.find(
    (record) => isHold(record) && record.orgId === orgId && record.eventId === eventId,
  );
  if (pendingHold && pendingHold.id !== trackedId) setTrackedId(pendingHold.id);

  const tracked = registrations.find(({ id }) => id === trackedId);
  const isConfirmed = Boolean(tracked) && isLiveRegistration(tracked);
  const isSheetOpen = payment.phase === 'starting';

  useEffect(() => {
    if (!isConfirmed || isSheetOpen) return;
    haptics.success();
    navigation.replace('Ticket', { registrationId: trackedId, isNew: true });
  }, [haptics, isConfirmed, isSheetOpen, navigation, trackedId]);

  async function submitRegistration(order) {
    // The user has already seen a registration that the phone holds, so this one is no retry.
    const isRepeatOrder = registrations.some(({ id }) => id === order.registrationId);
    const registrationId = isRepeatOrder ? newId() : order.registrationId;
    setTrackedId(registrationId);
    const result = await registerCommand.run({ ...order, orgId, eventId, registrationId });
    // Not awaited: the hold replaces the form while the sheet is open.
    if (isHold(result)) payment.pay({ registrationId: result.registrationId });
  }

  async function releaseHold() {
    try {
      if (pendingHold) await releaseCommand.run({ registrationId: pendingHold.id });
      payment.reset();
      setDismissedId(trackedId);
    } catch (error) {
      toast.error(error);
    }
  }

  const hasHold = tracked && (isHold(tracked) || tracked.endReason === 'expired');
  return {
    hold: hasHold && trackedId !== dismissedId ? tracked : null,
    isConfirmed,
    isReleasing: releaseCommand.isBusy,
    payment,
    submitRegistration,
    releaseHold,
  };
}
