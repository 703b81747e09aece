import { formatDate } from '@lapel/functions/shared/format';
import { MAX_REFERENCE_LENGTH, PAYMENT_METHOD_LABELS } from '@lapel/functions/shared/roster';
import {
  FormField,
  MoneyField,
  Notice,
  Screen,
  Segments,
  SelectField,
  Stack,
  SubmitButton,
} from '../../../components';
import { buildTierOptions } from '../../organizations';
import MemberHeader from '../components/MemberHeader';
import MemberLoader from '../components/MemberLoader';
import { usePaymentForm } from '../hooks/usePaymentForm';

const TITLE = 'Record a payment';
const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export default function RecordPaymentScreen({ route }) {
  return <MemberLoader userId={route.params.userId} title={TITLE} content={PaymentEditor} />;
}

function PaymentEditor({ member, tiers }) {
  const { form, currency, nextExpiryDate, resetAmount, recordPayment } = usePaymentForm({
    member,
    tiers,
  });
  return (
    <Screen
      scroll
      title={TITLE}
      footer={<SubmitButton form={form} title="Record payment" onPress={recordPayment} />}
    >
      <MemberHeader member={member} />
      <Stack gap="xl">
        <FormField
          form={form}
          name="method"
          as={Segments}
          label="Paid by"
          options={METHOD_OPTIONS}
        />
        <FormField
          form={form}
          name="tierId"
          as={SelectField}
          label="Tier"
          options={buildTierOptions(tiers, currency)}
          onChange={resetAmount}
        />
        <FormField form={form} name="amount" as={MoneyField} label="Amount" currency={currency} />
        <FormField
          form={form}
          name="reference"
          label="Reference"
          placeholder="Optional, such as a check number"
          maxLength={MAX_REFERENCE_LENGTH}
        />
        {nextExpiryDate && (
          <Notice icon="calendar-outline" title={`New expiry date: ${formatDate(nextExpiryDate)}`}>
            The member is told and gets a receipt.
          </Notice>
        )}
      </Stack>
    </Screen>
  );
}
