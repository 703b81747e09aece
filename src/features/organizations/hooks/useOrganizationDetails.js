import { organizationDetailsSchema } from '@lapel/functions/shared/organization';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { toast, useSchemaForm } from '../../../components';
import { useCommand } from '../../../data';
import { useActiveOrg } from './useActiveOrg';
import { useTiers } from './useTiers';

export function useOrganizationDetails() {
  const navigation = useNavigation();
  const { orgId, org } = useActiveOrg();
  const paidTiers = useTiers().data?.filter(({ price }) => price > 0) ?? [];
  const { run } = useCommand('updateOrganization');
  const { name, logoUrl, timezone } = org;
  const form = useSchemaForm({
    schema: organizationDetailsSchema,
    defaultValues: { name, logoUrl, currency: org.currency, timezone, tierPrices: {} },
    draftKey: `organization:${orgId}`,
  });
  const currency = useWatch({ control: form.control, name: 'currency' });

  function resetTierPrices(nextCurrency) {
    const tiers = nextCurrency === org.currency ? [] : paidTiers;
    const tierPrices = Object.fromEntries(tiers.map(({ id }) => [id, null]));
    form.setValue('tierPrices', tierPrices, { shouldDirty: true });
  }

  const saveDetails = form.submit(async (details) => {
    await run({ orgId, ...details });
    toast.show('Details saved.');
    navigation.goBack();
  });

  const tiersToReprice = currency === org.currency ? [] : paidTiers;
  return { orgId, form, currency, tiersToReprice, resetTierPrices, saveDetails };
}
