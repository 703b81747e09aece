import { formatDate } from '@lapel/functions/shared/format';
import { formatPaymentTotal } from '@lapel/functions/shared/payments';
import { useNavigation } from '@react-navigation/native';
import { IconTile, Row, Stack, Text } from '../../../components';
import { useTheme } from '../../../theme';
import PaymentStatusPill from './PaymentStatusPill';

const PURPOSE_ICONS = { ticket: 'ticket-outline', renewal: 'card-outline' };

export default function ReceiptRow({ item: payment }) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { id, description, purpose, paidAt, timezone, orgName } = payment;
  return (
    <Row
      leading={<IconTile icon={PURPOSE_ICONS[purpose]} size={47} />}
      title={description}
      subtitle={`${formatDate(paidAt, { timezone })} · ${orgName}`}
      lines={2}
      trailing={
        <Stack align={isLargeText ? 'flex-start' : 'flex-end'} gap={2}>
          <Text variant="rowTitle">{formatPaymentTotal(payment)}</Text>
          <PaymentStatusPill payment={payment} />
        </Stack>
      }
      onPress={() => navigation.navigate('Receipt', { paymentId: id })}
    />
  );
}
