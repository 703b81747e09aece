import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast } from '../../../components';
import { useCommand, useDevice } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { usePayment } from '../../payments';
import { useRenewalOptions } from './useRenewalOptions';

export function useRenewal() {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { orgId, org, membership } = useActiveOrg();
  const options = useRenewalOptions();
  const [selectedTierId, selectTier] = useState(membership.tierId);
  const [isFirstTerm] = useState(!membership.expiryDate);
  const freeRenewal = useCommand('renewFreeTier');

  function handleRenewed() {
    haptics.success();
    toast.show(isFirstTerm ? `Welcome to ${org.name}.` : 'Your membership is renewed.');
    navigation.navigate('Tabs', { screen: 'Membership' }, { pop: true });
  }
  const payment = usePayment('startRenewal', { onPaid: handleRenewed });

  const availableTiers = options.data?.filter(({ earlyMessage }) => !earlyMessage) ?? [];
  const tier = availableTiers.find(({ id }) => id === selectedTierId) ?? availableTiers[0];

  async function renewMembership() {
    const input = { orgId, tierId: tier.id };
    if (tier.price > 0) {
      await payment.pay({ ...input, expectedPrice: tier.price });
      return;
    }
    await freeRenewal.run({ ...input, previousExpiryDate: membership.expiryDate });
    handleRenewed();
  }

  return {
    options,
    tier,
    selectTier,
    isFirstTerm,
    payment,
    isBusy: payment.isBusy || freeRenewal.isBusy,
    submitRenewal: () => renewMembership().catch(toast.error),
  };
}
