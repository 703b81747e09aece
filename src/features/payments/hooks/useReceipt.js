import { getPaymentPath } from '@lapel/functions/shared/paths/payments';
import { formatReceiptText, isCharged } from '@lapel/functions/shared/payments';
import { toast } from '../../../components';
import { useDevice, useDocument } from '../../../data';

/** `receipt.data` is null for a payment that was never charged. */
export function useReceipt(paymentId) {
  const device = useDevice();
  const payment = useDocument(getPaymentPath(paymentId));
  const isUncharged = payment.data && !isCharged(payment.data);

  function shareReceipt() {
    const title = `Receipt from ${payment.data.orgName}`;
    device.share.text({ title, message: formatReceiptText(payment.data) }).catch(toast.error);
  }

  return { receipt: isUncharged ? { ...payment, data: null } : payment, shareReceipt };
}
