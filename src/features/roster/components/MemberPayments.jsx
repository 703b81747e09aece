import { formatDate } from '@lapel/functions/shared/format';
import { formatMoney } from '@lapel/functions/shared/money';
import { joinLabels } from '@lapel/functions/shared/text';
import { QueryView, Row, Section, Text } from '../../../components';
import { useCommandQuery } from '../../../data';
import { PaymentStatusPill } from '../../payments';

export default function MemberPayments({ member: { orgId, userId } }) {
  const payments = useCommandQuery('listMemberPayments', { orgId, userId });
  return (
    <Section title="Payments">
      <QueryView compact query={payments} empty={<Text tone="secondary">None so far.</Text>}>
        {(items) => items.map((payment) => <PaymentRow key={payment.id} payment={payment} />)}
      </QueryView>
    </Section>
  );
}

function PaymentRow({ payment }) {
  const { description, amount, currency, paidAt, receiptNumber } = payment;
  const details = [formatMoney(amount, currency), formatDate(paidAt), receiptNumber];
  return (
    <Row
      title={<Text>{description}</Text>}
      subtitle={joinLabels(...details)}
      lines={2}
      trailing={<PaymentStatusPill payment={payment} />}
    />
  );
}
