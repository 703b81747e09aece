import {
  CurrencyField,
  FormField,
  MoneyField,
  Notice,
  PhotoField,
  Screen,
  Stack,
  SubmitButton,
  TimeZoneField,
} from '../../../components';
import { useOrganizationDetails } from '../hooks/useOrganizationDetails';

export default function OrganizationDetailsScreen() {
  const { orgId, form, currency, tiersToReprice, resetTierPrices, saveDetails } =
    useOrganizationDetails();
  return (
    <Screen
      scroll
      title="Organization details"
      footer={<SubmitButton form={form} title="Save details" onPress={saveDetails} />}
    >
      <Stack gap="xl">
        <FormField
          form={form}
          name="logoUrl"
          as={PhotoField}
          label="Logo"
          use="logo"
          orgId={orgId}
          shape="square"
        />
        <FormField
          form={form}
          name="name"
          label="Organization name"
          maxLength={80}
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="timezone"
          as={TimeZoneField}
          label="Time zone"
          hint="A membership runs to midnight here on its expiry date."
        />
        <FormField
          form={form}
          name="currency"
          as={CurrencyField}
          label="Currency"
          hint="For ticket prices and membership fees."
          onChange={resetTierPrices}
        />
        {tiersToReprice.length > 0 && (
          <Notice title={`Set your fees in ${currency}`}>
            Past payments and tickets already on sale keep their currency.
          </Notice>
        )}
        {tiersToReprice.map((tier) => (
          <FormField
            key={`${tier.id}:${currency}`}
            form={form}
            name={`tierPrices.${tier.id}`}
            as={MoneyField}
            label={`Price of ${tier.name}`}
            currency={currency}
          />
        ))}
      </Stack>
    </Screen>
  );
}
