/**
 * Combines the server's payment `record` with this phone's latest `attempt`. Only the record can
 * produce 'paid', 'failed' or 'refunded'.
 */
export function getPaymentPhase({ record, attempt, isStarting }) {
  if (record?.refundRequestedAt || record?.status === 'refunded') return 'refunded';
  // Reported after the sheet closes, because iOS cannot navigate under an open system sheet.
  if (isStarting) return 'starting';
  if (record?.status === 'paid') return 'paid';
  if (!attempt) return 'idle';

  // The listener may still hold the failure of the previous attempt.
  const hasNewEvent = record?.webhookEventIds.length > attempt.webhookEventCount;
  if (record?.status === 'failed' && hasNewEvent) return 'failed';
  return attempt.isSubmitted ? 'confirming' : 'idle';
}
