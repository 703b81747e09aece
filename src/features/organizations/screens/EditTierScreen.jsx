import {
  MAX_BENEFITS_LENGTH,
  MAX_PERIOD_MONTHS,
  MAX_TIER_NAME_LENGTH,
} from '@lapel/functions/shared/organization';
import {
  FallbackScreen,
  FormField,
  MoneyField,
  Screen,
  Stack,
  Stepper,
  SubmitButton,
  SwitchRow,
} from '../../../components';
import { useTierForm } from '../hooks/useTierForm';
import { useTiers } from '../hooks/useTiers';

export default function EditTierScreen({ route }) {
  const tierId = route.params?.tierId;
  const tiers = useTiers();
  const tier = tiers.data?.find(({ id }) => id === tierId);

  if (!tierId || tier) return <TierEditor key={tierId} tier={tier} />;
  return <FallbackScreen title="Edit tier" query={{ ...tiers, data: tiers.data && null }} />;
}

function TierEditor({ tier }) {
  const { form, currency, saveTier, deleteTier } = useTierForm(tier);
  return (
    <Screen
      scroll
      title={tier ? 'Edit tier' : 'New tier'}
      actions={[tier && { icon: 'trash-outline', label: 'Delete tier', onPress: deleteTier }]}
      footer={<SubmitButton form={form} title="Save tier" onPress={saveTier} />}
    >
      <Stack gap="xl">
        <FormField
          form={form}
          name="name"
          label="Tier name"
          maxLength={MAX_TIER_NAME_LENGTH}
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="price"
          as={MoneyField}
          label="Price"
          currency={currency}
          hint={
            tier
              ? "A new price applies from each member's next renewal."
              : 'Enter 0 for a free tier.'
          }
        />
        <FormField
          form={form}
          name="periodMonths"
          as={Stepper}
          label="Months"
          hint="How long each period lasts"
          min={1}
          max={MAX_PERIOD_MONTHS}
        />
        <FormField
          form={form}
          name="benefits"
          label="Benefits"
          hint="One on each line."
          multiline
          minLines={3}
          maxLength={MAX_BENEFITS_LENGTH}
        />
        <FormField
          form={form}
          name="selectable"
          as={SwitchRow}
          title="Members can choose it"
          hint="When off, only staff can assign or renew it."
        />
      </Stack>
    </Screen>
  );
}
