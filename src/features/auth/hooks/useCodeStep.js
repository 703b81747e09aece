import { useRef } from 'react';
import { isRefusal, useCommand, useSession } from '../../../data';
import { useCodeEntry } from './useCodeEntry';

export function useCodeStep(email) {
  const session = useSession();
  const request = useCommand('requestSignInCode');
  const verify = useCommand('verifySignInCode');
  const tokenRef = useRef(null);

  async function submitCode(code) {
    try {
      // A code is single-use, so a retry after an outage resumes from its token.
      tokenRef.current ??= (await verify.run({ email, code })).token;
      await session.signIn(tokenRef.current);
    } catch (error) {
      if (isRefusal(error)) tokenRef.current = null;
      throw error;
    }
  }

  async function requestCode() {
    await request.run({ email });
    tokenRef.current = null;
  }

  return useCodeEntry({ submitCode, requestCode });
}
