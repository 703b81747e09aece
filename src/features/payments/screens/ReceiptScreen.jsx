import {
  buildReceiptRows,
  describeRefund,
  formatPaymentTotal,
} from '@lapel/functions/shared/payments';
import { IconTile, Notice, QueryView, Screen, Stack, Text } from '../../../components';
import PaymentStatusPill from '../components/PaymentStatusPill';
import SummaryCard from '../components/SummaryCard';
import { useReceipt } from '../hooks/useReceipt';

const EMPTY_STATE = {
  icon: 'receipt-outline',
  title: 'No receipt',
  hint: 'Nothing was charged for this payment.',
};

export default function ReceiptScreen({ route }) {
  const { receipt, shareReceipt } = useReceipt(route.params.paymentId);
  const shareAction = { icon: 'share-outline', label: 'Share receipt', onPress: shareReceipt };

  return (
    <Screen title="Receipt" scroll actions={receipt.data ? [shareAction] : []}>
      <QueryView query={receipt} empty={EMPTY_STATE}>
        {(payment) => (
          <>
            <Stack align="center" gap="sm">
              <IconTile icon="receipt-outline" size={64} />
              <Text variant="hero">{formatPaymentTotal(payment)}</Text>
              <PaymentStatusPill payment={payment} />
            </Stack>
            {payment.status === 'refunded' && (
              <Notice tone="neutral" message={describeRefund(payment)} />
            )}
            <SummaryCard rows={buildReceiptRows(payment)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
