import { tierSchema } from '@lapel/functions/shared/organization';
import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs, useSchemaForm } from '../../../components';
import { useCommand } from '../../../data';
import { useActiveOrg } from './useActiveOrg';

const BLANK_TIER = { name: '', price: null, periodMonths: 12, benefits: '', selectable: true };

/** Creates a tier when `tier` is undefined. */
export function useTierForm(tier) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { orgId, org } = useActiveOrg();
  const saveCommand = useCommand('saveTier');
  const deleteCommand = useCommand('deleteTier');
  const form = useSchemaForm({
    schema: tierSchema,
    defaultValues: tier ?? BLANK_TIER,
    draftKey: `tier:${orgId}:${tier?.id ?? 'new'}:${org.currency}`,
  });

  const saveTier = form.submit(async (fields) => {
    const tierId = tier?.id ?? form.getRequestId(fields);
    await saveCommand.run({ orgId, tierId, ...fields });
    toast.show('Tier saved.');
    navigation.goBack();
  });

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: `Delete ${tier.name}?`,
      message: 'Nobody will be able to choose it. Past payments keep their receipts.',
      action: 'Delete',
      danger: true,
    });
    if (!isConfirmed) return;
    await deleteCommand.run({ orgId, tierId: tier.id });
    form.discard();
    toast.show('Tier deleted.');
    navigation.goBack();
  }

  return {
    form,
    currency: org.currency,
    saveTier,
    deleteTier: () => confirmAndDelete().catch(toast.error),
  };
}
