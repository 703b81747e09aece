import { addMonths } from '@lapel/functions/shared/dates';
import { membershipTermSchema } from '@lapel/functions/shared/roster';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast, useSchemaForm } from '../../../components';
import { useToday } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { useRosterCommand } from './useRosterCommand';

export function useTermForm(member) {
  const navigation = useNavigation();
  const { org } = useActiveOrg();
  const today = useToday(org.timezone);
  const [previousExpiryDate] = useState(member.expiryDate);
  const { run } = useRosterCommand('changeMemberTerm', member);
  const form = useSchemaForm({
    schema: membershipTermSchema,
    defaultValues: { tierId: member.tierId, expiryDate: member.expiryDate },
  });

  const saveTerm = form.submit(async (term) => {
    await run({ ...term, previousExpiryDate });
    toast.show('Membership updated.');
    navigation.goBack();
  });

  const baseDate = previousExpiryDate ?? today;
  const expiryPresets = [
    { label: 'Add a month', value: addMonths(baseDate, 1) },
    { label: 'Add a year', value: addMonths(baseDate, 12) },
    { label: 'End of this year', value: `${today.slice(0, 4)}-12-31` },
  ];
  return { org, form, expiryPresets, saveTerm };
}
