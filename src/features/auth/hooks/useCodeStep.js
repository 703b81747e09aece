import { useRef, useState } from 'react';
import { toast } from '../../../components';
import { isRefusal, useCommand, useDevice, useSession } from '../../../data';
import { useCountdown } from './useCountdown';

const RESEND_SECONDS = 30;
const SPENT_CODE = ['codeExpired', 'codeUsed', 'codeLocked', 'credential'];

export function useCodeStep(email) {
  const { haptics } = useDevice();
  const session = useSession();
  const request = useCommand('requestSignInCode');
  const verify = useCommand('verifySignInCode');
  const countdown = useCountdown(RESEND_SECONDS);
  const fieldRef = useRef(null);
  const token = useRef(null);
  const [isChecking, setIsChecking] = useState(false);
  const [failure, setFailure] = useState(null);

  function forgetCode() {
    token.current = null;
    fieldRef.current?.clear();
  }

  async function submit(code) {
    if (isChecking) return;
    setIsChecking(true);
    setFailure(null);
    try {
      // A code works once, so a sign-in that drops halfway starts again from its token.
      token.current ??= (await verify.run({ email, code })).token;
      await session.signIn(token.current);
    } catch (error) {
      haptics.error();
      if (isRefusal(error)) forgetCode();
      setFailure({ error, code });
      setIsChecking(false);
    }
  }

  async function resend() {
    try {
      await request.run({ email });
      forgetCode();
      fieldRef.current?.focus();
      setFailure(null);
      countdown.restart();
      toast.show('We sent a new code.');
    } catch (error) {
      toast.error(error);
    }
  }

  const canRetry = failure && !isRefusal(failure.error);
  return {
    fieldRef,
    submit,
    isChecking,
    error: failure?.error.message,
    retry: canRetry ? () => submit(failure.code) : null,
    resend,
    isResending: request.isBusy,
    secondsToResend: SPENT_CODE.includes(failure?.error.reason) ? 0 : countdown.secondsLeft,
  };
}
