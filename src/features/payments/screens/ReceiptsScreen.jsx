import { QueryList, Screen } from '../../../components';
import ReceiptRow from '../components/ReceiptRow';
import { useMyPayments } from '../hooks/useMyPayments';

const EMPTY_STATE = {
  icon: 'receipt-outline',
  title: 'No payments yet',
  hint: 'Receipts for tickets and membership appear here, and arrive by email too.',
};

export default function ReceiptsScreen({ route }) {
  const payments = useMyPayments({ orgId: route.params?.orgId });
  return (
    <Screen title="Payments and receipts">
      <QueryList query={payments} row={ReceiptRow} empty={EMPTY_STATE} />
    </Screen>
  );
}
