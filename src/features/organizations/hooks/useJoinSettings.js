import { joinSettingsSchema } from '@lapel/functions/shared/organization';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { toast, useSchemaForm } from '../../../components';
import { useCommand } from '../../../data';
import { buildTierOptions } from '../services/tiers';
import { useActiveOrg } from './useActiveOrg';
import { useTiers } from './useTiers';

const JOINER_CHOICE = { value: null, label: 'They choose', hint: 'From the tiers open to members' };

function describeJoining({ requiresApproval, tier }) {
  const admission = requiresApproval
    ? 'Staff approve each person who enters the code.'
    : 'Anyone with the code can join.';
  if (!tier) return `${admission} Their membership starts once they choose a tier and pay any fee.`;
  if (tier.price > 0) return `${admission} Their membership starts once they pay.`;
  return `${admission} They start on ${tier.name}, free of charge.`;
}

export function useJoinSettings() {
  const navigation = useNavigation();
  const { orgId, org } = useActiveOrg();
  const tiers = useTiers();
  const { run } = useCommand('updateJoinSettings');
  const form = useSchemaForm({
    schema: joinSettingsSchema,
    defaultValues: { requiresApproval: org.requiresApproval, joinTierId: org.joinTierId },
  });
  const { requiresApproval, joinTierId } = useWatch({ control: form.control });
  const joinableTiers = tiers.data?.filter((tier) => tier.price === 0 || tier.selectable) ?? [];
  const tier = joinableTiers.find(({ id }) => id === joinTierId);

  const saveSettings = form.submit(async (settings) => {
    await run({ orgId, ...settings });
    toast.show('Settings saved.');
    navigation.goBack();
  });

  return {
    form,
    tiers,
    tierOptions: [...buildTierOptions(joinableTiers, org.currency), JOINER_CHOICE],
    summary: describeJoining({ requiresApproval, tier }),
    saveSettings,
  };
}
