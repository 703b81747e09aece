import { useRef, useState } from 'react';
import { toast } from '../../../components';
import { isRefusal, useDevice } from '../../../data';
import { useCountdown } from './useCountdown';

const RESEND_SECONDS = 30;
const UNUSABLE_CODE_REASONS = ['codeExpired', 'codeUsed', 'codeLocked', 'credential'];

/**
 * The state of a `CodeField` whose code was just emailed. `isChecking` stays true after
 * `submitCode` succeeds, because a successful code always replaces the screen.
 */
export function useCodeEntry({ submitCode, requestCode }) {
  const { haptics } = useDevice();
  const countdown = useCountdown(RESEND_SECONDS);
  const fieldRef = useRef(null);
  const [code, setCode] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [isResending, setIsResending] = useState(false);
  const [failure, setFailure] = useState(null);

  function clearCode() {
    fieldRef.current?.clear();
    setCode('');
  }

  async function checkCode(enteredCode) {
    if (isChecking) return;
    setIsChecking(true);
    setFailure(null);
    try {
      await submitCode(enteredCode);
    } catch (error) {
      haptics.error();
      if (isRefusal(error)) clearCode();
      setFailure({ error, code: enteredCode });
      setIsChecking(false);
    }
  }

  async function resendCode() {
    setIsResending(true);
    try {
      await requestCode();
      clearCode();
      fieldRef.current?.focus();
      setFailure(null);
      countdown.restart();
      toast.show('We sent a new code.');
    } catch (error) {
      toast.error(error);
    } finally {
      setIsResending(false);
    }
  }

  const canRetry = failure && !isRefusal(failure.error);
  const isCodeUnusable = UNUSABLE_CODE_REASONS.includes(failure?.error.reason);
  return {
    fieldRef,
    code,
    setCode,
    checkCode,
    isChecking,
    error: failure?.error.message,
    retryCode: canRetry ? () => checkCode(failure.code) : null,
    resendProps: {
      secondsLeft: isCodeUnusable ? 0 : countdown.secondsLeft,
      busy: isResending,
      onPress: resendCode,
    },
  };
}
