import { getPaymentPath } from '@lapel/functions/shared/paths/payments';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { newId, useCommand, useDocument, useServices } from '../../../data';
import { PAYMENT_SHEET_RESULT } from '../../../device/paymentSheet';
import { getPaymentPhase } from '../services/paymentPhase';

export const PAYMENT_FAILED_MESSAGE = "Payment didn't go through; try again.";

async function presentSheet(paymentSheet, checkout) {
  try {
    return (await paymentSheet.present(checkout)) === PAYMENT_SHEET_RESULT.submitted;
  } catch (cause) {
    throw new Error(PAYMENT_FAILED_MESSAGE, { cause });
  }
}

/**
 * Runs `commandName`, which returns the result of the server's `startPayment`, presents the sheet,
 * and waits for the webhook. `pay(input)` adds a `paymentId` that is stable across retries of the
 * same `input`, and never rejects: `PaymentStatus` shows the outcome.
 */
export function usePayment(commandName, { onPaid } = {}) {
  const { paymentSheet } = useServices();
  const { run } = useCommand(commandName);
  const [attempt, setAttempt] = useState(null);
  const [isStarting, setIsStarting] = useState(false);
  const [error, setError] = useState(null);
  const paymentIdsByInput = useRef(new Map());
  const isLocked = useRef(false);

  const { data: record } = useDocument(attempt && getPaymentPath(attempt.paymentId));
  const phase = getPaymentPhase({ record, attempt, isStarting });

  const handleSettled = useEffectEvent(() => {
    paymentIdsByInput.current.clear();
    if (phase === 'paid') onPaid?.(record);
  });
  useEffect(() => {
    if (phase === 'paid' || phase === 'refunded') handleSettled();
  }, [phase]);

  function getPaymentId(input) {
    const key = JSON.stringify(input);
    if (!paymentIdsByInput.current.has(key)) paymentIdsByInput.current.set(key, newId());
    return paymentIdsByInput.current.get(key);
  }

  function reset() {
    setAttempt(null);
    setError(null);
  }

  async function pay(input) {
    if (isLocked.current || !paymentSheet) return;
    isLocked.current = true;
    reset();
    setIsStarting(true);
    try {
      const { checkout, ...started } = await run({ ...input, paymentId: getPaymentId(input) });
      const isSubmitted = checkout ? await presentSheet(paymentSheet, checkout) : true;
      setAttempt({ ...started, isSubmitted });
    } catch (startError) {
      setError(startError);
    } finally {
      isLocked.current = false;
      setIsStarting(false);
    }
  }

  return {
    pay,
    reset,
    phase,
    error,
    record,
    isBusy: phase === 'starting' || phase === 'confirming',
    isAvailable: Boolean(paymentSheet),
  };
}
