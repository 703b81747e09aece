import { renewedExpiry } from '@lapel/functions/shared/membership';
import { offlinePaymentSchema } from '@lapel/functions/shared/roster';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toast, useSchemaForm } from '../../../components';
import { useNow } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { useRosterCommand } from './useRosterCommand';

export function usePaymentForm({ member, tiers }) {
  const navigation = useNavigation();
  const { org } = useActiveOrg();
  const now = useNow();
  const [previousExpiryDate] = useState(member.expiryDate);
  const { run } = useRosterCommand('recordMemberPayment', member);

  const findTier = (tierId) => tiers.find(({ id }) => id === tierId);
  const getDefaultAmount = (tierId) => findTier(tierId)?.price || null;
  const form = useSchemaForm({
    schema: offlinePaymentSchema,
    defaultValues: {
      tierId: member.tierId,
      amount: getDefaultAmount(member.tierId),
      method: 'cheque',
      reference: '',
    },
    draftKey: `member-payment:${member.id}:${previousExpiryDate}`,
  });
  const tier = findTier(useWatch({ control: form.control, name: 'tierId' }));

  const recordPayment = form.submit(async (payment) => {
    await run({ ...payment, previousExpiryDate });
    toast.show('Payment recorded.');
    navigation.goBack();
  });

  const term = { expiryDate: previousExpiryDate, timezone: org.timezone, now };
  return {
    form,
    currency: org.currency,
    nextExpiryDate: tier && renewedExpiry({ ...term, periodMonths: tier.periodMonths }),
    resetAmount: (tierId) =>
      form.setValue('amount', getDefaultAmount(tierId), { shouldDirty: true }),
    recordPayment,
  };
}
